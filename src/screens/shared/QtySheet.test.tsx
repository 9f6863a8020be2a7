import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildBranch, buildItem, buildPage, buildRoll } from '../../../dev/api/records';
import { renderApp, scanCode, tapButton } from '../../../dev/testing/renderApp';

const rolls = ['R-1', 'R-2', 'R-3'].map(rollNo => buildRoll({ rollNo }));
const stocktake = {
  id: 'stocktake-1',
  number: 1,
  branchId: buildBranch().id,
  status: 'open',
  startedAt: '2026-01-01T00:00:00Z',
  countedCount: 0,
  uncountedCount: 3,
  differenceCount: 0,
  differenceValue: '0.00',
};

test('a scan that arrives during a save is reported as not counted', async () => {
  const api = new InMemoryApi({ items: [buildItem({ rolls })] });
  api.handle('GET /stocktakes', () => buildPage([stocktake]));
  api.handle('GET /stocktakes/{id}', () => stocktake);
  api.holdResponses('POST /stocktakes/{id}/counts');
  await renderApp(api);
  await tapButton('Stocktake');
  await tapButton('Stocktake 1');

  for (const roll of rolls) await scanCode(roll.barcode);

  expect(await screen.findByText(/^Scan not counted/)).toBeOnTheScreen();
});
