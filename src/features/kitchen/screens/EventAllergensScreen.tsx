import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components';
import { AllergensTab } from '@/features/guests';
import type { ScreenProps } from '@/navigation';

export function EventAllergensScreen({ route }: ScreenProps<'EventAllergens'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('kitchen.allergenMatrix')} />}>
      <AllergensTab eventId={route.params.eventId} />
    </Screen>
  );
}
