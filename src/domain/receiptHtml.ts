import { type Barcode, buildModuleGrid, buildSvgPath } from './barcodes';
import { buildHtmlDocument, buildTextElement } from './html';
import { buildLogoUri, type LogoImage, type Receipt, type ReceiptBlock } from './receipt';

const RECEIPT_CSS = `
  @page { size: A4; margin: 14mm 0; }
  body { width: 120mm; margin: 0 auto; font-size: 12pt; text-align: center; }
  img, svg { display: block; margin: 2mm auto; }
  img { max-width: 60mm; max-height: 28mm; }
  hr { margin: 3mm 0; border: 0; border-top: 1pt dashed #8492a6; }
  .qr { width: 38mm; height: 38mm; }
  .code128 { width: 60mm; height: 12mm; }
  .title { font-size: 19pt; font-weight: bold; }
  .heading, .bold, .stamp { font-size: 13.5pt; font-weight: bold; }
  .stamp { margin: 2mm 0; padding: 1mm; background: #0f172a; color: #fff; }
  .row { display: flex; justify-content: space-between; gap: 6mm; margin: 1mm 0;
    text-align: start; page-break-inside: avoid; }
  .value { flex-shrink: 0; max-width: 60%; text-align: end; }
  .detail { font-size: 10pt; font-weight: normal; color: #556378; }`;

export function buildReceiptHtml({ language, blocks }: Receipt, logo?: LogoImage): string {
  return buildHtmlDocument(language, RECEIPT_CSS, buildBlocksHtml(blocks, logo));
}

/** Returns one element a block, with the block's kind as its class. */
export function buildBlocksHtml(blocks: ReceiptBlock[], logo?: LogoImage): string {
  return blocks.map(block => buildBlockHtml(block, logo)).join('');
}

function buildBlockHtml(block: ReceiptBlock, logo: LogoImage | undefined): string {
  switch (block.kind) {
    case 'logo':
      return logo ? `<img alt="" src="${buildLogoUri(logo)}">` : '';
    case 'qr':
    case 'code128':
      return buildBarcodeSvg(block);
    case 'divider':
      return '<hr>';
    case 'row':
      return `<div class="row ${block.isBold ? 'bold' : ''}">
        <div>${buildTextElement('p', block.label)}${buildTextElement('p', block.detail, 'detail')}</div>
        ${buildTextElement('p', block.value, 'value')}</div>`;
    default:
      return buildTextElement('p', block.text, block.kind);
  }
}

function buildBarcodeSvg(barcode: Barcode): string {
  const grid = buildModuleGrid(barcode);
  return `<svg class="${barcode.kind}" viewBox="0 0 ${grid.columnCount} ${grid.rows.length}"
    preserveAspectRatio="none"><path d="${buildSvgPath(grid)}"/></svg>`;
}
