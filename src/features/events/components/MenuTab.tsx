import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';

import { useGetEventPricingQuery, useGetEventQuery } from '@/api';
import { Amount, IconTile, ListCard, ListRow, QueryView } from '@/components';
import { TotalsCard } from '@/features/documents';
import { useLocale } from '@/i18n';

import { ChargeSection } from './ChargeSection';
import { DishSections } from './DishSections';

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
          <TotalsCard totals={{ ...pricing, byRate: pricing.taxes }} />
        </>
      )}
    </QueryView>
  );
}
