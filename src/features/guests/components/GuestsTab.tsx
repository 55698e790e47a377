import { useGetGuestSummaryQuery } from '@/api';
import { QueryBoundary } from '@/components';

import { GuestList } from './GuestList';

export function GuestsTab({ eventId }: { eventId: string }) {
  const summaryQuery = useGetGuestSummaryQuery({ id: eventId });
  return (
    <QueryBoundary query={summaryQuery}>
      {(summary) => <GuestList eventId={eventId} summary={summary} refetchSummary={summaryQuery.refetch} />}
    </QueryBoundary>
  );
}
