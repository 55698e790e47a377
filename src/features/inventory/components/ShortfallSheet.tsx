import { useTranslation } from 'react-i18next';

import type { OpenEvent, Shortfall } from '@/api';
import { Divider, Sheet, SummaryRow } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { useStockFormats } from '../hooks/useStockFormats';

type ShortfallSheetProps = { shortfall: Shortfall; events: OpenEvent[]; onClose: () => void };

/** Shows which events need the ingredient, and how the shortfall follows from that. */
export function ShortfallSheet({ shortfall, events, onClose }: ShortfallSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { formatStock } = useStockFormats();
  return (
    <Sheet title={shortfall.name} message={shortfall.supplier} onClose={onClose}>
      {events.map(({ id, title, serviceAt }) => {
        const demand = shortfall.events.find(({ eventId }) => eventId === id);
        const label = joinDetails(title, formatDate(serviceAt));
        return demand && <SummaryRow key={id} label={label} value={formatStock(demand.qty, shortfall.unit)} />;
      })}
      <Divider />
      <SummaryRow label={t('common.total')} value={formatStock(shortfall.requiredQty, shortfall.unit)} />
      <SummaryRow label={t('inventory.stock.inStock')} value={formatStock(shortfall.stockQty, shortfall.unit)} />
      <SummaryRow label={t('inventory.shortfalls.onOrder')} value={formatStock(shortfall.orderedQty, shortfall.unit)} />
      <Divider />
      <SummaryRow
        label={t('inventory.shortfalls.toBuy')}
        value={formatStock(shortfall.shortQty, shortfall.unit)}
        isTotal
      />
    </Sheet>
  );
}
