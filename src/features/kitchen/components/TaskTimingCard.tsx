import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PrepTask } from '@/api';
import { IconTile, ListCard, ListRow, Row, StationTile } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { useAccount } from '@/state/hooks';

import { useTick } from '../hooks/useTicks';
import { DurationSheet } from './DurationSheet';
import { TaskBadges } from './TaskBadges';

export function TaskTimingCard({ task, isPastDue }: { task: PrepTask; isPastDue: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useLocale();
  const isCrew = useAccount().role === 'crew';
  const tick = useTick(task);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          overline={t('kitchen.startsAt')}
          title={formatDateTime(task.startAt)}
          leading={<StationTile station={task.station} />}
        >
          <Row gap="xs" wrap>
            <TaskBadges task={task} tick={tick} isPastDue={isPastDue} />
          </Row>
        </ListRow>
        <ListRow
          overline={t('kitchen.duration')}
          title={t('common.minutes', { minutes: task.durationMin })}
          leading={<IconTile icon={Timer} />}
          onPress={isCrew ? undefined : () => setIsEditing(true)}
        />
        <ListRow
          overline={formatDateTime(task.event.serviceAt)}
          title={task.event.title}
          leading={<IconTile icon={CalendarDays} />}
          onPress={() => navigation.navigate(isCrew ? 'CrewEvent' : 'EventDetail', { eventId: task.event.id })}
        />
      </ListCard>
      {isEditing && <DurationSheet task={task} onClose={() => setIsEditing(false)} />}
    </>
  );
}
