import type { BookingSummary } from '@/api';
import { StatusBadge } from '@/components';

/** A draft event reads "Approved", because the draft is the caterer's and the booker has received nothing yet. */
export function BookingStatusBadge({ booking: { event, requestStatus } }: { booking: BookingSummary }) {
  return (
    <StatusBadge status={event && event.status !== 'draft' ? `event.${event.status}` : `request.${requestStatus}`} />
  );
}
