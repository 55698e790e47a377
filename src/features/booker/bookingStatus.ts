import type { BookingSummary } from '@/api';

/** Whether the event still needs the client's signature or deposit. */
export function isAwaitingClient({ event }: BookingSummary): boolean {
  return event?.status === 'quoted' || event?.status === 'contracted';
}
