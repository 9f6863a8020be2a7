import Big from 'big.js';

import { normalizeBarcode } from '../../domain/catalogue';
import type { TransferLineRead } from '../../services/generated';
import { convertToLatinDigits } from '../../utils/numberInput';

export type ShortLine = TransferLineRead & { receivedQty: string };

/** Finds the line that a scanned barcode or a typed roll number stands for. */
export function findLineByCode(
  lines: TransferLineRead[],
  text: string,
): TransferLineRead | undefined {
  const code = convertToLatinDigits(text.trim());
  return (
    lines.find(
      ({ item, roll }) => normalizeBarcode((roll ?? item).barcode) === normalizeBarcode(code),
    ) ?? lines.find(({ roll }) => roll?.rollNo.toLowerCase() === code.toLowerCase())
  );
}

/** Returns the lines that did not arrive in full. A line that was not checked is missing. */
export function listShortLines(lines: TransferLineRead[]): ShortLine[] {
  return lines
    .map(line => ({ ...line, receivedQty: line.receivedQty ?? '0' }))
    .filter(({ qty, receivedQty }) => new Big(receivedQty).lt(qty));
}
