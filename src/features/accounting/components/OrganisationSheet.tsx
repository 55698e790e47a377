import Building2 from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';

import { type AccountingConnection, useSelectAccountingOrganisationMutation } from '@/api';
import { Column, FieldErrorText, FormSheet, IconTile, OptionRow, useApiForm } from '@/components';

export function OrganisationSheet({ connection, onClose }: { connection: AccountingConnection; onClose: () => void }) {
  const { t } = useTranslation();
  const [selectOrganisation] = useSelectAccountingOrganisationMutation();
  const { form, submit } = useApiForm({
    defaultValues: { organisationId: connection.organisationId ?? '' },
    async onSubmit(accountingOrganisationRequest) {
      await selectOrganisation({ accountingOrganisationRequest }).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('accounting.actions.needs_organisation')}
      submit={submit}
      hasUnsavedChanges={false}
      onClose={onClose}
    >
      <form.AppField name="organisationId">
        {(field) => (
          <Column gap="none" role="radiogroup" aria-label={connection.providerName}>
            {connection.organisationOptions.map(({ id, name }) => (
              <OptionRow
                key={id}
                title={name}
                leading={<IconTile icon={Building2} />}
                isChecked={id === field.state.value}
                onPress={() => field.handleChange(id)}
              />
            ))}
            <FieldErrorText />
          </Column>
        )}
      </form.AppField>
    </FormSheet>
  );
}
