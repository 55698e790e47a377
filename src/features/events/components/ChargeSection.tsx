import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventCharge, EventDetail, EventPricing } from '@/api';
import { Amount, Button, ListCard, ListRow, SectionHeader, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import { ChargeSheet } from './ChargeSheet';

export function ChargeSection({ event, pricing }: { event: EventDetail; pricing: EventPricing }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent } = useLocale();
  const { taxLabel } = useAccount().business;
  const [editor, setEditor] = useState<{ charge?: EventCharge } | null>(null);
  const isEditable = event.status !== 'cancelled';
  return (
    <>
      <SectionHeader title={t('events.charges.title')} />
      {pricing.charges.length === 0 ? (
        <Text color="textSecondary">{t('events.charges.empty')}</Text>
      ) : (
        <ListCard>
          {pricing.charges.map(({ charge, net, taxRate }) => (
            <ListRow
              key={charge.id}
              title={charge.label}
              subtitle={joinDetails(
                Number(charge.quantity) !== 1 &&
                  t('events.charges.quantityAtPrice', {
                    quantity: formatNumber(charge.quantity),
                    price: formatMoney(charge.unitPrice),
                  }),
                charge.recipeName,
              )}
              trailing={
                <Amount
                  amount={formatMoney(net)}
                  caption={t('documents.tax', { taxLabel, rate: formatPercent(taxRate) })}
                />
              }
              hasChevron={isEditable}
              onPress={isEditable ? () => setEditor({ charge }) : undefined}
            />
          ))}
        </ListCard>
      )}
      {isEditable && (
        <Button variant="secondary" isSmall icon={Plus} label={t('events.charges.add')} onPress={() => setEditor({})} />
      )}
      {editor && (
        <ChargeSheet eventId={event.id} pricing={pricing} charge={editor.charge} onClose={() => setEditor(null)} />
      )}
    </>
  );
}
