import { v4 as generateUuid } from 'uuid';

import { getItemName } from '../../src/domain/items';
import type { CatalogueItem, DeviceToken, NotificationRead } from '../../src/services/generated';
import type { PushGateway } from '../../src/services/pushGateway';
import type { InMemoryApi } from './InMemoryApi';
import { buildBranch, buildPage } from './records';

/** Adds the notification routes, and returns the function that raises a low-stock alert. */
export function registerNotificationRoutes(
  api: InMemoryApi,
  push: PushGateway,
): (item: CatalogueItem) => Promise<void> {
  const notifications: NotificationRead[] = [];
  const uncollected: NotificationRead[] = [];
  api.handle('PUT /devices', ({ body }) => push.registerDevice((body as DeviceToken).token));
  api.handle('GET /notifications', ({ query }) =>
    buildPage(notifications.filter(({ readAt }) => !query.unreadOnly || !readAt)),
  );
  api.handle('POST /notifications/collect', () => buildPage(uncollected.splice(0)));
  api.handle('POST /notifications/read', () => {
    for (const notification of notifications) notification.readAt = notification.at;
  });

  return async item => {
    const { variantId, unit, qty } = item;
    const { id: branchId, name: branchName } = buildBranch();
    const itemName = getItemName(item);
    const text = { title: `Low stock: ${itemName}`, body: `${qty} left` };
    const notification = {
      ...text,
      id: generateUuid(),
      branchId,
      branchName,
      variantId,
      itemName,
      unit,
      qty,
      at: new Date().toISOString(),
      readAt: null,
    };
    notifications.unshift(notification);
    uncollected.push(notification);
    await push.send([api.member.id], text.title, text.body);
    api.sockets.publishChange('notifications');
  };
}
