import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type QuoteRequestDetail, type SuggestedClient, useApproveRequestMutation } from '@/api';
import {
  Avatar,
  Button,
  Column,
  FieldFrame,
  FormSheet,
  IconTile,
  OptionRow,
  useApiForm,
  useFormValue,
  useOverlays,
} from '@/components';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { ClientSearchSheet } from './ClientSearchSheet';

export function ApprovalSheet({ request, onClose }: { request: QuoteRequestDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const [approveRequest] = useApproveRequestMutation();
  const [existingClient, setExistingClient] = useState(request.suggestedClient);
  const [isSearching, setIsSearching] = useState(false);
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { title: request.endClient, clientId: request.suggestedClient?.id ?? null },
    async onSubmit(approvalRequest) {
      const { eventId } = await approveRequest({ id: request.id, approvalRequest }).unwrap();
      onClose();
      showToast(t('requests.approve.done'));
      navigation.replace('EventDetail', { eventId });
    },
  });
  const clientId = useFormValue(form, (values) => values.clientId);

  function selectClient(client: SuggestedClient): void {
    setExistingClient(client);
    form.setFieldValue('clientId', client.id);
    setIsSearching(false);
  }

  return (
    <FormSheet
      title={t('requests.approve.title')}
      message={t('requests.approve.message')}
      submitLabel={t('requests.approve.submit')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="title">
        {(field) => <field.TextField label={t('requests.approve.eventTitle')} />}
      </form.AppField>
      <FieldFrame label={t('common.endClient')}>
        <Column gap="none" role="radiogroup" aria-label={t('common.endClient')}>
          {existingClient && (
            <OptionRow
              title={existingClient.name}
              subtitle={joinDetails(t('requests.approve.existingClient'), existingClient.email)}
              leading={<Avatar name={existingClient.name} />}
              isChecked={clientId !== null}
              onPress={() => selectClient(existingClient)}
            />
          )}
          <OptionRow
            title={request.endClient}
            subtitle={t('requests.approve.newClient')}
            leading={<IconTile icon={UserPlus} />}
            isChecked={clientId === null}
            onPress={() => form.setFieldValue('clientId', null)}
          />
        </Column>
        <Button
          label={t('requests.approve.findClient')}
          icon={Search}
          variant="plain"
          onPress={() => setIsSearching(true)}
        />
      </FieldFrame>
      {isSearching && <ClientSearchSheet onSelect={selectClient} onClose={() => setIsSearching(false)} />}
    </FormSheet>
  );
}
