import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';

import { type EventPricing, useGetEventPricingQuery, useGetEventQuery } from '@/api';
import { Amount, Card, Divider, IconTile, ListCard, ListRow, QueryView, SummaryRow } from '@/components';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import { ChargeSection } from './ChargeSection';
import { DishSections } from './DishSections';

function TotalsCard({ pricing }: { pricing: EventPricing }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useLocale();
  const { taxLabel } = useAccount().business;
  return (
    <Card gap="sm">
      <SummaryRow label={t('events.charges.net', { taxLabel })} value={formatMoney(pricing.net)} />
      {pricing.taxes.map(({ taxRate, tax }) => (
        <SummaryRow
          key={taxRate}
          label={t('events.charges.tax', { taxLabel, rate: formatPercent(taxRate) })}
          value={formatMoney(tax)}
        />
      ))}
      <Divider />
      <SummaryRow label={t('common.total')} value={formatMoney(pricing.gross)} isTotal />
    </Card>
  );
}

function useMenuQuery(id: string) {
  const eventQuery = useGetEventQuery({ id });
  const pricingQuery = useGetEventPricingQuery({ id });
  const [event, pricing] = [eventQuery.currentData, pricingQuery.currentData];
  return {
    currentData: event && pricing && { event, pricing },
    error: eventQuery.error ?? pricingQuery.error,
    isFetching: eventQuery.isFetching || pricingQuery.isFetching,
    refetch: () => Promise.all([eventQuery.refetch(), pricingQuery.refetch()]),
  };
}

export function MenuTab({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  return (
    <QueryView query={useMenuQuery(eventId)} skeleton="rows">
      {({ event, pricing }) => (
        <>
          <ListCard>
            <ListRow
              title={event.packageName}
              subtitle={t('profit.guestsAtPrice', { count: event.headcount, price: formatMoney(event.pricePerHead) })}
              leading={<IconTile icon={Utensils} />}
              trailing={<Amount amount={formatMoney(pricing.packageNet)} />}
            />
          </ListCard>
          <DishSections event={event} />
          <ChargeSection event={event} pricing={pricing} />
          <TotalsCard pricing={pricing} />
        </>
      )}
    </QueryView>
  );
}
