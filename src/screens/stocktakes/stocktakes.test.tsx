import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { BRANCH_ID, buildPage } from '../../../dev/api/records';
import { renderApp, tapButton, tapChoice } from '../../../dev/testing/renderApp';

async function openDifferences(fields) {
  const stocktake = {
    id: 'stocktake-1',
    number: 1,
    branchId: BRANCH_ID,
    status: 'open',
    startedAt: new Date().toISOString(),
    uncountedCount: 5,
    ...fields,
  };
  const api = new InMemoryApi();
  api.handle('GET /stocktakes', () => buildPage([stocktake]));
  api.handle('GET /stocktakes/{id}', () => stocktake);
  api.handle('GET /stocktakes/{id}/counts', () => buildPage([]));
  await renderApp(api);
  await tapButton('Stocktake');
  await tapButton('Continue counting');
  await tapChoice('Differences');
}

test('a stocktake without counts does not claim that they match', async () => {
  await openDifferences({ countedCount: 0, differenceCount: 0, differenceValue: '0.00' });

  expect(await screen.findByText('Nothing counted')).toBeOnTheScreen();
});

test('a positive difference is labelled as extra', async () => {
  await openDifferences({ countedCount: 1, differenceCount: 1, differenceValue: '3600.00' });

  expect(screen.getByText('Extra, at cost')).toBeOnTheScreen();
});
