import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFormatters, useMember } from '../../context/MemberContext';
import { buildNotificationText } from '../../domain/notificationText';
import {
  useMarkNotificationsRead,
  useNewestUnreadId,
  useNotifications,
  useOpenAlert,
} from '../../hooks/notifications';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useAppTheme();
  const { formatDateTime } = useFormatters();
  const isOwner = useMember().member.role === 'owner';
  const notifications = useNotifications();
  const openAlert = useOpenAlert();
  const markRead = useMarkNotificationsRead();
  const hasUnread = useNewestUnreadId() !== undefined;
  const footer = (
    <>
      <ErrorBanner error={markRead.error} />
      <Button
        variant="secondary"
        icon="checkmark-done-outline"
        label={t('notifications.markAllRead')}
        isLoading={markRead.isPending}
        onPress={() => markRead.mutate(null)}
      />
    </>
  );
  return (
    <Screen
      title={t('notifications.title')}
      subtitle={t('notifications.subtitle')}
      query={notifications}
      footer={hasUnread && footer}
    >
      <PagedList
        query={notifications}
        renderItem={notification => (
          <ListRow
            icon="alert-circle-outline"
            tone={notification.readAt ? 'neutral' : 'warning'}
            title={notification.itemName}
            subtitle={`${buildNotificationText(notification, language).body}\n${formatDateTime(notification.at)}`}
            badge={!notification.readAt && { label: t('notifications.new') }}
            trailing={null}
            onPress={() => openAlert(notification)}
          />
        )}
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.empty'),
          message: t(isOwner ? 'notifications.ownerEmptyHint' : 'notifications.emptyHint'),
        }}
      />
    </Screen>
  );
}
