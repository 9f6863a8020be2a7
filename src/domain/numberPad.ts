export const BACKSPACE_KEY = 'backspace';

export interface NumberPadLimits {
  integerDigits: number;
  decimalPlaces: number;
}

/** Returns `text` after pressing `key`. A key that would pass `limits` changes nothing. */
export function applyNumberKey(text: string, key: string, limits: NumberPadLimits): string {
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  if (key === '.') return text.includes('.') ? text : `${text || '0'}.`;
  const nextText = text === '0' ? key : text + key;
  const [integerPart = '', decimalPart = ''] = nextText.split('.');
  const isWithinLimits =
    integerPart.length <= limits.integerDigits && decimalPart.length <= limits.decimalPlaces;
  return isWithinLimits ? nextText : text;
}
