import { convertToLatinDigits } from './numberInput';

/** Returns the words of `search` in lower case and with Latin digits. */
export function splitSearchWords(search: string): string[] {
  return convertToLatinDigits(search).toLowerCase().split(/\s+/).filter(Boolean);
}
