import { chooseRefundMethod } from './reversals';

test('chooseRefundMethod returns the method of the largest payment outside the ledger', () => {
  const method = chooseRefundMethod([
    { method: 'cash', amount: '900.00' },
    { method: 'card', amount: '1000.00' },
    { method: 'ledger', amount: '5000.00' },
  ]);

  expect(method).toBe('card');
});

test('chooseRefundMethod returns cash for a slip that is all on the ledger', () => {
  expect(chooseRefundMethod([{ method: 'ledger', amount: '5000.00' }])).toBe('cash');
});
