/** The layout of anything that goes on receipt paper. The screen, printer and PDF all draw it. */
import type { BigSource } from 'big.js';
import type { TFunction } from 'i18next';

import { i18n } from '../locales/i18n';
import type { BranchRead, BusinessRead, Language } from '../services/generated';
import { hasRightToLeftText, isolateDigitGroups } from '../locales/bidi';
import { createFormatters, type Formatters } from '../utils/formatters';
import type { Barcode } from './barcodes';

export type TextBlock =
  /** Centred. A title is large, a heading bold, and a stamp white on black. */
  | { kind: 'title' | 'heading' | 'text' | 'stamp'; text: string }
  | { kind: 'row'; label: string; value: string; detail?: string; isBold?: boolean }
  | { kind: 'divider' };

export type ReceiptBlock = TextBlock | Barcode | { kind: 'logo'; url: string };

export interface Receipt {
  language: Language;
  blocks: ReceiptBlock[];
}

/** A downloaded logo. Its size is in pixels, which are also the printer's dots. */
export interface LogoImage {
  base64Png: string;
  width: number;
  height: number;
}

/** Words and formats in a branch's receipt language. */
export interface ReceiptLocale {
  t: TFunction;
  format: Formatters;
  buildAmountRow: (label: string, amount: BigSource, detail?: string) => ReceiptBlock;
}

/** A `false` block is left out, so that a block can depend on a condition. */
export type OptionalBlocks = (ReceiptBlock | false)[];

export const DIVIDER: ReceiptBlock = { kind: 'divider' };

export function createReceiptLocale(business: BusinessRead, language: Language): ReceiptLocale {
  const format = createFormatters(business, language);
  return {
    t: i18n.getFixedT(language),
    format,
    buildAmountRow: (label, amount, detail) => ({
      kind: 'row',
      label,
      value: format.formatAmount(amount),
      detail,
    }),
  };
}

/** Puts the blocks of `buildBody` between the branch's letterhead and its footer. */
export function buildReceipt(
  business: BusinessRead,
  branch: BranchRead,
  buildBody: (locale: ReceiptLocale) => OptionalBlocks,
): Receipt {
  const { receiptLanguage: language, logoUrl, receiptHeader, receiptFooter, taxNumber } = branch;
  const locale = createReceiptLocale(business, language);
  const blocks: OptionalBlocks = [
    logoUrl !== null && { kind: 'logo', url: logoUrl },
    { kind: 'title', text: business.name },
    { kind: 'text', text: branch.name },
    ...buildTextLines(receiptHeader, language),
    ...buildTextLines(taxNumber && locale.t('printing.taxNumberLine', { taxNumber }), language),
    DIVIDER,
    ...buildBody(locale),
    receiptFooter !== '' && DIVIDER,
    ...buildTextLines(receiptFooter, language),
  ];
  return { language, blocks: blocks.filter(block => block !== false) };
}

/** Returns a block for each line, so that each line has its own writing direction. */
function buildTextLines(text: string, language: Language): ReceiptBlock[] {
  const lines = text.split(/\r?\n/).filter(line => line.trim() !== '');
  return lines.map(line => {
    const isRightToLeft = i18n.dir(language) === 'rtl' || hasRightToLeftText(line);
    return {
      kind: 'text',
      text: isRightToLeft ? isolateDigitGroups(line) : line,
    };
  });
}

export function markAsReprint({ language, blocks }: Receipt): Receipt {
  const text = i18n.t('printing.reprintStamp', { lng: language });
  return { language, blocks: [{ kind: 'stamp', text }, ...blocks] };
}

export function findLogoUrl(receipt: Receipt): string | undefined {
  return receipt.blocks.find(block => block.kind === 'logo')?.url;
}

export function buildLogoUri(logo: LogoImage): string {
  return `data:image/png;base64,${logo.base64Png}`;
}

export function isTextBlock(block: ReceiptBlock): block is TextBlock {
  return block.kind !== 'logo' && block.kind !== 'qr' && block.kind !== 'code128';
}
