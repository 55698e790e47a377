import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventProfit, SupplyCost } from '@/api';
import { Amount, Button, Column, Divider, ListRow, Sheet, SummaryRow } from '@/components';
import { useLocale } from '@/i18n';

import { SupplyCostSheet } from './SupplyCostSheet';

type SupplyListSheetProps = { eventId: string; eventProfit: EventProfit; onClose: () => void };

export function AddSupplyCostButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        isSmall
        icon={Plus}
        label={t('profit.addSupplyCost')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <SupplyCostSheet eventId={eventId} onClose={() => setIsAdding(false)} />}
    </>
  );
}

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
