import { useTranslation } from 'react-i18next';

import { useGetEventQuery } from '@/api';
import { Header, Screen } from '@/components';
import type { ScreenProps } from '@/navigation';

import { ProfitTab } from '../components/ProfitTab';

export function EventProfitScreen({ route }: ScreenProps<'EventProfit'>) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const event = useGetEventQuery({ id: eventId }).currentData;
  return (
    <Screen header={<Header title={event?.title ?? t('events.event')} />}>
      <ProfitTab eventId={eventId} />
    </Screen>
  );
}
