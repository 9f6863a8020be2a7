import type { Persistor } from 'redux-persist';
import { v4 as generateUuid } from 'uuid';

import { buildNotificationText } from '../domain/notificationText';
import type { AppDependencies } from '../services/dependencies';
import type { KeyValueStorage } from '../services/devices/storage';
import type { Language, NotificationRead } from '../services/generated';
import { pushClient } from '../services/pushGateway';
import { getRuntime } from './runtime';

const DEVICE_TOKEN_KEY = 'deviceToken';

/** Shows the signed-in member's new alerts as system notifications. */
export async function displayNewNotifications(
  { storage, notifier }: Pick<AppDependencies, 'storage' | 'notifier'>,
  language: Language,
): Promise<void> {
  // What an unreachable server holds is collected by the next poll.
  const notifications = await collectNewNotifications(storage).catch(() => []);
  for (const notification of notifications) {
    const { id, variantId, branchId } = notification;
    const text = buildNotificationText(notification, language);
    await notifier.display({ id, ...text, data: { id, variantId, branchId } });
  }
}

/** The background task. It also runs when no screen is mounted. */
export async function pollNotificationsInBackground(dependencies: AppDependencies): Promise<void> {
  const { store, persistor } = getRuntime(dependencies);
  await waitUntilRehydrated(persistor);
  const { session, preferences } = store.getState();
  if (session.memberId) await displayNewNotifications(dependencies, preferences.language);
}

async function collectNewNotifications(storage: KeyValueStorage): Promise<NotificationRead[]> {
  const token = (await storage.getItem(DEVICE_TOKEN_KEY)) ?? generateUuid();
  await storage.setItem(DEVICE_TOKEN_KEY, token);
  await pushClient.registerDevice(token);
  return pushClient.collectNotifications(token);
}

function waitUntilRehydrated(persistor: Persistor): Promise<void> {
  return new Promise(resolve => {
    const resolveIfRehydrated = (): void => {
      if (persistor.getState().bootstrapped) resolve();
    };
    persistor.subscribe(resolveIfRehydrated);
    resolveIfRehydrated();
  });
}
