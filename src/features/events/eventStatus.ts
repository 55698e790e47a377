import type { EventSummary } from '@/api';

export type EventStatus = EventSummary['status'];

/** Every status but `cancelled`, in order. */
export const PROGRESS_STATUSES: EventStatus[] = ['draft', 'quoted', 'contracted', 'confirmed', 'completed'];

export function isOpenStatus(status: EventStatus): boolean {
  return status !== 'completed' && status !== 'cancelled';
}
