import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventProfit } from '@/api';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { FoodCostSheet } from './FoodCostSheet';
import { ProfitBreakdown } from './ProfitBreakdown';
import { SupplyCostSheet } from './SupplyCostSheet';
import { SupplyListSheet } from './SupplyListSheet';

/** The breakdown of one event. Each row opens what its amount is made of. */
export function EventProfitBreakdown({ eventId, eventProfit }: { eventId: string; eventProfit: EventProfit }) {
  const { t } = useTranslation();
  const { formatList, formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'food' | 'supplies' | 'firstSupply' | null>(null);
  const { actual, headcount, pricePerHead, chargeCount, creditedNet, chosenCount, shiftCount } = eventProfit;
  const closeSheet = () => setOpenSheet(null);
  const rowProps = {
    revenue: {
      subtitle: joinDetails(
        t('profit.guestsAtPrice', { count: headcount, price: formatMoney(pricePerHead) }),
        chargeCount > 0 && t('profit.extraCount', { count: chargeCount }),
        Number(creditedNet) > 0 && t('profit.credited', { amount: formatMoney(creditedNet) }),
      ),
      onPress: () => navigation.navigate('EventDetail', { eventId, tab: 'menu' }),
    },
    food: {
      subtitle:
        chosenCount > 0 && eventProfit.status !== 'completed'
          ? t('profit.portionsFromRsvps', { count: chosenCount })
          : t('common.dishCount', { count: actual.dishes.length }),
      onPress: () => setOpenSheet('food'),
    },
    labour: {
      subtitle:
        shiftCount > 0
          ? joinDetails(
              t('profit.shiftCount', { count: shiftCount }),
              t('common.hours', { hours: Number(eventProfit.shiftHours) }),
            )
          : t('profit.noneYet'),
      onPress: () => navigation.navigate('EventDetail', { eventId, tab: 'staff' }),
    },
    supplies: {
      subtitle: formatList(eventProfit.supplyCosts.map(({ label }) => label)) || t('profit.noneYet'),
      onPress: () => setOpenSheet(eventProfit.supplyCosts.length > 0 ? 'supplies' : 'firstSupply'),
    },
  };
  return (
    <>
      <ProfitBreakdown figures={actual} rowProps={rowProps} />
      {openSheet === 'food' && <FoodCostSheet figures={actual} onClose={closeSheet} />}
      {openSheet === 'supplies' && <SupplyListSheet eventId={eventId} eventProfit={eventProfit} onClose={closeSheet} />}
      {openSheet === 'firstSupply' && <SupplyCostSheet eventId={eventId} onClose={closeSheet} />}
    </>
  );
}
