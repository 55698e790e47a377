import { useTranslation } from 'react-i18next';

import { type QuoteRequestDetail, useDeclineRequestMutation } from '@/api';
import { FormSheet, useApiForm, useOverlays } from '@/components';

export function DeclineSheet({ request, onClose }: { request: QuoteRequestDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [declineRequest] = useDeclineRequestMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { reason: '' },
    async onSubmit(values) {
      await declineRequest({ id: request.id, declineRequest: values }).unwrap();
      onClose();
      showToast(t('requests.decline.done'));
    },
  });
  return (
    <FormSheet
      title={t('requests.decline.title')}
      message={request.contactEmail && t('requests.decline.message', { email: request.contactEmail })}
      submitLabel={t('requests.decline.submit')}
      isDestructive
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="reason">
        {(field) => <field.TextField label={t('requests.detail.declineReason')} multiline />}
      </form.AppField>
    </FormSheet>
  );
}
