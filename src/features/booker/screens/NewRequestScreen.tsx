import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateQuoteRequestMutation } from '@/api';
import { Button, Header, Screen, useConfirmDiscard, useOverlays } from '@/components';
import { type AnswersBody, Questionnaire } from '@/features/requests';
import { type TabParamList, useAppNavigation } from '@/navigation';
import { useAccount } from '@/state/hooks';

export function NewRequestScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'NewRequest'>) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { business } = useAccount();
  const { showToast } = useOverlays();
  const confirmDiscard = useConfirmDiscard();
  const [createRequest] = useCreateQuoteRequestMutation();
  // The tab stays mounted, so a new key is what clears the form.
  const [formKey, setFormKey] = useState(0);
  const requestedEventId = route.params?.eventId;
  const [eventId, setEventId] = useState(requestedEventId);
  const [isDirty, setIsDirty] = useState(false);

  const openRequestedEvent = useEffectEvent(async () => {
    if (requestedEventId === eventId) {
      return;
    }
    if (!isDirty || (await confirmDiscard())) {
      setEventId(requestedEventId);
    } else {
      navigation.setParams({ eventId });
    }
  });
  useEffect(() => {
    openRequestedEvent();
  }, [requestedEventId]);

  function resetForm(): void {
    navigation.setParams({ eventId: undefined });
    setEventId(undefined);
    setFormKey(formKey + 1);
  }

  async function discardAnswers(): Promise<void> {
    if (await confirmDiscard()) {
      resetForm();
    }
  }

  async function sendRequest(body: AnswersBody): Promise<void> {
    const { id } = await createRequest({
      questionnaireSubmissionRequest: { ...body, sourceEventId: eventId },
    }).unwrap();
    resetForm();
    showToast(t('booker.requestSent'));
    navigation.navigate('Events');
    navigate('BookingDetail', { requestId: id });
  }

  const header = (
    <Header
      title={t(eventId ? 'requests.form.bookAgain' : 'tabs.NewRequest')}
      subtitle={business.name}
      actions={eventId && <Button label={t('booker.startAgain')} variant="headerSubtle" onPress={discardAnswers} />}
    />
  );
  return (
    <Screen header={header}>
      <Questionnaire
        key={eventId ?? formKey}
        source={eventId ? { eventId } : undefined}
        onDirtyChange={setIsDirty}
        onSubmit={sendRequest}
      />
    </Screen>
  );
}
