import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { PrepTask } from '@/api';
import { Badge, StatusBadge } from '@/components';
import { UnconfirmedBadge } from '@/features/staffing';

import type { Tick } from '../hooks/useTicks';

/** Put it in a wrapping `Row`. */
export function TaskBadges({ task, tick, isPastDue }: { task: PrepTask; tick: Tick; isPastDue: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      {tick.isPending && <StatusBadge status="flag.pendingSync" />}
      {isPastDue && !tick.isDone && <Badge tone="danger" icon={ClockAlert} label={t('kitchen.overdue')} />}
      {tick.missingPortions > 0 && (
        <Badge tone="warning" icon={Plus} label={t('kitchen.moreNeeded', { portions: tick.missingPortions })} />
      )}
      {task.overnight && <StatusBadge status="flag.overnight" />}
      <UnconfirmedBadge event={task.event} />
    </>
  );
}
