import { parseSignedAmount } from './movementForm';

test.each([
  ['paid_in', '1,250', '1250'],
  ['paid_out', '3,5', '-3.5'],
  ['bank_deposit', '۵۰۰', '-500'],
])('%s of %s changes the drawer by %s', (kind, amountText, expectedAmount) => {
  expect(parseSignedAmount(kind, amountText).toFixed()).toBe(expectedAmount);
});

test.each(['', '0.00', '-5', '1.234', 'ten'])('"%s" is not an amount', amountText => {
  expect(parseSignedAmount('paid_in', amountText)).toBeNull();
});
