import Big from 'big.js';

import {
  computePaymentBalance,
  createPaymentEntry,
  listTenders,
  suggestCashAmounts,
} from './payments';

function listAmounts(fields) {
  const tenders = listTenders({ ...createPaymentEntry(), ...fields }, '3500.00');
  return Object.fromEntries(tenders.map(({ method, amount }) => [method, amount]));
}

test('a new entry is exact cash', () => {
  expect(listAmounts({})).toEqual({ cash: '3500.00' });
});

test('choosing another method moves an untyped amount to it', () => {
  expect(listAmounts({ activeMethod: 'card' })).toEqual({ card: '3500.00' });
});

test('choosing another method after typing splits the total', () => {
  const amounts = listAmounts({ activeMethod: 'card', typedAmounts: { cash: '1000' } });

  expect(amounts).toEqual({ cash: '1000.00', card: '2500.00' });
});

test('an exchange leaves only the difference to pay', () => {
  const amounts = listAmounts({ exchangeCredit: '3000', activeMethod: 'card' });

  expect(amounts).toEqual({ cash: '3000.00', card: '500.00' });
});

test.each([
  ['cash', '4000', 'covered'],
  ['cash', '3499.99', 'short'],
  ['card', '3500.01', 'overpaid'],
])('%s of %s for 3,500 is %s', (method, amount, expectedStatus) => {
  expect(computePaymentBalance([{ method, amount }], '3500').status).toBe(expectedStatus);
});

test('suggestCashAmounts rounds up to notes', () => {
  expect(suggestCashAmounts(new Big('6325'))).toEqual(['6400', '6500', '7000']);
});
