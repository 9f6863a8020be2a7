import { act, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { API_URL } from '../../../dev/api/InMemoryRouter';
import { registerNotificationRoutes } from '../../../dev/api/notificationRoutes';
import { buildItem } from '../../../dev/api/records';
import { FakePushGateway } from '../../../dev/fakes/FakePushGateway';
import { flushEffects, renderApp, tapButton } from '../../../dev/testing/renderApp';
import { pollNotificationsInBackground } from '../../sync/notificationPoll';

const item = buildItem({ productName: 'Kurta', color: null, unit: 'piece', qty: '4.00' });
let api, devices, raiseAlert;

beforeEach(async () => {
  api = new InMemoryApi({ role: 'manager', items: [item] });
  raiseAlert = registerNotificationRoutes(api, new FakePushGateway());
  ({ devices } = await renderApp(api));
});

test('the bell lists an alert that arrives over the socket', async () => {
  await act(() => raiseAlert(item));

  await tapButton('Alerts, some new');

  expect(await screen.findByText(/4 left at Liberty Market/)).toBeOnTheScreen();
});

test('the background poll displays an alert while the app is closed', async () => {
  screen.unmount();
  await flushEffects();
  await raiseAlert(item);

  await pollNotificationsInBackground({
    ...devices,
    apiUrl: API_URL,
    httpAdapter: api.httpAdapter,
  });

  expect(devices.notifier.displayed).toMatchObject([{ title: 'Low stock: Kurta' }]);
});
