import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import {
  type Notification,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  usePagedQuery,
} from '@/api';
import { Header, HeaderButton, QueryList, Screen } from '@/components';
import { useAccount } from '@/state/hooks';

import { NotificationRow } from '../components/NotificationRow';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { openNotificationTarget } from '../targets';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { role } = useAccount();
  const unreadCount = useUnreadCount();
  const [markRead] = useMarkNotificationReadMutation();
  const [markAllRead] = useMarkAllNotificationsReadMutation();

  function openNotification(notification: Notification): void {
    if (notification.readAt === null) {
      markRead({ id: notification.id });
    }
    openNotificationTarget(notification, role);
  }

  return (
    <Screen
      header={
        <Header
          title={t('notifications.title')}
          subtitle={unreadCount > 0 ? t('notifications.unreadCount', { count: unreadCount }) : undefined}
          actions={
            unreadCount > 0 && (
              <HeaderButton
                variant="header"
                icon={CheckCheck}
                label={t('notifications.markAllRead')}
                onPress={() => markAllRead().unwrap()}
              />
            )
          }
        />
      }
    >
      <QueryList
        query={usePagedQuery('listNotifications', {})}
        variant="rows"
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        )}
        emptyState={{ icon: Bell, title: t('notifications.emptyTitle'), message: t('notifications.emptyMessage') }}
      />
    </Screen>
  );
}
