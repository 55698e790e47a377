import { useGetEventBillingQuery, useGetEventQuery } from '@/api';
import { EventInvoices } from '@/features/billing';
import { DocsTab } from '@/features/documents';

import { getUnsentQuoteKind } from '../eventStatus';

/** The tab starts with the newest invoice or, before there is one, with the proposal or contract to send. */
export function EventDocsTab({ eventId }: { eventId: string }) {
  const event = useGetEventQuery({ id: eventId }).currentData;
  const hasInvoice = Boolean(useGetEventBillingQuery({ id: eventId }).currentData?.invoices.length);
  const featuredKind = event && !hasInvoice ? getUnsentQuoteKind(event) : undefined;
  return <DocsTab eventId={eventId} featuredKind={featuredKind} invoices={<EventInvoices eventId={eventId} />} />;
}
