import { type EventBilling, useGetEventBillingQuery } from '@/api';
import { getVisibleData, QueryView } from '@/components';
import { MissingSettingsNotices } from '@/features/settings';

import { BalanceCard } from './BalanceCard';
import { BillingActionBar } from './BillingActionBar';
import { BillingSkeleton } from './BillingSkeleton';
import { InvoiceListCard } from './InvoiceListCard';
import { MilestonesCard } from './MilestonesCard';
import { PaymentList } from './PaymentList';

const UNPAID_STATUSES = ['outstanding', 'overdue'];

export function PaymentsTab({ eventId }: { eventId: string }) {
  const billingQuery = useGetEventBillingQuery({ id: eventId });
  const loadedBilling = getVisibleData(billingQuery);
  return (
    <>
      <QueryView query={billingQuery} skeleton={<BillingSkeleton />}>
        {(billing) => <PaymentCards billing={billing} />}
      </QueryView>
      {loadedBilling && <BillingActionBar eventId={eventId} billing={loadedBilling} />}
    </>
  );
}

function PaymentCards({ billing }: { billing: EventBilling }) {
  const unpaidInvoices = billing.invoices.filter(({ status }) => UNPAID_STATUSES.includes(status));
  return (
    <>
      {Number(billing.balance) > 0 && <MissingSettingsNotices />}
      <BalanceCard billing={billing} />
      <PaymentList billing={billing} hasUnpaidInvoice={unpaidInvoices.length > 0} />
      <InvoiceListCard invoices={unpaidInvoices} />
      <MilestonesCard milestones={billing.milestones} />
    </>
  );
}
