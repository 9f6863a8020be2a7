import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { BRANCH_ID, buildBranch, buildItem, buildPage } from '../../../dev/api/records';
import { fillField, renderApp, tapButton, tapChoice } from '../../../dev/testing/renderApp';

const VARIANT = {
  id: 'variant-1',
  productId: 'product-1',
  size: null,
  color: 'Maroon',
  swatchColor: null,
  barcode: '2000000000015',
  lowStockThreshold: null,
  archived: false,
  branchPrices: [{ id: 'price-1', branchId: BRANCH_ID, variantId: 'variant-1', price: '1100.00' }],
};

const PRODUCT = {
  id: 'product-1',
  name: 'Raw silk',
  fabricType: '',
  brand: '',
  unit: 'meter',
  costPrice: '600.00',
  basePrice: '1000.00',
  taxRateId: null,
  archived: false,
  variants: [VARIANT],
};

async function openCatalogue(api = new InMemoryApi()) {
  api.handle('GET /products', () => buildPage([PRODUCT]));
  const routes = [
    'GET /products/{id}',
    'PATCH /products/{id}',
    'POST /products',
    'PUT /branch-prices',
  ];
  for (const route of routes) api.handle(route, () => PRODUCT);
  await renderApp(api);
  await tapButton('Catalogue');
  return api;
}

const listBodies = (api, route) => api.listRequests(route).map(request => request.body);

test('editing the price does not send the unchanged cost', async () => {
  const api = await openCatalogue();
  await tapButton('Raw silk');
  await fillField('Price per meter', '1,250');

  await tapButton('Save product');

  const [body] = listBodies(api, 'PATCH /products/{id}');
  expect([body.basePrice, body.costPrice]).toEqual(['1250', undefined]);
});

test('a taken barcode opens its variant at the field', async () => {
  const api = await openCatalogue();
  const details = { barcode: VARIANT.barcode, field: 'variants.0.barcode' };
  api.refuse('PATCH /products/{id}', 409, 'barcode_taken', details);
  await tapButton('Raw silk');

  await tapButton('Save product');

  expect(await screen.findByDisplayValue(VARIANT.barcode)).toHaveProp('autoFocus', true);
  expect(screen.getByText(`Barcode ${VARIANT.barcode} is already in use.`)).toBeOnTheScreen();
});

test('a product is archived only after confirmation', async () => {
  const api = await openCatalogue();
  await tapButton('Raw silk');
  await tapButton('Archive product');
  await screen.findByText(/^An archived product can't be sold/);

  await tapButton('Archive product');

  expect(listBodies(api, 'PATCH /products/{id}')).toEqual([{ archived: true }]);
});

test('a one-branch shop sees no branch prices', async () => {
  await openCatalogue();
  await tapButton('Raw silk');

  await tapButton('Details');

  expect(screen.getByLabelText('Barcode')).toBeOnTheScreen();
  expect(screen.queryByText(/branch/)).toBeNull();
});

test('a blank branch price restores the base price', async () => {
  const api = new InMemoryApi();
  api.member.branches.push(buildBranch({ id: 'branch-2', name: 'Anarkali' }));
  await openCatalogue(api);
  await tapButton('Raw silk');
  await tapButton('Details');
  await tapButton('Liberty Market, Its own price');
  await screen.findByText('Price in Liberty Market');
  await fillField('Price per meter', '');

  await tapButton('Save');

  expect(listBodies(api, 'PUT /branch-prices')).toEqual([
    { branchId: BRANCH_ID, variantId: VARIANT.id, price: null },
  ]);
});

test('switching a new product to pieces leaves one stock field', async () => {
  await openCatalogue();
  await tapButton('Add product');
  await tapButton('Add another roll');

  await tapChoice('By the piece');

  expect(screen.getAllByLabelText('Pieces in stock')).toHaveLength(1);
});

test("a new product starts with the shop's only tax rate", async () => {
  const api = new InMemoryApi();
  const taxRate = { id: 'gst', name: 'GST', percent: '18.000', inclusive: true };
  api.handle('GET /tax-rates', () => buildPage([taxRate]));
  await openCatalogue(api);

  await tapButton('Add product');

  expect(screen.getByRole('button', { name: /^Tax, GST/ })).toBeOnTheScreen();
});

test('a saved variant shows its stock', async () => {
  await openCatalogue(
    new InMemoryApi({ items: [buildItem({ variantId: VARIANT.id, qty: '12.50' })] }),
  );

  await tapButton('Raw silk');

  expect(await screen.findByText('12.5 m in stock')).toBeOnTheScreen();
});

test('a custom colour is listed in the colour sheet', async () => {
  await openCatalogue();
  await tapButton('Add product');
  await tapButton('Add colours');
  await fillField('Your own colour name', 'Ferozi');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Turquoise' }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Ferozi')).toBeOnTheScreen();
});

test("a variant's details stay expanded while its error is corrected", async () => {
  await openCatalogue();
  await tapButton('Raw silk');
  await tapButton('Details');
  await fillField('Warn when stock falls to', 'x');
  await tapButton('Hide');
  await tapButton('Save product');

  await fillField('Warn when stock falls to', '1');

  expect(screen.getByLabelText('Warn when stock falls to')).toBeOnTheScreen();
});
