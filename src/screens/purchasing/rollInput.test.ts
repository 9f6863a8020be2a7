import { BACKSPACE_KEY } from '../../domain/numberPad';
import { applyRollKey, parseRollInput } from './rollInput';

const typeKeys = keys => [...keys].reduce(applyRollKey, '');

test.each([
  ['48.5', { count: 1, qty: '48.5' }],
  ['40×50', { count: 40, qty: '50' }],
  ['3×.5', { count: 3, qty: '0.5' }],
  ['50.', { count: 1, qty: '50' }],
  ['2×48.255', { count: 2, qty: '48.25' }],
])('typing %s enters %j', (keys, expectedEntry) => {
  expect(parseRollInput(typeKeys(keys))).toEqual(expectedEntry);
});

test.each(['', '0', '40×', '40×0'])('typing "%s" enters no roll', keys => {
  expect(parseRollInput(typeKeys(keys))).toBeNull();
});

test.each(['', '0', '2.5', '40×5'])('× is ignored after "%s"', text => {
  expect(applyRollKey(text, '×')).toBe(text);
});

test('backspace deletes the ×', () => {
  expect(applyRollKey('40×', BACKSPACE_KEY)).toBe('40');
});
