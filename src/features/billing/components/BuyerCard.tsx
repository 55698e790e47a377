import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Invoice } from '@/api';
import { IconTile, ListCard, ListRow } from '@/components';
import { joinDetails } from '@/i18n';

import { BuyerSheet } from './BuyerSheet';

export function BuyerCard({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { buyer } = invoice;
  const isEditable = invoice.status === 'draft' && invoice.kind !== 'credit_note';
  const needsAddress = isEditable && !buyer.addressLine1;
  return (
    <>
      <ListCard>
        <ListRow
          overline={t('billing.buyer.title')}
          title={buyer.name}
          subtitle={joinDetails(
            needsAddress ? t('billing.buyer.addAddress') : buyer.addressLine1,
            buyer.city,
            buyer.taxRegNo,
            buyer.reference,
            buyer.placeOfSupply,
          )}
          leading={<IconTile icon={MapPin} tone={needsAddress ? 'warning' : 'neutral'} />}
          onPress={isEditable ? () => setIsEditing(true) : undefined}
        />
      </ListCard>
      {isEditing && <BuyerSheet invoice={invoice} onClose={() => setIsEditing(false)} />}
    </>
  );
}
