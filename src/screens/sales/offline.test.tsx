import { act, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildItem, buildPage, buildRoll } from '../../../dev/api/records';
import { flushEffects, renderApp, restartApp, tapButton } from '../../../dev/testing/renderApp';
import { addCut } from '../../../dev/testing/selling';

const roll = buildRoll();
const item = buildItem({ rolls: [roll] });
let app, api;

async function sendCut(meters) {
  await addCut(roll, meters);
  await tapButton('Send to cashier');
  await tapButton('Done');
}

async function restoreConnection() {
  api.isReachable = true;
  act(() => app.devices.network.emit(true));
  await flushEffects();
  await flushEffects();
}

async function restartWithContacts(contacts) {
  api.handle('GET /customer-directory', () => buildPage(contacts));
  api.handle('GET /customer-directory/checksum', () => ({ checksum: String(contacts.length) }));
  api.isReachable = true;
  await restartApp(app);
  await flushEffects();
}

beforeEach(async () => {
  api = new InMemoryApi({ role: 'salesperson', items: [item] });
  app = await renderApp(api);
  api.isReachable = false;
  await restartApp(app);
  await sendCut('2');
});

test('the banner counts the unsent slips', () => {
  expect(screen.getByText("You're offline · 1 slip to send")).toBeOnTheScreen();
});

test('queued slips survive a restart and are sent once, in order', async () => {
  await sendCut('3');
  await restartApp(app);

  await restoreConnection();

  const sentMeters = api.listRequests('PUT /slips/{id}').map(({ body }) => body.lines[0].qty);
  expect(sentMeters).toEqual(['2', '3']);
});

test('a rejected slip stays and opens for editing', async () => {
  api.refuse('PUT /slips/{id}', 409, 'insufficient_stock', { itemName: 'Raw silk' });
  await restoreConnection();

  await tapButton(/Slips waiting/);
  await tapButton(/Not sent/);

  expect(screen.getByText('2 m × 1,000 · R-0001')).toBeOnTheScreen();
});

test('a slip whose price changed shows both totals', async () => {
  api.stock.updateItem(item.variantId, { price: '1100.00' });
  await restoreConnection();

  await tapButton(/Slips waiting/);

  expect(
    screen.getByText('You quoted Rs 2,000.00. The total is now Rs 2,200.00.'),
  ).toBeOnTheScreen();
});

test('a customer added since the first download can be picked', async () => {
  await restartWithContacts([]);
  await restartWithContacts([{ id: 'tailor', name: 'Rafiq Tailors', phone: '' }]);
  api.isReachable = false;
  await restartApp(app);
  await addCut(roll, '3');

  await tapButton('Add customer');
  await tapButton('Rafiq Tailors');

  expect(screen.getByText('Change customer')).toBeOnTheScreen();
});
