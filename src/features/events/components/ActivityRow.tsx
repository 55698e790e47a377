import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { EventActivity } from '@/api';
import { IconTile, ListRow, statusAppearances } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import type { EventStatus } from '../eventStatus';

const CHANGE_ICONS = { headcount: Users, price_per_head: Tag, service_at: Clock };

export function ActivityRow({
  activity: { kind, oldValue, newValue, userName, createdAt },
}: {
  activity: EventActivity;
}) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatNumber } = useLocale();
  const subtitle = joinDetails(userName ?? t('events.activity.client'), formatDateTime(createdAt, 'medium'));
  if (kind === 'status') {
    const status = newValue as EventStatus;
    const tile = <IconTile {...statusAppearances[`event.${status}`]} />;
    return <ListRow title={t(`events.activity.status.${status}`)} subtitle={subtitle} leading={tile} />;
  }
  const formatValue = { headcount: formatNumber, price_per_head: formatMoney, service_at: formatDateTime }[kind];
  return (
    <ListRow
      title={t(`events.activity.change.${kind}`, { from: formatValue(oldValue), to: formatValue(newValue) })}
      subtitle={subtitle}
      leading={<IconTile icon={CHANGE_ICONS[kind]} tone="neutral" />}
    />
  );
}
