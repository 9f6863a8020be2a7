import Big from 'big.js';

// Arabic-Indic, Urdu and Devanagari digits.
const DIGIT_SETS = ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '०१२३४५६७८९'].join('');
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

export function convertToLatinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹०-९]/g, digit => String(DIGIT_SETS.indexOf(digit) % 10));
}

/**
 * Returns typed `text` as a plain decimal string, or null if it is not a number.
 * A comma groups digits where it is followed by a final group of three, as in 1,25,000 and
 * 125,000. Any other single comma is a decimal comma, as in 3,5.
 */
export function parseNumberInput(text: string): string | null {
  const latinText = convertToLatinDigits(text.trim()).replace(/٫/g, '.').replace(/[٬،]/g, ',');
  if (GROUPED_NUMBER.test(latinText)) {
    return new Big(latinText.replace(/,/g, '')).toFixed();
  }
  return PLAIN_NUMBER.test(latinText) ? new Big(latinText.replace(',', '.')).toFixed() : null;
}

/** Returns a stored decimal as a field's text: 850 for "850.00", and blank for no value. */
export function formatNumberInput(value: string | null | undefined): string {
  return value ? new Big(value).toFixed() : '';
}

/** Reads an amount while it is being typed. Text that is not a number counts as zero. */
export function parseTypedAmount(text: string): Big {
  return new Big(parseNumberInput(text) ?? 0);
}

/** Like `formatNumberInput`, but keeps both digits of any cents: 850.50, not 850.5. */
export function formatMoneyInput(value: string | null | undefined): string {
  const text = formatNumberInput(value);
  return /\.\d$/.test(text) ? `${text}0` : text;
}
