import { screen, waitFor } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildItem, buildPage } from '../../../dev/api/records';
import {
  fillField,
  renderApp,
  restartApp,
  tapButton,
  typeDigits,
} from '../../../dev/testing/renderApp';

const SUPPLIER = {
  id: 'supplier-1',
  name: 'Chenab Mills',
  phone: '',
  note: '',
  payable: '5000.00',
};

function buildEntry(fields) {
  return {
    id: 'entry-1',
    supplierId: SUPPLIER.id,
    payableChange: '5000.00',
    payableAfter: '5000.00',
    reference: '',
    shiftId: null,
    createdByName: 'Sana',
    businessDate: '2026-01-05',
    ...fields,
  };
}

function createApi(role) {
  const api = new InMemoryApi({ role, items: [buildItem()] });
  api.handle('GET /suppliers', () => buildPage([SUPPLIER]));
  api.handle('GET /suppliers/{id}', () => SUPPLIER);
  api.handle('POST /suppliers/{id}/payments', () => ({}));
  api.handle('GET /variants/{id}/last-cost', () => ({ cost: '600.00' }));
  return api;
}

async function enterRoll(meters) {
  await tapButton('Purchases');
  await tapButton('Receive goods');
  await tapButton('Chenab Mills');
  await tapButton('Raw silk · Maroon');
  await typeDigits(meters);
  await tapButton('Next');
}

async function openSupplier(entry) {
  const api = createApi('manager');
  api.handle('GET /suppliers/{id}/entries', () => buildPage([entry]));
  api.handle('GET /supplier-entries/{id}', () => entry);
  await renderApp(api);
  await tapButton('Purchases');
  await tapButton('Chenab Mills');
}

test('entered rolls survive a restart', async () => {
  const app = await renderApp(createApi());
  await enterRoll('48.5');

  await restartApp(app);
  await tapButton('Purchases');
  await tapButton('Finish receiving');

  expect(await screen.findByText('Rs 29,100.00')).toBeOnTheScreen();
});

test("the roll pad's total includes the length being typed", async () => {
  await renderApp(createApi());
  await enterRoll('30');

  await typeDigits('28.5');

  expect(await screen.findByText('58.5 m')).toBeOnTheScreen();
});

test('an unusual cost is accepted only after confirmation', async () => {
  const { api } = await renderApp(createApi());
  const unusualCosts = [{ itemName: 'Raw silk · Maroon', cost: '600.00', lastCost: '60.00' }];
  api.refuse('POST /goods-receipts', 409, 'unusual_cost', { unusualCosts });
  await enterRoll('50');
  await tapButton('Done');

  await tapButton('Add to stock');
  expect(await screen.findByText('Last time Rs 60')).toBeOnTheScreen();
  await tapButton('Yes, save it');

  const requests = api.listRequests('POST /goods-receipts');
  expect(requests.map(request => request.body.acceptUnusualCosts)).toEqual([false, true]);
});

test('a payment above the payable is sent only after confirmation', async () => {
  const { api } = await renderApp(createApi());
  await tapButton('Purchases');
  await tapButton('Chenab Mills');
  await tapButton('Pay supplier');
  await fillField('Amount', '50,000');

  await tapButton('Save payment');
  expect(api.listRequests('POST /suppliers/{id}/payments')).toEqual([]);
  await tapButton('Pay anyway');

  expect(api.listRequests('POST /suppliers/{id}/payments')).toMatchObject([
    { body: { amount: '50000' } },
  ]);
});

test("another branch's delivery opens as an entry instead of a receipt", async () => {
  const receiptFields = { receiptId: 'receipt-1', receiptNumber: 7, branchId: 'other-branch' };
  await openSupplier(buildEntry({ type: 'receipt', ...receiptFields }));

  await tapButton('Received · GRN 7');

  expect(await screen.findByText('Entered by')).toBeOnTheScreen();
});

test('a negative payable is shown as an advance', async () => {
  await openSupplier(buildEntry({ type: 'payment', payableAfter: '-200.00' }));

  await tapButton('Paid in cash');

  expect(await screen.findByText('Rs 200 advance')).toBeOnTheScreen();
});

test('the supplier picker searches for Urdu digits as Latin ones', async () => {
  const { api } = await renderApp(createApi());
  await tapButton('Purchases');
  await tapButton('New order');

  await fillField('Name or phone', '۰۴۱');

  await waitFor(() => expect(api.listRequests('GET /suppliers').at(-1).query.search).toBe('041'));
});

test('an entry that was corrected without a replacement is marked as reversed', async () => {
  const entry = buildEntry({ type: 'payment', correction: { replacementId: null } });

  await openSupplier(entry);

  expect(await screen.findByText('Reversed')).toBeOnTheScreen();
});
