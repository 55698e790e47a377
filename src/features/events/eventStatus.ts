import type { EventDetail, EventSummary } from '@/api';

export type EventStatus = EventSummary['status'];

/** Every status but `cancelled`, in order. */
export const PROGRESS_STATUSES: EventStatus[] = ['draft', 'quoted', 'contracted', 'confirmed', 'completed'];

export function isOpenStatus(status: EventStatus): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

/** Returns the kind of the proposal or contract whose send is the next step. */
export function getUnsentQuoteKind({ nextStep }: EventDetail): 'proposal' | 'contract' | undefined {
  if (nextStep === 'send_proposal') {
    return 'proposal';
  }
  return nextStep === 'send_contract' ? 'contract' : undefined;
}
