import { openExceptionRecord } from './exceptions';

test.each([
  [{ kind: 'return' }, 'Reversal', { reversalId: 'id' }],
  [{ kind: 'cancelled_slip' }, 'SlipDetail', { slipId: 'id' }],
  [{ kind: 'float_difference' }, 'ShiftDetail', { shiftId: 'id' }],
  [{ kind: 'cash_paid_out', detail: 'supplier_payment' }, 'CashMovement', { movementId: 'id' }],
  [{ kind: 'correction', detail: 'supplier_payment' }, 'SupplierEntry', { entryId: 'id' }],
  [{ kind: 'correction', detail: 'repayment' }, 'LedgerEntry', { entryId: 'id' }],
  [{ kind: 'correction', detail: 'goods_receipt' }, 'GoodsReceipt', { receiptId: 'id' }],
  [{ kind: 'write_off', rollId: 'roll' }, 'RollDetail', { rollId: 'roll' }],
  [{ kind: 'write_off' }, 'StockItem', { variantId: 'variant', branchId: 'branch' }],
])('the exception %j opens %s', (fields, expectedRoute, expectedParams) => {
  const navigate = jest.fn();
  const row = { recordId: 'id', variantId: 'variant', branchId: 'branch', ...fields };

  openExceptionRecord({ navigate }, row);

  expect(navigate.mock.calls).toEqual([[expectedRoute, expectedParams]]);
});
