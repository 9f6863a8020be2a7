import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';

import { i18n } from '../locales/i18n';
import type { LocalNotification, Notifier } from '../services/devices/notifications';
import { BRAND_PRESETS } from '../theme';

type TapData = LocalNotification['data'];

async function requestPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function displayNotification(notification: LocalNotification): Promise<void> {
  // For a channel that exists, this only updates the name to the current language.
  const channelId = await notifee.createChannel({
    id: 'alerts',
    name: i18n.t('device.alertChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    ...notification,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: BRAND_PRESETS.indigo.light.brand,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

export function createNotifier(): Notifier {
  const listeners = new Set<(data: TapData) => void>();
  // The tap that launches the app arrives both as an event and as the initial notification.
  const tappedIds = new Set<string | undefined>();
  let undeliveredTap: TapData | null = null;

  function deliverTap({ id, data = {} }: Notification): void {
    if (tappedIds.has(id)) return;
    tappedIds.add(id);
    const tap = data as TapData;
    if (listeners.size === 0) undeliveredTap = tap;
    listeners.forEach(listener => listener(tap));
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) deliverTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    requestPermission,
    display(notification) {
      tappedIds.delete(notification.id);
      return displayNotification(notification);
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (undeliveredTap) listener(undeliveredTap);
      undeliveredTap = null;
      void notifee.getInitialNotification().then(initial => {
        if (initial) deliverTap(initial.notification);
      });
      return () => listeners.delete(listener);
    },
  };
}
