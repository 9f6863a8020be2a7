import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { BRANCH_ID, buildItem, buildPage } from '../../../dev/api/records';
import {
  findControl,
  renderApp,
  scanCode,
  tapButton,
  tapChoice,
} from '../../../dev/testing/renderApp';

const NO_COUNTS = { countedCount: 0, differenceCount: 0, differenceValue: '0.00' };

async function openStocktake(fields, api = new InMemoryApi()) {
  const stocktake = {
    id: 'stocktake-1',
    number: 1,
    branchId: BRANCH_ID,
    status: 'open',
    startedAt: new Date().toISOString(),
    uncountedCount: 5,
    ...fields,
  };
  api.handle('GET /stocktakes', () => buildPage([stocktake]));
  api.handle('GET /stocktakes/{id}', () => stocktake);
  api.handle('GET /stocktakes/{id}/counts', () => buildPage([]));
  await renderApp(api);
  await tapButton('Stocktake');
  await tapButton('Continue counting');
}

async function openDifferences(fields) {
  await openStocktake(fields);
  await tapChoice('Differences');
}

test('a stocktake without counts does not claim that they match', async () => {
  await openDifferences(NO_COUNTS);

  expect(await screen.findByText('Nothing counted')).toBeOnTheScreen();
});

test('a positive difference is labelled as extra', async () => {
  await openDifferences({ countedCount: 1, differenceCount: 1, differenceValue: '3600.00' });

  expect(screen.getByText('Extra, at cost')).toBeOnTheScreen();
});

test('scanning an archived product counts it', async () => {
  const item = buildItem({ unit: 'piece', qty: '4', archived: true });
  const api = new InMemoryApi({ items: [item] });
  api.handle('POST /stocktakes/{id}/counts', () => ({ item, qty: '1' }));
  await openStocktake(NO_COUNTS, api);

  await scanCode(item.barcode);

  expect(api.listRequests('POST /stocktakes/{id}/counts')).toMatchObject([
    { body: { variantId: item.variantId, qty: '1' } },
  ]);
});

test('the item search lists an archived product as archived', async () => {
  const item = buildItem({ unit: 'piece', qty: '4', archived: true });
  await openStocktake(NO_COUNTS, new InMemoryApi({ items: [item] }));

  await tapButton('Find an item');

  expect(await findControl('button', /^Raw silk/)).toHaveTextContent(/Archived/);
});
