import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildItem, buildPage, buildRoll } from '../../../dev/api/records';
import { fillField, renderApp, tapButton, typeDigits } from '../../../dev/testing/renderApp';
import { addCut } from '../../../dev/testing/selling';

const REPAYMENT_ROUTE = 'POST /customers/{id}/repayments';

const CUSTOMER = {
  id: 'customer-1',
  name: 'Ayesha Tailors',
  phone: '',
  balance: '1000.00',
  creditLimit: '5000.00',
  overdueAmount: '600.00',
  openingEntryId: null,
};

const roll = buildRoll();

function createApi() {
  const api = new InMemoryApi({ items: [buildItem({ rolls: [roll] })] });
  api.handle('GET /customers', () => buildPage([CUSTOMER]));
  api.handle('GET /customers/{id}', () => CUSTOMER);
  return api;
}

async function openCustomer() {
  const app = await renderApp(createApi());
  await tapButton('Customers');
  await tapButton('Ayesha Tailors');
  return app;
}

test('a payment above the balance is sent only after confirmation', async () => {
  const { api } = await openCustomer();
  await tapButton('Take payment');
  await typeDigits('1500');

  await tapButton(/^Confirm/);
  expect(await screen.findByText(/leaves an advance of Rs\s500/)).toBeOnTheScreen();
  expect(api.listRequests(REPAYMENT_ROUTE)).toEqual([]);
  await tapButton('Keep the rest as an advance');

  expect(api.listRequests(REPAYMENT_ROUTE)).toMatchObject([{ body: { amount: '1500.00' } }]);
});

test('a retry after a lost response reuses its key, although the balance is now 0', async () => {
  const { api } = await openCustomer();
  api.handle(REPAYMENT_ROUTE, () =>
    api.handle('GET /customers/{id}', () => ({ ...CUSTOMER, balance: '0.00' })),
  );
  await tapButton('Take payment');
  api.loseNextResponse(REPAYMENT_ROUTE);
  await tapButton(/^Confirm/);

  api.loseNextResponse(REPAYMENT_ROUTE);
  await tapButton('Retry');

  const [first, retry] = api.listRequests(REPAYMENT_ROUTE);
  expect(retry.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
});

test('a repayment without a shift offers to open one', async () => {
  const { api } = await openCustomer();
  api.refuse(REPAYMENT_ROUTE, 409, 'no_open_shift');
  await tapButton('Take payment');

  await tapButton(/^Confirm/);

  expect(await screen.findByLabelText('Opening float')).toBeOnTheScreen();
});

test('the reminder names the balance and the overdue amount', async () => {
  const { devices } = await openCustomer();

  await tapButton('Remind');

  expect(devices.sharing.items[0].message).toMatch(
    /^Dear Ayesha Tailors, .* Noor Fabrics is Rs\s1,000 .* Rs\s600 is overdue/,
  );
});

test('a customer is added from the searched phone number without leaving the slip', async () => {
  const { api } = await renderApp(createApi());
  api.handle('POST /customers', ({ body }) => ({ ...body, id: 'customer-2' }));
  await addCut(roll, '2');
  await tapButton('Add customer');
  await fillField('Name or phone', '0300 1234567');

  await tapButton('New customer');
  await fillField('Name', 'Bushra');
  await tapButton('Save customer');

  expect(api.listRequests('POST /customers')).toMatchObject([{ body: { phone: '0300 1234567' } }]);
  expect(await screen.findByText('Bushra')).toBeOnTheScreen();
});

test("a number searched in Urdu digits becomes the new customer's phone", async () => {
  await renderApp(createApi());
  await tapButton('Customers');
  await fillField('Name or phone', '۰۳۰۰');

  await tapButton('Add customer');

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('۰۳۰۰');
});

test('the aging report names the overdue part of a balance', async () => {
  const aging = {
    basis: 'charge_date',
    days0To30: '700.00',
    days31To60: '300.00',
    days61To90: '0.00',
    daysOver90: '0.00',
    overdueAmount: '300.00',
    total: '1000.00',
  };
  const { api } = await renderApp(createApi());
  api.handle('GET /aging/customers', () => buildPage([{ ...CUSTOMER, ...aging }]));
  await tapButton('Customers');

  await tapButton('Aging report');

  expect(await screen.findByText('300 overdue')).toBeOnTheScreen();
});
