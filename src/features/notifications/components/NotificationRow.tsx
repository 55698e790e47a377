import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Inbox from 'lucide-react-native/icons/inbox';
import MailX from 'lucide-react-native/icons/mail-x';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { Notification } from '@/api';
import { Badge, IconTile, ListRow, type LucideIcon, Row, Text } from '@/components';
import { useLocale } from '@/i18n';
import type { Tone } from '@/theme';

const APPEARANCE_BY_KIND: Record<Notification['kind'], { icon: LucideIcon; tone: Tone }> = {
  request_received: { icon: Inbox, tone: 'warning' },
  request_decided: { icon: Inbox, tone: 'info' },
  contract_signed: { icon: Signature, tone: 'notice' },
  payment_received: { icon: Banknote, tone: 'success' },
  send_failed: { icon: MailX, tone: 'danger' },
  order_send_failed: { icon: MailX, tone: 'danger' },
  allergy_alert: { icon: TriangleAlert, tone: 'danger' },
  event_cancelled: { icon: CalendarX, tone: 'danger' },
  shift_assigned: { icon: CalendarPlus, tone: 'success' },
  shift_changed: { icon: CalendarClock, tone: 'info' },
  shift_cancelled: { icon: CalendarX, tone: 'danger' },
  shift_overlap: { icon: CalendarClock, tone: 'warning' },
};

export function NotificationRow({ notification, onPress }: { notification: Notification; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatElapsed } = useLocale();
  const { icon, tone } = APPEARANCE_BY_KIND[notification.kind];
  const isUnread = notification.readAt === null;
  return (
    <ListRow
      title={notification.title}
      titleColor={isUnread ? 'textPrimary' : 'textSecondary'}
      subtitle={notification.body}
      leading={<IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />}
      hasChevron={false}
      onPress={onPress}
    >
      <Row gap="sm" wrap>
        {isUnread && <Badge tone="accent" label={t('notifications.new')} />}
        <Text variant="caption" color="textTertiary">
          {formatElapsed(notification.createdAt)}
        </Text>
      </Row>
    </ListRow>
  );
}
