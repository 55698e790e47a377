import { useGetEventBillingQuery } from '@/api';
import { getVisibleData, QueryView } from '@/components';

import { BalanceCard } from './BalanceCard';
import { BillingActionBar } from './BillingActionBar';
import { MilestonesCard } from './MilestonesCard';
import { PaymentList } from './PaymentList';

export function PaymentsTab({ eventId }: { eventId: string }) {
  const billingQuery = useGetEventBillingQuery({ id: eventId });
  const loadedBilling = getVisibleData(billingQuery);
  return (
    <>
      <QueryView query={billingQuery}>
        {(billing) => (
          <>
            <BalanceCard billing={billing} />
            <PaymentList billing={billing} />
            <MilestonesCard milestones={billing.milestones} />
          </>
        )}
      </QueryView>
      {loadedBilling && <BillingActionBar eventId={eventId} billing={loadedBilling} />}
    </>
  );
}
