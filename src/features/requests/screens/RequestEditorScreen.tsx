import { useTranslation } from 'react-i18next';

import { useCreateQuoteRequestMutation, useUpdateQuoteRequestMutation } from '@/api';
import { Header, pickChanges, Screen, useOverlays } from '@/components';
import type { ScreenProps } from '@/navigation';

import type { AnswersBody } from '../questionnaire/answers';
import { Questionnaire } from '../questionnaire/Questionnaire';

export function RequestEditorScreen({ navigation, route }: ScreenProps<'RequestEditor'>) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [createRequest] = useCreateQuoteRequestMutation();
  const [updateRequest] = useUpdateQuoteRequestMutation();
  const { eventId, leadId, requestId, initialAnswers } = route.params ?? {};

  async function saveRequest(body: AnswersBody, savedBody: AnswersBody): Promise<void> {
    if (requestId) {
      await updateRequest({ id: requestId, patchedAnswerChangesRequest: pickChanges(body, savedBody) }).unwrap();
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
