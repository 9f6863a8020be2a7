/**
 * Unicode controls that keep mixed Urdu, Latin and digits in order. They do what a style cannot:
 * Android ignores `writingDirection`, and takes each line's direction from its first letter.
 */
const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const ARABIC_SCRIPT = /[\u0600-\u06FF]/;
const DIGIT_GROUPS = /\+?\d+([ -]\d+)+/g;
const PLACEHOLDER = /\{\{\w+\}\}/g;

export function hasRightToLeftText(text: string): boolean {
  return ARABIC_SCRIPT.test(text);
}

/** Lays `text` out as one unit, in the direction of its own first letter. */
export function isolateText(text: string): string {
  return FIRST_STRONG_ISOLATE + text + POP_ISOLATE;
}

export function isIsolated(text: string): boolean {
  return text.startsWith(FIRST_STRONG_ISOLATE) && text.endsWith(POP_ISOLATE);
}

export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_ISOLATE;
}

/** Right-to-left text would otherwise show the phone number 0300 1234567 as 1234567 0300. */
export function isolateDigitGroups(text: string): string {
  return text.replace(DIGIT_GROUPS, isolateLeftToRight);
}

/** Makes each line with Urdu in it run right to left, even if it starts with a Latin name. */
export function markRightToLeft(text: string): string {
  return mapRightToLeftLines(text, line =>
    line.startsWith(RIGHT_TO_LEFT_MARK) || hasRightToLeftText(line.charAt(0))
      ? line
      : RIGHT_TO_LEFT_MARK + line,
  );
}

/** Keeps the values that fill a right-to-left `template` from reordering the words around them. */
export function isolatePlaceholders(template: string): string {
  return markRightToLeft(
    mapRightToLeftLines(template, line => line.replace(PLACEHOLDER, isolateText)),
  );
}

function mapRightToLeftLines(text: string, transform: (line: string) => string): string {
  return text.replace(/.+/g, line => (hasRightToLeftText(line) ? transform(line) : line));
}
