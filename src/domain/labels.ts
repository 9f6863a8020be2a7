/** Roll labels and price tags. Each is a small `Receipt`, so it is drawn and printed like one. */
import type { BusinessRead, Language } from '../services/generated';
import { joinParts } from '../utils/formatters';
import { splitIntoChunks } from '../utils/splitIntoChunks';
import { fitsCode128, type Symbology } from './barcodes';
import { type Catalogue, type CodeMatch, findItem } from './catalogue';
import { buildHtmlDocument } from './html';
import { getItemName } from './items';
import {
  createReceiptLocale,
  type Receipt,
  type ReceiptBlock,
  type ReceiptLocale,
} from './receipt';
import { buildBlocksHtml } from './receiptHtml';

export const MAX_LABEL_COUNT = 1000;
const LABELS_PER_SHEET = 24;

/** How many labels to print, by roll id or variant id, in the order of selection. */
export type CopyCounts = Record<string, number>;

export interface LabelEntry extends CodeMatch {
  id: string;
  copyCount: number;
}

export interface LabelOptions {
  business: BusinessRead;
  language: Language;
  symbology: Symbology;
}

// The common A4 sheet of 3 × 8 labels, each 63.5 × 33.9 mm.
const SHEET_CSS = `
  @page { size: A4; margin: 0; }
  section { display: grid; grid-template-columns: repeat(3, 63.5mm); grid-auto-rows: 33.9mm;
    column-gap: 2.5mm; padding: 12.9mm 7.2mm 0; }
  section + section { page-break-before: always; }
  article { display: flex; flex-direction: column; justify-content: center; padding: 1mm 3mm;
    overflow: hidden; font-size: 8pt; line-height: 1.3; text-align: center; color: #000; }
  p, .row div { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  bdi { white-space: nowrap; }
  svg { flex-shrink: 0; margin: 0 auto; }
  .code128 { width: 100%; height: 11mm; margin: 1mm 0; }
  .qr { width: 18mm; height: 18mm; }
  .heading { font-size: 9.5pt; font-weight: bold; }
  .title { font-size: 12pt; font-weight: bold; }
  .row { display: flex; justify-content: space-between; gap: 2mm; font-weight: bold; }
  .value { flex-shrink: 0; }`;

export function getLabelId({ item, roll }: CodeMatch): string {
  return roll?.id ?? item.variantId;
}

/** Resolves the ids in `copyCounts`, leaving out rolls that are not in the branch's stock. */
export function listLabelEntries(catalogue: Catalogue, copyCounts: CopyCounts): LabelEntry[] {
  const matchByRollId = new Map<string, CodeMatch>();
  for (const item of catalogue.items) {
    for (const roll of item.rolls) {
      if (roll.id in copyCounts) matchByRollId.set(roll.id, { item, roll });
    }
  }
  return Object.entries(copyCounts).flatMap(([id, copyCount]) => {
    const item = findItem(catalogue, id);
    const match = item ? { item } : matchByRollId.get(id);
    return match ? { ...match, id, copyCount } : [];
  });
}

/** Returns each entry's label `copyCount` times. */
export function buildLabels(entries: LabelEntry[], options: LabelOptions): Receipt[] {
  const { business, language, symbology } = options;
  const locale = createReceiptLocale(business, language);
  return entries.flatMap(entry => {
    const label = { language, blocks: buildLabelBlocks(entry, symbology, locale) };
    return Array.from({ length: entry.copyCount }, () => label);
  });
}

export function buildLabelSheetHtml(labels: Receipt[], language: Language): string {
  const articles = labels.map(label => `<article>${buildBlocksHtml(label.blocks)}</article>`);
  const sheets = splitIntoChunks(articles, LABELS_PER_SHEET);
  const bodyHtml = sheets.map(sheet => `<section>${sheet.join('')}</section>`).join('');
  return buildHtmlDocument(language, SHEET_CSS, bodyHtml);
}

function buildLabelBlocks(
  { item, roll }: CodeMatch,
  symbology: Symbology,
  { t, format }: ReceiptLocale,
): ReceiptBlock[] {
  const code = (roll ?? item).barcode;
  const price = t(`common.pricePer.${item.unit}`, { price: format.formatShortMoney(item.price) });
  const caption = joinParts(
    roll && t('common.roll', { rollNo: roll.rollNo }),
    roll?.dyeLot && t('common.dyeLot', { dyeLot: roll.dyeLot }),
  );
  return [
    { kind: 'heading', text: getItemName(item) },
    roll
      ? {
          kind: 'row',
          label: format.formatMeters(roll.remainingMeters),
          value: price,
          isBold: true,
        }
      : { kind: 'title', text: price },
    { kind: symbology === 'code128' && fitsCode128(code) ? 'code128' : 'qr', text: code },
    { kind: 'text', text: caption || code },
  ];
}
