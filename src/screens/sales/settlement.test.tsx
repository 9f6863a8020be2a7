import { act, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildPage, buildSlip, buildSlipLine } from '../../../dev/api/records';
import { fillField, findControl, renderApp, tapButton } from '../../../dev/testing/renderApp';

let api;

async function openFromQueue(slip) {
  api.slips.set(slip.id, slip);
  await renderApp(api);
  await tapButton(/Slips waiting/);
  await tapButton('Slip 1');
}

beforeEach(() => {
  api = new InMemoryApi({ role: 'cashier' });
});

describe('a discount above the cap', () => {
  const warning = "This discount needs a manager's PIN";

  beforeEach(async () => {
    api.member.business.discountCapPercent = '10.000';
    const line = buildSlipLine({ discount: '500.00', lineTotal: '3000.00' });
    await openFromQueue(buildSlip({ lines: [line] }));
  });

  test('is flagged on the slip', () => {
    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  test('is flagged on the payment screen', async () => {
    await tapButton('Take payment');

    await findControl('button', 'Confirm payment');
    expect(screen.getByText(warning)).toBeOnTheScreen();
  });
});

test('an owner without a PIN can set one from the approval sheet', async () => {
  api = new InMemoryApi({ role: 'owner' });
  const approvers = [];
  api.refuse('POST /slips/{id}/settle', 409, 'discount_cap_exceeded');
  api.handle('GET /approvers', () => buildPage(approvers));
  api.handle('PUT /members/me/pin', () => approvers.push(api.member));
  await openFromQueue(buildSlip());
  await tapButton('Exact cash');

  await tapButton('Set my PIN');
  await fillField('New PIN', '4321');
  await fillField('Current password', 'correct-password');
  await tapButton('Save');

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});

describe('after a settlement fails with stock_changed', () => {
  const slip = buildSlip();

  beforeEach(async () => {
    api.refuse('POST /slips/{id}/settle', 409, 'stock_changed', { lineIds: [slip.lines[0].id] });
    await openFromQueue(slip);
    await tapButton('Exact cash');
  });

  test('the slip offers no payment', () => {
    expect(screen.queryByRole('button', { name: 'Exact cash' })).toBeNull();
  });

  test('an edit of the slip offers the payment again', async () => {
    api.slips.set(slip.id, { ...slip, revision: 2 });
    act(() => api.sockets.publishChange('slips'));

    expect(await screen.findByRole('button', { name: 'Exact cash' })).toBeOnTheScreen();
  });
});
