import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventProfit, SupplyCost } from '@/api';
import { Amount, Column, Divider, ListRow, Sheet, SummaryRow } from '@/components';
import { useLocale } from '@/i18n';

import { AddSupplyCostButton } from './AddSupplyCostButton';
import { SupplyCostSheet } from './SupplyCostSheet';

type SupplyListSheetProps = { eventId: string; eventProfit: EventProfit; onClose: () => void };

export function SupplyListSheet({ eventId, eventProfit, onClose }: SupplyListSheetProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const [editedCost, setEditedCost] = useState<SupplyCost | null>(null);
  return (
    <Sheet title={t('profit.parts.supplies')} onClose={onClose} footer={<AddSupplyCostButton eventId={eventId} />}>
      <Column gap="none">
        {eventProfit.supplyCosts.map((supplyCost) => (
          <ListRow
            key={supplyCost.id}
            title={supplyCost.label}
            trailing={<Amount amount={formatMoney(supplyCost.amount)} />}
            hasChevron
            onPress={() => setEditedCost(supplyCost)}
          />
        ))}
      </Column>
      <Divider />
      <SummaryRow label={t('common.total')} value={formatMoney(eventProfit.actual.supplies)} isTotal />
      {editedCost && <SupplyCostSheet eventId={eventId} supplyCost={editedCost} onClose={() => setEditedCost(null)} />}
    </Sheet>
  );
}
