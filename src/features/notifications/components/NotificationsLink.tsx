import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, ListRow } from '@/components';
import { useAppNavigation } from '@/navigation';

import { useUnreadCount } from '../hooks/useUnreadCount';

export function NotificationsLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();
  return (
    <ListRow
      title={t('notifications.title')}
      leading={<IconTile icon={Bell} />}
      trailing={
        unreadCount > 0 && <Badge tone="accent" label={t('notifications.unreadCount', { count: unreadCount })} />
      }
      hasChevron
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
