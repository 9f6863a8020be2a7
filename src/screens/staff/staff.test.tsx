import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { BRANCH_ID, buildPage } from '../../../dev/api/records';
import { fillField, renderApp, tapButton } from '../../../dev/testing/renderApp';

const INVITE = {
  id: 'invite-1',
  email: 'bilal@example.com',
  role: 'salesperson',
  branchIds: [BRANCH_ID],
  expiresAt: '2026-03-26T09:00:00Z',
};

async function openSetting(title) {
  const api = new InMemoryApi();
  api.handle('GET /invites', () => buildPage([INVITE]));
  const app = await renderApp(api);
  await tapButton('Settings');
  await tapButton(title);
  return app;
}

test('an invite code can be shared from the phone', async () => {
  const { api, devices } = await openSetting('Staff');
  api.handle('POST /auth/invite', () => ({ ...INVITE, inviteCode: 'K7QM-2XPD-9WRT' }));
  await tapButton(INVITE.email);
  await tapButton('Send a new code');

  await tapButton('Share code');

  const expectedItem = { kind: 'text', message: expect.stringContaining('K7QM-2XPD-9WRT') };
  expect(devices.sharing.items).toEqual([expectedItem]);
});

test("the last owner's row opens their account, not a choice of roles", async () => {
  const { api } = await openSetting('Staff');

  await tapButton(api.member.displayName);

  expect(await screen.findByText('Change password')).toBeOnTheScreen();
});

test('a wrong password is explained and the new PIN is kept', async () => {
  const { api } = await openSetting('Account');
  api.refuse('PUT /members/me/pin', 403, 'wrong_password', { field: 'password' });
  await tapButton('Manager PIN');
  await fillField('New PIN', '4321');
  await fillField('Current password', 'wrong');

  await tapButton('Save');

  expect(await screen.findByText('That password is wrong.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('4321')).toBeOnTheScreen();
});
