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

// The common A4 sheet of 3 × 8 labels, each 63.5 × 33.9 mm. Positions are fractions of the 210 mm
// page, so they hold even if a PDF converter scales CSS millimetres.
const SHEET_CSS = `
  @page { size: A4; margin: 0; }
  section { display: grid; grid-template-columns: repeat(3, calc(100% * 63.5 / 210));
    justify-content: center; column-gap: calc(100% * 2.5 / 210);
    padding-top: calc(100% * 12.9 / 210); }
  section + section { page-break-before: always; }
  article { display: flex; flex-direction: column; justify-content: center; padding: 0 3mm;
    aspect-ratio: 63.5 / 33.9; overflow: hidden; font-size: 8pt; line-height: 1.25;
    text-align: center; color: #000; }
  p, .row div { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  bdi { white-space: nowrap; }
  svg { flex-shrink: 0; margin: 0 auto; }
  .code128 { width: 100%; height: 11mm; margin: 1mm 0; }
  .qr { width: 15mm; height: 15mm; }
  .heading { max-height: 2.5em; font-size: 9pt; font-weight: bold; }
  .heading bdi { white-space: normal; }
  .title { font-size: 12pt; font-weight: bold; }
  .row { display: flex; justify-content: space-between; gap: 2mm; font-weight: bold; }
  .value { flex-shrink: 0; }`;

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
