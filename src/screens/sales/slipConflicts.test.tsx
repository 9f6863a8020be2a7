import { act, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildItem, buildRoll } from '../../../dev/api/records';
import { flushEffects, renderApp, tapButton } from '../../../dev/testing/renderApp';
import { addCut } from '../../../dev/testing/selling';

const roll = buildRoll();
let api;

async function updateStoredSlip(fields) {
  const [slip] = api.slips.values();
  api.slips.set(slip.id, { ...slip, ...fields });
  act(() => api.sockets.publishChange('slips'));
  await flushEffects();
}

beforeEach(async () => {
  api = new InMemoryApi({ role: 'cashier', items: [buildItem({ rolls: [roll] })] });
  await renderApp(api);
  await addCut(roll, '2');
  await tapButton('Settle now');
});

test('the payment stops when another phone cancels the slip', async () => {
  await updateStoredSlip({ status: 'cancelled' });

  expect(await screen.findByText('No payment was recorded on this phone.')).toBeOnTheScreen();
});

test('only the added cut stays when another phone settles the slip being edited', async () => {
  await tapButton('Back');
  await addCut(roll, '7');

  await updateStoredSlip({ status: 'settled' });

  expect(await screen.findByText('Rs 7,000.00')).toBeOnTheScreen();
});

test("another phone's edit is replaced only after a choice", async () => {
  await tapButton('Back');
  await updateStoredSlip({ revision: 2 });

  await tapButton('Keep mine');
  await tapButton('Send to cashier');

  expect(api.listRequests('PUT /slips/{id}').at(-1).body.expectedRevision).toBe(2);
});
