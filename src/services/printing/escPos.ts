/** Turns a `Receipt` into ESC/POS bytes. */
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

import {
  isTextBlock,
  type LogoImage,
  type Receipt,
  type ReceiptBlock,
  type TextBlock,
} from '../../domain/receipt';
import { type Bitmap, decodePng, drawBarcode } from './bitmaps';
import { PAPERS, type PaperWidth } from './settings';

/** Resolves to a base64 PNG of `receipt` as the phone draws it, `dotCount` pixels wide. */
export type RasterizeReceipt = (receipt: Receipt, dotCount: number) => Promise<string>;

interface EncodeOptions {
  paperWidth: PaperWidth;
  logo?: LogoImage;
  rasterizeReceipt: RasterizeReceipt;
}

type Section = TextBlock[] | Exclude<ReceiptBlock, TextBlock>;

/** Bounds the height of one capture, and so its memory, however long the receipt is. */
const MAX_BLOCKS_PER_SECTION = 16;
/** Above mid-grey, so that the anti-aliased edges of thin strokes still print. */
const INK_THRESHOLD = 170;
/** The cutter is this many lines above the print head. */
const LINES_BEFORE_CUT = 4;

/**
 * ASCII text prints in the printer's own font, which is fastest. Printers cannot shape other
 * scripts, so all the text of a receipt that has any is printed as pictures. Barcodes always are,
 * because many cheap printers ignore the QR command.
 */
export async function encodeReceipt(
  { language, blocks }: Receipt,
  { paperWidth, logo, rasterizeReceipt }: EncodeOptions,
): Promise<Uint8Array> {
  const { columnCount, dotCount } = PAPERS[paperWidth];
  const isAscii = blocks.filter(isTextBlock).every(isAsciiBlock);
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: columnCount,
    imageMode: 'raster',
    newline: '\n',
    feedAfterBlock: false,
    feedBeforeCut: LINES_BEFORE_CUT,
  });
  encoder.initialize().codepage('cp437');

  for (const section of splitIntoSections(blocks)) {
    if (!Array.isArray(section)) {
      if (section.kind !== 'logo') addBitmap(encoder, drawBarcode(section, dotCount));
      else if (logo) addBitmap(encoder, decodePng(logo.base64Png, dotCount), 'atkinson');
    } else if (isAscii) {
      section.forEach(block => addTextBlock(encoder, block));
    } else {
      const base64Png = await rasterizeReceipt({ language, blocks: section }, dotCount);
      addBitmap(encoder, decodePng(base64Png, dotCount));
    }
  }
  return encoder.cut('partial').encode();
}

/** Groups neighbouring text blocks. */
function splitIntoSections(blocks: ReceiptBlock[]): Section[] {
  const sections: Section[] = [];
  for (const block of blocks) {
    const last = sections.at(-1);
    if (!isTextBlock(block)) sections.push(block);
    else if (Array.isArray(last) && last.length < MAX_BLOCKS_PER_SECTION) last.push(block);
    else sections.push([block]);
  }
  return sections;
}

/** Replaces typographic signs with ASCII, and control characters, which are commands, with spaces. */
function sanitizeText(text: string): string {
  return text
    .replace(/[^\n -~\u00A1-\uFFFF]|\u202F/g, ' ')
    .replace(/[·−–—]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/×/g, 'x');
}

function isAsciiBlock(block: TextBlock): boolean {
  if (block.kind === 'divider') return true;
  const text =
    block.kind === 'row' ? [block.label, block.value, block.detail].join('') : block.text;
  return /^[\n -~]*$/.test(sanitizeText(text));
}

function addBitmap(
  encoder: ReceiptPrinterEncoder,
  bitmap: Bitmap,
  algorithm: 'threshold' | 'atkinson' = 'threshold',
): void {
  const { width, height } = bitmap;
  const options = { width, height, algorithm, threshold: INK_THRESHOLD };
  encoder.align('center').image(bitmap, options).align('left');
}

function addTextBlock(encoder: ReceiptPrinterEncoder, block: TextBlock): void {
  if (block.kind === 'divider') {
    encoder.line('-'.repeat(encoder.columns));
  } else if (block.kind === 'row') {
    addRow(encoder, block);
  } else {
    const text = sanitizeText(block.text);
    encoder.align('center').size(block.kind === 'title' ? 2 : 1);
    encoder.bold(block.kind !== 'text').invert(block.kind === 'stamp');
    encoder.line(block.kind === 'stamp' ? `*** ${text} ***` : text);
    encoder.invert(false).bold(false).size(1).align('left');
  }
}

function addRow(encoder: ReceiptPrinterEncoder, row: Extract<TextBlock, { kind: 'row' }>): void {
  const value = sanitizeText(row.value);
  const valueWidth = Math.min(Math.max(value.length, 1), Math.floor(encoder.columns * 0.65));
  encoder.bold(row.isBold ?? false).table(
    [
      { width: encoder.columns - valueWidth - 1, marginRight: 1 },
      { width: valueWidth, align: 'right' },
    ],
    [[sanitizeText(row.label), value]],
  );
  encoder.bold(false);
  if (row.detail) {
    encoder.table([{ width: encoder.columns - 2, marginLeft: 2 }], [[sanitizeText(row.detail)]]);
  }
}
