import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { extendRefetch, useGetEventQuery, usePagedQuery } from '@/api';
import { Button, ListCard, Notice, QueryView, RefreshErrorNotice, SectionHeader } from '@/components';

import { ActivityRow } from './ActivityRow';
import { EventFields } from './EventFields';
import { NextStepCard } from './NextStepCard';
import { OverviewSkeleton } from './OverviewSkeleton';
import { StatusStepper } from './StatusStepper';

export function OverviewTab({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const eventQuery = useGetEventQuery({ id: eventId });
  const activitiesQuery = usePagedQuery('listEventActivities', { eventId });
  const { currentData: activities = [], fetchNextPage } = activitiesQuery;
  return (
    <QueryView query={extendRefetch(eventQuery, activitiesQuery.refetch)} skeleton={<OverviewSkeleton />}>
      {(event) => (
        <>
          {event.status === 'cancelled' ? (
            <Notice tone="danger" icon={Ban} message={t('events.cancel.notice', { reason: event.cancelReason })} />
          ) : (
            <StatusStepper status={event.status} />
          )}
          {event.nextStep && <NextStepCard event={event} step={event.nextStep} />}
          <EventFields event={event} />
          {!eventQuery.error && <RefreshErrorNotice error={activitiesQuery.error} onRetry={activitiesQuery.refetch} />}
          {activities.length > 0 && (
            <>
              <SectionHeader title={t('events.activity.title')} />
              <ListCard>
                {activities.map((activity) => (
                  <ActivityRow key={activity.id} activity={activity} />
                ))}
              </ListCard>
            </>
          )}
          {fetchNextPage && <Button variant="plain" label={t('events.activity.showEarlier')} onPress={fetchNextPage} />}
        </>
      )}
    </QueryView>
  );
}
