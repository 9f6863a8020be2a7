import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAppTheme } from '../context/AppThemeContext';
import { useDependencies } from '../context/DependenciesContext';
import { useMember } from '../context/MemberContext';
import { markNotificationsRead, type NotificationRead } from '../services/generated';
import { listNotificationsInfiniteOptions, listNotificationsOptions } from '../services/queries';
import { displayNewNotifications } from '../sync/notificationPoll';
import { type PagedQuery, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useAppNavigation } from './useAppNavigation';

type AlertTarget = Pick<NotificationRead, 'id' | 'variantId' | 'branchId'>;

export function useNotifications(): PagedQuery<NotificationRead> {
  return usePagedQuery(listNotificationsInfiniteOptions());
}

export function useNewestUnreadId(): string | undefined {
  return useQuery({
    ...listNotificationsOptions({ query: { unreadOnly: true, limit: 1 } }),
    enabled: useMember().hasPermission('manage_stock'),
  }).data?.items[0]?.id;
}

/** Marks one notification as read or, given null, all of them. */
export function useMarkNotificationsRead(): ApiMutation<string | null, void> {
  return useApiMutation(notificationId => markNotificationsRead({ body: { notificationId } }));
}

/** Returns the function that marks an alert as read and opens its item. */
export function useOpenAlert(): (alert: AlertTarget) => void {
  const navigation = useAppNavigation();
  const markRead = useMarkNotificationsRead();
  return ({ id, variantId, branchId }) => {
    markRead.mutate(id);
    navigation.navigate('StockItem', { variantId, branchId });
  };
}

/** Displays new alerts as system notifications, and opens the item of a tapped one. */
export function useSystemNotifications(): void {
  const dependencies = useDependencies();
  const { notifier } = dependencies;
  const { language } = useAppTheme();
  const getsAlerts = useMember().hasPermission('manage_stock');
  const newestUnreadId = useNewestUnreadId();
  const openAlert = useEffectEvent(useOpenAlert());

  useEffect(() => {
    if (getsAlerts) void notifier.requestPermission();
  }, [notifier, getsAlerts]);

  useEffect(() => {
    if (newestUnreadId) void displayNewNotifications(dependencies, language);
  }, [dependencies, language, newestUnreadId]);

  useEffect(
    () =>
      notifier.subscribeToTaps(({ id, variantId, branchId }) => {
        if (id && variantId && branchId) openAlert({ id, variantId, branchId });
      }),
    [notifier],
  );
}
