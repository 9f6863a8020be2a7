import { applyNumberKey } from './numberPad';

test.each([
  ['', '.', '0.'],
  ['3.5', '.', '3.5'],
  ['0', '7', '7'],
  ['3.55', '5', '3.55'],
  ['123', '4', '123'],
  ['3.5', 'backspace', '3.'],
])('"%s" and key %s give "%s"', (text, key, expected) => {
  expect(applyNumberKey(text, key, { integerDigits: 3, decimalPlaces: 2 })).toBe(expected);
});
