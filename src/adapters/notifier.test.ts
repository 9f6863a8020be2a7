import notifee, { EventType } from '@notifee/react-native';

import { createNotifier } from './notifier';

jest.mock('@notifee/react-native', () => ({
  EventType: { DISMISSED: 0, PRESS: 1 },
  getInitialNotification: jest.fn(async () => null),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const notification = { id: 'alert-1', data: { variantId: 'variant-1' } };
const emitEvent = (register, type) => register.mock.lastCall[0]({ type, detail: { notification } });

test('the tap that launched the app is delivered once', async () => {
  const notifier = createNotifier();
  const listener = jest.fn();
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  notifier.subscribeToTaps(listener);
  await new Promise(resolve => setTimeout(resolve));

  expect(listener.mock.calls).toEqual([[notification.data]]);
});

test.each([
  ['PRESS', 1],
  ['DISMISSED', 0],
])('a %s event in the foreground reports %d taps', (eventName, expectedCount) => {
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);

  emitEvent(notifee.onForegroundEvent, EventType[eventName]);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
