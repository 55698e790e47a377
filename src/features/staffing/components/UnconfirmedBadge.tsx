import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';

import type { EventReference } from '@/api';
import { Badge } from '@/components';

const UNCONFIRMED_STATUSES: EventReference['status'][] = ['draft', 'quoted', 'contracted'];

/** Renders nothing once `event` is confirmed. */
export function UnconfirmedBadge({ event }: { event: EventReference }) {
  const { t } = useTranslation();
  return (
    UNCONFIRMED_STATUSES.includes(event.status) && <Badge icon={CircleDashed} label={t('staffing.notConfirmed')} />
  );
}
