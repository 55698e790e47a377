import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PrepTask } from '@/api';
import {
  type EmptyStateProps,
  type ListSection,
  QuerySectionList,
  Row,
  Screen,
  type Station,
  STATIONS,
  StationTile,
  Text,
} from '@/components';
import { addDays, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { useAccount } from '@/state/hooks';
import { spacing } from '@/theme';

import { DayStrip } from '../components/DayStrip';
import { KitchenHeader } from '../components/KitchenHeader';
import { PrepTaskRow } from '../components/PrepTaskRow';
import { usePrepPlan } from '../hooks/usePrepPlan';
import { useDoneTasks } from '../hooks/useTicks';

const PLAN_DAY_COUNT = 7;

type StationHeadingProps = { station: Station; dueTasks: PrepTask[]; isToday: boolean };

function StationHeading({ station, dueTasks, isToday }: StationHeadingProps) {
  const { t } = useTranslation();
  const progress = t('common.doneOfTotal', { count: useDoneTasks(dueTasks).length, total: dueTasks.length });
  const advanceNotice = isToday ? t('kitchen.startsTomorrow') : t('kitchen.startsNextDay');
  return (
    <Row style={{ paddingVertical: spacing.sm }}>
      <StationTile station={station} size={spacing.xxxl} />
      <Row gap="xs" justify="space-between" wrap fill>
        <Text variant="heading3" role="heading">
          {t(`stations.${station}`)}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {dueTasks.length > 0 ? progress : advanceNotice}
        </Text>
      </Row>
    </Row>
  );
}

export function KitchenScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useAccount();
  const { formatDate, formatRelativeDay } = useLocale();
  const { query, today, getDayPlan, isPastDue } = usePrepPlan();
  const [selectedDate, setSelectedDate] = useState(today);
  const date = selectedDate < today ? today : selectedDate;
  const { isLoaded, tasks, dueTasks } = getDayPlan(date);
  const days = Array.from({ length: PLAN_DAY_COUNT }, (_, index) => {
    const plan = getDayPlan(addDays(today, index));
    const dueCount = plan.dueTasks.length;
    const hasAdvanceNotice = plan.tasks.length > dueCount;
    return { date: addDays(today, index), isLoaded: plan.isLoaded, dueCount, hasAdvanceNotice };
  });

  function buildStationSection(station: Station): ListSection {
    const isAtStation = (task: PrepTask) => task.station === station;
    const heading = (
      <StationHeading
        key="heading"
        station={station}
        dueTasks={dueTasks.filter(isAtStation)}
        isToday={date === today}
      />
    );
    const rows = tasks
      .filter(isAtStation)
      .map((task) => (
        <PrepTaskRow key={task.id} task={task} date={date} groupedBy="station" isPastDue={isPastDue(task)} />
      ));
    return { id: station, rows: [heading, ...rows] };
  }

  function getEmptyAction(): EmptyStateProps['action'] {
    const nextDay = days.find((day) => day.date > date && day.dueCount > 0);
    if (nextDay) {
      const label = t('kitchen.goToDay', { date: formatDate(nextDay.date) });
      return { label, variant: 'secondary', onPress: () => setSelectedDate(nextDay.date) };
    }
    const openRequests = () => navigation.navigate('Tabs', { screen: 'Requests' });
    return role === 'crew' || !query.isComplete
      ? undefined
      : { label: t('kitchen.reviewRequests'), onPress: openRequests };
  }

  return (
    <Screen
      header={
        <KitchenHeader
          dayLabel={formatRelativeDay(date)}
          dueTasks={dueTasks}
          hasPlan={Boolean(query.currentData?.length)}
        >
          <DayStrip days={days} selectedDate={date} onSelect={setSelectedDate} />
        </KitchenHeader>
      }
    >
      <QuerySectionList
        key={date}
        query={{ ...query, currentData: isLoaded ? tasks : undefined, fetchNextPage: undefined }}
        buildSections={() =>
          STATIONS.filter((station) => tasks.some((task) => task.station === station)).map(buildStationSection)
        }
        emptyState={{
          icon: ChefHat,
          title: t('kitchen.emptyTitle'),
          message: t('kitchen.emptyMessage'),
          action: getEmptyAction(),
        }}
      />
    </Screen>
  );
}
