import { act, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildPage } from '../../../dev/api/records';
import {
  fillField,
  findControl,
  renderApp,
  tapButton,
  typeDigits,
} from '../../../dev/testing/renderApp';

const OPEN_SHIFT = {
  id: 'shift',
  cashierUid: 'cashier',
  cashierName: 'Hina',
  status: 'open',
  openingFloat: '500.00',
  expectedFloat: null,
  openedAt: '2025-03-19T05:00:00Z',
  businessDate: '2025-03-19',
  slipCount: 0,
  nonCashTotals: [],
  cashMovements: [],
  corrections: [],
};
const SHORT_SHIFT = { ...OPEN_SHIFT, status: 'closed', cashDifference: '-50.00' };

let api, app;

beforeEach(() => {
  api = new InMemoryApi({ role: 'manager' });
  setExpectedFloat('500.00');
});

function setExpectedFloat(expectedFloat) {
  api.handle('GET /shifts/current', () => ({ shift: null, expectedFloat }));
}

async function showShiftList(shifts) {
  api.handle('GET /shifts', () => buildPage(shifts));
  app = await renderApp(api);
  await tapButton('Shifts');
}

async function showShift(shift) {
  api.handle(`GET /shifts/${shift.id}`, () => shift);
  await showShiftList([shift]);
  await tapButton(shift.cashierName);
}

async function enterCount(digits) {
  await showShift(OPEN_SHIFT);
  await tapButton('Count and close');
  await typeDigits(digits);
  await tapButton('Next');
}

test('the opening float is prefilled with the cash left in the drawer', async () => {
  await showShiftList([]);

  await tapButton('Open a shift');

  expect(screen.getByLabelText('Opening float')).toHaveDisplayValue('500');
});

test('the list says in words that a drawer was short', async () => {
  await showShiftList([SHORT_SHIFT]);

  expect(await screen.findByText('50 short')).toBeOnTheScreen();
});

test("the list leads to the member's own open shift", async () => {
  api.handle('GET /shifts/current', () => ({ shift: OPEN_SHIFT, expectedFloat: null }));
  api.handle(`GET /shifts/${OPEN_SHIFT.id}`, () => OPEN_SHIFT);
  await showShiftList([OPEN_SHIFT]);

  await tapButton('Go to your shift');

  expect(await findControl('button', 'Count and close')).toBeOnTheScreen();
});

test('a refetched float does not replace the typed one', async () => {
  api.refuse('POST /shifts', 409, 'branch_inactive');
  await showShiftList([]);
  await tapButton('Open a shift');
  await fillField('Opening float', '450');
  setExpectedFloat('700.00');

  await tapButton('Open shift');

  expect(await screen.findByText(/^The last shift left Rs\s700/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Opening float')).toHaveDisplayValue('450');
});

test('a shift cannot close with more left in the drawer than was counted', async () => {
  await enterCount('300');

  await typeDigits('301');

  expect(screen.getByText('More than you counted')).toBeOnTheScreen();
  expect(await findControl('button', 'Close shift')).toBeDisabled();
});

test('the float is not offered as the cash to leave when less was counted', async () => {
  await enterCount('300');

  expect(screen.getByText('All of it')).toBeOnTheScreen();
  expect(screen.queryByText('The float')).toBeNull();
});

test('the count warns offline before anything is typed', async () => {
  await showShift(OPEN_SHIFT);
  api.isReachable = false;
  act(() => app.devices.network.emit(false));

  await tapButton('Count and close');

  expect(screen.getByText('Saving needs a connection')).toBeOnTheScreen();
});

test('a recount clears the error of a failed closing', async () => {
  api.refuse('POST /shifts/{id}/close', 503, 'service_unavailable');
  await enterCount('2450');
  await tapButton('Close shift');
  await screen.findByText(/The server isn't ready/);

  await tapButton('Recount');

  expect(screen.queryByText(/The server isn't ready/)).toBeNull();
});

test('a failed closing keeps the count for the retry', async () => {
  api.refuse('POST /shifts/{id}/close', 503, 'service_unavailable');
  await enterCount('2450');
  await tapButton('Close shift');

  await tapButton('Close shift');

  const expectedBody = { countedCash: '2450.00', retainedCash: '500.00' };
  const requests = api.listRequests('POST /shifts/{id}/close');
  expect(requests.map(request => request.body)).toEqual([expectedBody, expectedBody]);
});

test("a manager approves another member's shift without a PIN", async () => {
  api.handle('POST /shifts/{id}/approve', () => ({ ...SHORT_SHIFT, status: 'approved' }));
  await showShift(SHORT_SHIFT);

  await tapButton('Approve the difference');

  expect(await screen.findByText('Shift approved')).toBeOnTheScreen();
});

test('a manager who counted the drawer is asked for a PIN', async () => {
  await showShift({ ...SHORT_SHIFT, closedBy: api.member.id });

  expect(await findControl('button', 'Approve with manager PIN')).toBeOnTheScreen();
});

test('the PIN sheet leaves out the manager who counted the drawer', async () => {
  api.handle('GET /approvers', () => buildPage([api.member]));
  await showShift({ ...SHORT_SHIFT, closedBy: api.member.id });

  await tapButton('Approve with manager PIN');

  expect(await screen.findByText('No other manager has a PIN yet')).toBeOnTheScreen();
});
