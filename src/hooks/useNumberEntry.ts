import Big from 'big.js';
import { useState } from 'react';

import { applyNumberKey, BACKSPACE_KEY, type NumberPadLimits } from '../domain/numberPad';

export const AMOUNT_LIMITS: NumberPadLimits = { integerDigits: 9, decimalPlaces: 2 };
export const QTY_LIMITS: NumberPadLimits = { integerDigits: 6, decimalPlaces: 2 };

export interface NumberEntry {
  /** As typed, such as "3.". */
  text: string;
  value: Big;
  pressKey: (key: string) => void;
  /** Sets a suggested value, which the next digit replaces. */
  suggest: (text: string) => void;
}

/** The state behind a `NumberPad`. */
export function useNumberEntry(initialText: string, limits: NumberPadLimits): NumberEntry {
  const [entry, setEntry] = useState({ text: initialText, isSuggestion: true });
  return {
    text: entry.text,
    value: new Big(entry.text || 0),
    suggest: text => setEntry({ text, isSuggestion: true }),
    pressKey: key =>
      setEntry(({ text, isSuggestion }) => ({
        text: applyNumberKey(isSuggestion && key !== BACKSPACE_KEY ? '' : text, key, limits),
        isSuggestion: false,
      })),
  };
}
