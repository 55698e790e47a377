import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type EventReference, useAllPagesQuery } from '@/api';
import { Button, type ListSection, QuerySectionList, Screen, SectionHeader, Touchable } from '@/components';
import { useOwnShifts } from '@/features/staffing';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { spacing } from '@/theme';

import { DietarySummary } from '../components/DietarySummary';
import { PrepTaskRow } from '../components/PrepTaskRow';
import { Timeline } from '../components/Timeline';
import { TodayHeader } from '../components/TodayHeader';
import { usePrepPlan } from '../hooks/usePrepPlan';
import { useDoneTasks } from '../hooks/useTicks';

function EventLink({ event, children }: { event: EventReference; children: ReactNode }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      accessibilityHint={event.title}
      onPress={() => navigation.navigate('CrewEvent', { eventId: event.id })}
      style={{ gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md }}
    >
      {children}
    </Touchable>
  );
}

function sortDistinctEvents(events: EventReference[]): EventReference[] {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  return [...eventsById.values()].sort((first, second) => Date.parse(first.serviceAt) - Date.parse(second.serviceAt));
}

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, toLocalDate } = useLocale();
  const { query: tasksQuery, now, today, getDayPlan, isPastDue } = usePrepPlan();
  const briefingsQuery = useAllPagesQuery('listEventBriefings', {});
  const shiftsQuery = useOwnShifts();
  const briefings = briefingsQuery.currentData ?? [];
  const { isLoaded: areTasksLoaded, tasks, dueTasks } = getDayPlan(today);
  const doneTasks = useDoneTasks(tasks);
  const openTasks = tasks.filter((task) => !doneTasks.includes(task));
  const nextTask = openTasks.find((task) => dueTasks.includes(task));
  const isServedToday = (event: EventReference) => toLocalDate(event.serviceAt) === today;
  const events = sortDistinctEvents([
    ...tasks.map((task) => task.event),
    ...briefings.map((briefing) => briefing.event).filter(isServedToday),
  ]);
  const findBriefing = ({ id }: EventReference) => briefings.find(({ event }) => event.id === id);
  // Pages arrive by service time.
  const areBriefingsLoaded =
    briefingsQuery.isComplete ||
    (events.every(findBriefing) && briefings.some(({ event }) => toLocalDate(event.serviceAt) > today));

  function buildEventSections(event: EventReference): ListSection[] {
    const briefing = findBriefing(event);
    const serviceDay = !isServedToday(event) && formatDate(event.serviceAt, 'weekday');
    const prepSection: ListSection = {
      id: `prep/${event.id}`,
      heading: <SectionHeader title={t('kitchen.prep')} detail={joinDetails(event.title, serviceDay)} />,
      rows: [...openTasks, ...doneTasks]
        .filter((task) => task.event.id === event.id)
        .map((task) => (
          <PrepTaskRow
            key={task.id}
            task={task}
            date={today}
            groupedBy="event"
            isPastDue={isPastDue(task)}
            isNext={task === nextTask}
          />
        )),
    };
    if (!briefing || (serviceDay && briefing.noteCount === 0)) {
      return [prepSection];
    }
    const eventRow = (
      <EventLink key="event" event={event}>
        {isServedToday(event) && <Timeline briefing={briefing} />}
        <DietarySummary briefing={briefing} />
      </EventLink>
    );
    if (serviceDay) {
      return [{ ...prepSection, rows: [...prepSection.rows, eventRow] }];
    }
    const guestCount = t('common.guestCount', { count: briefing.headcount });
    const detail = joinDetails(prepSection.rows.length === 0 && event.title, guestCount, event.venue);
    const heading = <SectionHeader title={t('kitchen.runSheet')} detail={detail} />;
    return [prepSection, { id: `runSheet/${event.id}`, heading, rows: [eventRow] }];
  }

  return (
    <Screen header={<TodayHeader now={now} dueTasks={dueTasks} shifts={shiftsQuery.currentData ?? []} />}>
      <QuerySectionList
        query={{
          // Tasks are never shown without the dietary alerts that go with them.
          currentData: areTasksLoaded && areBriefingsLoaded ? events : undefined,
          error: tasksQuery.error ?? briefingsQuery.error,
          isFetching: tasksQuery.isFetching || briefingsQuery.isFetching,
          refetch: () => Promise.all([tasksQuery, briefingsQuery, shiftsQuery].map((query) => query.refetch())),
        }}
        buildSections={() => events.flatMap(buildEventSections)}
        emptyState={{ icon: ChefHat, title: t('kitchen.emptyTitle'), message: t('kitchen.todayEmptyMessage') }}
        footer={
          Boolean(tasksQuery.currentData?.length) && (
            <Button
              variant="secondary"
              icon={CalendarDays}
              label={t('kitchen.seeWeek')}
              onPress={() => navigation.navigate('PrepPlan')}
            />
          )
        }
      />
    </Screen>
  );
}
