/** What is typed on the roll pad: a length such as "48.5", or "40×50". */
import Big from 'big.js';

import { applyNumberKey, BACKSPACE_KEY, type NumberPadLimits } from '../../domain/numberPad';
import type { DraftEntry } from './purchaseDraft';

export const TIMES_KEY = '×';

const LENGTH_LIMITS: NumberPadLimits = { integerDigits: 4, decimalPlaces: 2 };

export function isRollCount(text: string): boolean {
  return /^[1-9]\d*$/.test(text);
}

export function applyRollKey(text: string, key: string): string {
  if (key === TIMES_KEY) return isRollCount(text) ? text + key : text;
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  const lengthIndex = text.indexOf(TIMES_KEY) + 1;
  return text.slice(0, lengthIndex) + applyNumberKey(text.slice(lengthIndex), key, LENGTH_LIMITS);
}

/** Returns null until `text` holds a length above 0. */
export function parseRollInput(text: string): DraftEntry | null {
  const [lengthText, countText = '1'] = text.split(TIMES_KEY).reverse();
  const length = new Big(lengthText || 0);
  return length.gt(0) ? { count: Number(countText), qty: length.toFixed() } : null;
}
