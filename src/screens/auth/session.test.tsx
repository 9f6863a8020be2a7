import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import {
  fillField,
  renderApp,
  restartApp,
  startApp,
  tapButton,
} from '../../../dev/testing/renderApp';

test('a wrong password is explained and the e-mail is kept', async () => {
  const api = new InMemoryApi();
  api.refuse('POST /auth/login', 401, 'invalid_credentials');
  await startApp({ api });

  await fillField('E-mail', 'noor@example.com');
  await fillField('Password', 'wrong');
  await tapButton('Sign in');

  expect(await screen.findByText('The e-mail or password is wrong.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('noor@example.com')).toBeOnTheScreen();
});

test('a password reset sends a code typed in Urdu digits as Latin digits', async () => {
  const { api } = await startApp();
  api.handle('POST /auth/forgot-password', () => null);
  await fillField('E-mail', 'Noor@example.com');
  await tapButton('Forgot password?');
  await tapButton('Send code');
  await fillField('8-digit code', '۱۲۳۴ ۵۶۷۸');
  await fillField('New password', 'another-password');

  await tapButton('Save and sign in');

  expect(api.listRequests('POST /auth/reset-password').map(({ body }) => body)).toEqual([
    { email: 'noor@example.com', code: '12345678', newPassword: 'another-password' },
  ]);
});

test('a refused refresh returns to sign-in', async () => {
  const { api } = await renderApp();
  api.expireAccessToken();
  api.refuse('POST /auth/refresh', 401, 'not_authenticated');

  await tapButton('Slips');

  expect(await screen.findByText('You were signed out. Sign in again.')).toBeOnTheScreen();
});

test('a start without a network stays signed in', async () => {
  const app = await renderApp();
  app.api.isReachable = false;

  await restartApp(app);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('Noor Fabrics')).toBeOnTheScreen();
});

test('a 403 shows Not allowed', async () => {
  const { api } = await renderApp();
  api.refuse('GET /products', 403, 'not_allowed');

  await tapButton('Catalogue');

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

test('a list that is not allowed offers no main action', async () => {
  const { api } = await renderApp();
  api.refuse('GET /products', 403, 'not_allowed');

  await tapButton('Catalogue');

  await screen.findByText('Not allowed');
  expect(screen.queryByText('Add product')).toBeNull();
});

test('the language sheet tells a screen reader which language is selected', async () => {
  await startApp();

  await tapButton('English');

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('English');
});
