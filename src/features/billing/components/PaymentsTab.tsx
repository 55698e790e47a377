import { useGetEventBillingQuery } from '@/api';
import { getVisibleData, QueryView } from '@/components';
import { MissingSettingsNotices } from '@/features/settings';

import { BalanceCard } from './BalanceCard';
import { BillingActionBar } from './BillingActionBar';
import { InvoiceListCard } from './InvoiceListCard';
import { MilestonesCard } from './MilestonesCard';
import { PaymentList } from './PaymentList';

const UNPAID_STATUSES = ['outstanding', 'overdue'];

export function PaymentsTab({ eventId }: { eventId: string }) {
  const billingQuery = useGetEventBillingQuery({ id: eventId });
  const loadedBilling = getVisibleData(billingQuery);
  return (
    <>
      <QueryView query={billingQuery}>
        {(billing) => (
          <>
            {Number(billing.balance) > 0 && <MissingSettingsNotices />}
            <BalanceCard billing={billing} />
            <PaymentList billing={billing} />
            <InvoiceListCard invoices={billing.invoices.filter(({ status }) => UNPAID_STATUSES.includes(status))} />
            <MilestonesCard milestones={billing.milestones} />
          </>
        )}
      </QueryView>
      {loadedBilling && <BillingActionBar eventId={eventId} billing={loadedBilling} />}
    </>
  );
}
