import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildItem, buildRoll, buildSlip, buildSlipLine } from '../../../dev/api/records';
import { renderApp, scanCode, tapButton } from '../../../dev/testing/renderApp';

const PAGE_SIZE = 50;
const SLIP_COUNT = 120;

const roll = buildRoll();
const item = buildItem({ rolls: [roll] });
const slips = Array.from({ length: SLIP_COUNT }, (_, index) =>
  buildSlip({
    number: index + 1,
    lines: [buildSlipLine({ variantId: item.variantId, rollId: roll.id, qty: '0.25' })],
  }),
);

beforeEach(async () => {
  const api = new InMemoryApi({ role: 'cashier', items: [item] });
  api.handle('GET /slips', ({ query }) => {
    const start = Number(query.cursor ?? 0);
    const end = start + PAGE_SIZE;
    return { items: slips.slice(start, end), nextCursor: end < SLIP_COUNT ? String(end) : null };
  });
  await renderApp(api);
});

test('the queue counts the pending slips of every page', async () => {
  await tapButton(/Slips waiting/);

  expect(await screen.findByText('Liberty Market · 120 slips')).toBeOnTheScreen();
});

test('the cut sheet sums the pending cuts of every page', async () => {
  await scanCode(roll.barcode);

  expect(await screen.findByText('Other waiting slips ask for 30 m of this')).toBeOnTheScreen();
});
