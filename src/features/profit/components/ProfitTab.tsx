import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { type EventProfit, useGetEventProfitQuery } from '@/api';
import { Card, Notice, QueryView } from '@/components';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import { getResultPart } from '../chartLayout';
import { AddSupplyCostButton } from './AddSupplyCostButton';
import { EventProfitBreakdown } from './EventProfitBreakdown';
import { IncompleteCostNotice } from './IncompleteCostNotice';
import { ProfitHeadline } from './ProfitHeadline';
import { ProfitSkeleton } from './ProfitSkeleton';
import { WaterfallChart } from './WaterfallChart';

function ResultCard({ eventProfit: { status, actual, projected, undecidedCount } }: { eventProfit: EventProfit }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const { taxLabel } = useAccount().business;
  const resultKind = status === 'completed' ? 'final' : 'expected';
  return (
    <Card>
      <ProfitHeadline
        label={t(`profit.result.${resultKind}.${getResultPart(actual.profit)}`, { taxLabel })}
        amountText={formatMoney(actual.profit)}
        marginPercent={actual.marginPercent}
      />
      {undecidedCount > 0 && (
        <Notice
          tone="info"
          icon={Users}
          message={t('profit.projected', { count: undecidedCount, amount: formatMoney(projected.profit) })}
        />
      )}
      <IncompleteCostNotice dishNames={actual.incompleteDishNames} />
      <WaterfallChart amounts={actual} />
    </Card>
  );
}

export function ProfitTab({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  return (
    <QueryView query={useGetEventProfitQuery({ id: eventId })} skeleton={<ProfitSkeleton />}>
      {(eventProfit) => (
        <>
          {eventProfit.status === 'cancelled' && <Notice tone="danger" icon={Ban} message={t('profit.cancelled')} />}
          <ResultCard eventProfit={eventProfit} />
          {eventProfit.status === 'completed' && <Notice tone="neutral" icon={Lock} message={t('profit.frozen')} />}
          <EventProfitBreakdown eventId={eventId} eventProfit={eventProfit} />
          <AddSupplyCostButton eventId={eventId} />
        </>
      )}
    </QueryView>
  );
}
