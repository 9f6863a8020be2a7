import { Buffer } from 'buffer';
import UPNG from 'upng-js';

import { type Barcode, buildModuleGrid } from '../../domain/barcodes';

/** RGBA pixels, one for each of the printer's dots. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const BYTES_PER_PIXEL = 4;
const MAX_MODULE_DOTS = { code128: 3, qr: 5 };
const CODE128_HEIGHT_DOTS = 72;

/** Crops to `maxWidth`, since a phone can round a capture's width up by a pixel. */
export function decodePng(base64Png: string, maxWidth: number): Bitmap {
  const image = UPNG.decode(Uint8Array.from(Buffer.from(base64Png, 'base64')).buffer);
  const [frame = new ArrayBuffer(0)] = UPNG.toRGBA8(image);
  const width = Math.min(image.width, maxWidth);
  const bitmap = createWhiteBitmap(width, image.height);
  for (let y = 0; y < image.height; y++) {
    const offset = y * image.width * BYTES_PER_PIXEL;
    setRow(bitmap, y, new Uint8ClampedArray(frame, offset, width * BYTES_PER_PIXEL));
  }
  return bitmap;
}

/** Draws `barcode` with a whole number of dots to a module, which keeps its edges sharp. */
export function drawBarcode(barcode: Barcode, maxWidth: number): Bitmap {
  const { columnCount, rows } = buildModuleGrid(barcode);
  const moduleWidth = Math.min(Math.floor(maxWidth / columnCount), MAX_MODULE_DOTS[barcode.kind]);
  const moduleHeight = barcode.kind === 'qr' ? moduleWidth : CODE128_HEIGHT_DOTS;
  const bitmap = createWhiteBitmap(columnCount * moduleWidth, rows.length * moduleHeight);
  rows.forEach((modules, rowIndex) => {
    const pixels = new Uint8ClampedArray(bitmap.width * BYTES_PER_PIXEL).fill(255);
    for (let x = 0; x < bitmap.width; x++) {
      const offset = x * BYTES_PER_PIXEL;
      if (modules[Math.floor(x / moduleWidth)] === '1') pixels.fill(0, offset, offset + 3);
    }
    for (let y = 0; y < moduleHeight; y++) setRow(bitmap, rowIndex * moduleHeight + y, pixels);
  });
  return bitmap;
}

/** Rounds both sides up to a multiple of 8, so that the encoder need not resample the pixels. */
function createWhiteBitmap(minWidth: number, minHeight: number): Bitmap {
  const width = Math.ceil(minWidth / 8) * 8;
  const height = Math.ceil(minHeight / 8) * 8;
  return { width, height, data: new Uint8ClampedArray(width * height * BYTES_PER_PIXEL).fill(255) };
}

function setRow(bitmap: Bitmap, y: number, pixels: Uint8ClampedArray): void {
  bitmap.data.set(pixels, y * bitmap.width * BYTES_PER_PIXEL);
}
