import JsBarcode from 'jsbarcode';
import { create as createQrCode } from 'qrcode';

export type Symbology = 'code128' | 'qr';

export interface Barcode {
  kind: Symbology;
  text: string;
}

/** A barcode's modules with its quiet zone: one string a row, in which "1" is dark. */
export interface ModuleGrid {
  columnCount: number;
  rows: string[];
}

const CODE128_QUIET_ZONE = '0'.repeat(10);
const QR_QUIET_ZONE = '0'.repeat(3);
/** 58 mm paper is 384 dots wide, and a scanner needs bars of 2 dots. */
const MAX_CODE128_MODULES = 192;

export function buildModuleGrid({ kind, text }: Barcode): ModuleGrid {
  return kind === 'qr' ? buildQrGrid(text) : buildCode128Grid(text);
}

/** Whether `text` is ASCII and short enough for a Code128 that scans from the smallest label. */
export function fitsCode128(text: string): boolean {
  return /^[ -~]+$/.test(text) && buildCode128Grid(text).columnCount <= MAX_CODE128_MODULES;
}

/** Returns SVG path data in which a module is one unit square. */
export function buildSvgPath({ rows }: ModuleGrid): string {
  return rows
    .flatMap((row, y) =>
      [...row.matchAll(/1+/g)].map(
        ({ index, 0: run }) => `M${index} ${y}h${run.length}v1h-${run.length}z`,
      ),
    )
    .join('');
}

function buildCode128Grid(text: string): ModuleGrid {
  const target: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(target, text, { format: 'CODE128' });
  const bars = target.encodings.map(({ data }) => data).join('');
  const row = CODE128_QUIET_ZONE + bars + CODE128_QUIET_ZONE;
  return { columnCount: row.length, rows: [row] };
}

function buildQrGrid(text: string): ModuleGrid {
  const { size, data } = createQrCode(text).modules;
  const columnCount = size + 2 * QR_QUIET_ZONE.length;
  const blankRows = Array.from(QR_QUIET_ZONE, () => '0'.repeat(columnCount));
  const rows = Array.from(
    { length: size },
    (_, y) => QR_QUIET_ZONE + data.subarray(y * size, (y + 1) * size).join('') + QR_QUIET_ZONE,
  );
  return { columnCount, rows: [...blankRows, ...rows, ...blankRows] };
}
