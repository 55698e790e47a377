import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';

import { SupplyCostSheet } from './SupplyCostSheet';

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
