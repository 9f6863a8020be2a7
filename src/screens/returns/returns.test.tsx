import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildSlip, buildSlipLine } from '../../../dev/api/records';
import { renderApp, tapButton } from '../../../dev/testing/renderApp';

async function listPaidSlip(lineFields) {
  const api = new InMemoryApi();
  const lines = [buildSlipLine(lineFields)];
  const slip = buildSlip({ status: 'settled', settledAt: '2026-01-01T00:00:00Z', lines });
  api.slips.set(slip.id, slip);
  await renderApp(api);
  await tapButton('Slips');
  return api;
}

test.each([
  ['1.00', 'Part returned'],
  ['3.50', 'Returned'],
])('a slip with %s of 3.50 m returned is listed as %s', async (returnedQty, expectedLabel) => {
  await listPaidSlip({ qty: '3.50', returnedQty });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('a refund that only reduces debt asks for no method', async () => {
  const api = await listPaidSlip();
  const refunds = [{ method: 'ledger', amount: '3500.00' }];
  api.handle('POST /slips/{id}/returns/preview', () => ({ lines: [], total: '3500.00', refunds }));
  await tapButton('Slip 1');
  await tapButton('Return');

  await tapButton('Return all');

  expect(await screen.findByText('3,500 off khata')).toBeOnTheScreen();
  expect(screen.queryByText('Refund by')).toBeNull();
});
