import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PrepTask, Shift } from '@/api';
import { Column, Header, Row, Text } from '@/components';
import { useFormatShiftTimes } from '@/features/staffing';
import { joinDetails, useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';
import { radius, spacing, useTheme } from '@/theme';

import { useDoneTasks } from '../hooks/useTicks';

const MAX_SEGMENT_COUNT = 10;

function getDayPeriod(localTime: string): 'morning' | 'afternoon' | 'evening' {
  if (localTime < '12:00') {
    return 'morning';
  }
  return localTime < '18:00' ? 'afternoon' : 'evening';
}

function TaskProgress({ tasks }: { tasks: PrepTask[] }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const doneCount = useDoneTasks(tasks).length;
  const segmentCount = Math.min(tasks.length, MAX_SEGMENT_COUNT);
  const filledCount = Math.floor((doneCount * segmentCount) / tasks.length);
  const emptySegment = { backgroundColor: color.textOnHeader, opacity: 0.35 };
  return (
    <Column gap="xs" style={[styles.progress, { backgroundColor: color.headerControl }]}>
      <Text variant="label" color="textOnHeader">
        {t('kitchen.tasksDone', { done: doneCount, count: tasks.length })}
      </Text>
      <Row gap="xs" aria-hidden>
        {Array.from({ length: segmentCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < filledCount ? { backgroundColor: color.accent } : emptySegment]}
          />
        ))}
      </Row>
    </Column>
  );
}

/** Shows the current or next shift of today, or else the last one worked today, or else the next one. */
function ShiftSummary({ now, shifts }: { now: string; shifts: Shift[] }) {
  const { t } = useTranslation();
  const { formatDate, toLocalDate } = useLocale();
  const formatShiftTimes = useFormatShiftTimes();
  const today = toLocalDate(now);
  const todaysShifts = shifts.filter(({ start, end }) => toLocalDate(start) <= today && today <= toLocalDate(end));
  const nextShift = shifts.find(({ end }) => Date.parse(end) > Date.parse(now));
  const shift = nextShift && todaysShifts.includes(nextShift) ? nextShift : (todaysShifts.at(-1) ?? nextShift);
  return (
    shift && (
      <Column gap="xxs">
        <Text variant="caption" color="textOnHeader">
          {todaysShifts.includes(shift)
            ? joinDetails(t('kitchen.yourShift'), shift.duty)
            : joinDetails(t('kitchen.nextShift'), formatDate(shift.start))}
        </Text>
        <Text variant="heading2" color="textOnHeader" isNumeric>
          {formatShiftTimes(shift)}
        </Text>
      </Column>
    )
  );
}

export function TodayHeader({ now, dueTasks, shifts }: { now: string; dueTasks: PrepTask[]; shifts: Shift[] }) {
  const { t } = useTranslation();
  const { formatDate, toLocalTime } = useLocale();
  const [name] = useAccount().name.split(' ');
  return (
    <Header
      title={t(`kitchen.greeting.${getDayPeriod(toLocalTime(now))}`, { name })}
      subtitle={formatDate(now, 'long')}
    >
      <Row justify="space-between" wrap>
        <ShiftSummary now={now} shifts={shifts} />
        {dueTasks.length > 0 && <TaskProgress tasks={dueTasks} />}
      </Row>
    </Header>
  );
}

const styles = StyleSheet.create({
  progress: { minWidth: '40%', padding: spacing.md, paddingTop: spacing.sm, borderRadius: radius.control },
  segment: { flex: 1, height: spacing.xs, borderRadius: radius.pill },
});
