import { useTranslation } from 'react-i18next';

import { type AccountingConnection, useSelectAccountingOrganisationMutation } from '@/api';
import { FormSheet, useApiForm } from '@/components';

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
  const options = connection.organisationOptions.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormSheet
      title={t('accounting.actions.needs_organisation')}
      submit={submit}
      hasUnsavedChanges={false}
      onClose={onClose}
    >
      <form.AppField name="organisationId">
        {(field) => <field.ChipField label={connection.providerName} options={options} />}
      </form.AppField>
    </FormSheet>
  );
}
