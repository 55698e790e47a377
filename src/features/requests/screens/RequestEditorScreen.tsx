import { useTranslation } from 'react-i18next';

import { type QuestionnaireRequest, useCreateQuoteRequestMutation, useUpdateQuoteRequestMutation } from '@/api';
import { Header, Screen, useOverlays } from '@/components';
import type { ScreenProps } from '@/navigation';

import { Questionnaire } from '../questionnaire/Questionnaire';

export function RequestEditorScreen({ navigation, route }: ScreenProps<'RequestEditor'>) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [createRequest] = useCreateQuoteRequestMutation();
  const [updateRequest] = useUpdateQuoteRequestMutation();
  const { eventId, leadId, requestId, initialAnswers } = route.params ?? {};

  async function saveRequest(body: QuestionnaireRequest): Promise<void> {
    if (requestId) {
      await updateRequest({ id: requestId, questionnaireRequest: body }).unwrap();
      navigation.goBack();
    } else {
      const questionnaireSubmissionRequest = { ...body, leadId, sourceEventId: eventId };
      const { id } = await createRequest({ questionnaireSubmissionRequest }).unwrap();
      navigation.replace('RequestDetail', { requestId: id });
    }
    showToast(t('common.saved'));
  }

  const newRequestTitle = t(eventId ? 'requests.form.bookAgain' : 'tabs.NewRequest');
  return (
    <Screen header={<Header title={requestId ? t('requests.form.editTitle') : newRequestTitle} isPlain />}>
      <Questionnaire
        source={initialAnswers ? undefined : route.params}
        initialAnswers={initialAnswers}
        onSubmit={saveRequest}
      />
    </Screen>
  );
}
