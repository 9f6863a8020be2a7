import { act, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildItem, buildPage, buildRoll } from '../../../dev/api/records';
import {
  fillField,
  findControl,
  renderApp,
  restartApp,
  scanCode,
  tapButton,
  tapChoice,
  typeDigits,
} from '../../../dev/testing/renderApp';
import { addCut } from '../../../dev/testing/selling';

const longRoll = buildRoll({ rollNo: 'R-0001', dyeLot: '7A' });
const shortRoll = buildRoll({ rollNo: 'R-0002', dyeLot: '7B', remainingMeters: '4.00' });
const silk = buildItem({ rolls: [longRoll, shortRoll] });
const kurta = buildItem({ productName: 'Kurta', color: null, unit: 'piece', qty: '10.00' });
let api, devices;

beforeEach(async () => {
  ({ api, devices } = await renderApp(new InMemoryApi({ role: 'cashier', items: [silk, kurta] })));
});

test('a picked fabric is cut from the smallest sufficient roll', async () => {
  await tapButton('New slip');
  await tapButton('Raw silk · Maroon');

  await typeDigits('3.5');

  expect(await screen.findByText('Roll R-0002 · Lot 7B · 4 m left')).toBeOnTheScreen();
});

test('cuts from two dye lots show a shade warning', async () => {
  await addCut(longRoll, '2');
  await addCut(shortRoll, '2');

  expect(await screen.findByText('Shades may differ')).toBeOnTheScreen();
});

test('five camera callbacks for one code make one line', async () => {
  await tapButton('New slip');
  await tapButton('Scan');
  await findControl('button', 'Turn the torch on');

  await act(async () => Array.from({ length: 5 }, () => devices.camera.codes.emit(kurta.barcode)));
  await tapButton(/^Add ·/);

  expect(await screen.findByText('Liberty Market · 1 item')).toBeOnTheScreen();
  expect(devices.hapticSignals).toEqual(['success']);
});

test('price tags scanned one after another are counted without a tap', async () => {
  await scanCode(kurta.barcode);
  await scanCode(kurta.barcode);

  await addCut(longRoll, '3');
  await tapButton('Send to cashier');

  expect([...api.slips.values()]).toMatchObject([{ lines: [{ qty: '2' }, { qty: '3' }] }]);
});

test('a code can be typed when the camera is denied', async () => {
  devices.camera.isPermitted = false;
  await tapButton('Scan');

  await fillField('Or type the code', 'R-0001');
  await tapButton('Use this code');

  expect(await screen.findByText('Roll R-0001 · Lot 7A · 50 m left')).toBeOnTheScreen();
});

test.each([
  [[], 'Not in catalogue'],
  [[{ rollNo: 'R-9', status: 'inTransit' }], 'Roll R-9 is in transit'],
])('a code that the branch lacks is explained: %j', async (rolls, expectedMessage) => {
  api.handle('GET /rolls', () => buildPage(rolls));

  await scanCode('unknown');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a target total is sent with the slip', async () => {
  await addCut(longRoll, '5.25');
  await tapButton('Discount on the slip');
  await tapChoice('Make the total');
  await typeDigits('5000');
  await tapButton('Apply');

  await tapButton('Send to cashier');

  expect([...api.slips.values()]).toMatchObject([{ discountTotal: '250.00', total: '5000.00' }]);
});

test('the total names the tax that is added to the prices', async () => {
  api.member.branches[0].taxRateIds = ['gst'];
  api.handle('GET /tax-rates', () => buildPage([{ id: 'gst', percent: '17', inclusive: false }]));
  api.stock.updateItem(silk.variantId, { taxRateId: 'gst' });
  await restartApp({ api, devices });

  await addCut(longRoll, '3');

  expect(await screen.findByText('With 510 tax')).toBeOnTheScreen();
});

test('a held slip can be taken up after another is started', async () => {
  await addCut(longRoll, '2');
  await tapButton('More');
  await tapButton('Hold this slip');
  await addCut(longRoll, '7');

  await tapButton('1 slip on hold');
  await tapButton('Walk-in');

  expect(await screen.findByText('Rs 2,000.00')).toBeOnTheScreen();
});

test('Retry after a 5xx settles with the same idempotency key', async () => {
  api.refuse('POST /slips/{id}/settle', 503, 'service_unavailable');
  await addCut(longRoll, '2');
  await tapButton('Settle now');
  await tapButton('Confirm payment');

  await tapButton('Retry');

  const [first, second] = api.listRequests('POST /slips/{id}/settle');
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
});

test('a payment whose response is lost still leads to its receipt', async () => {
  api.loseNextResponse('POST /slips/{id}/settle');
  await addCut(longRoll, '2');
  await tapButton('Settle now');

  await tapButton('Confirm payment');

  expect(await screen.findByRole('button', { name: 'Next slip' })).toBeOnTheScreen();
});
