import { useTranslation } from 'react-i18next';

import { type Client, type ClientRequest, useCreateClientMutation, useUpdateClientMutation } from '@/api';
import { FormSheet, pickChanges, SectionHeader, useApiForm, useOverlays } from '@/components';
import { AddressFields } from '@/features/settings';
import { LANGUAGE_OPTIONS, useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import { ContactFields } from './ContactFields';

const BLANK_DETAILS = { name: '', contactName: '', email: '', phone: '', notes: '', billingName: '', taxRegNo: '' };
const BLANK_ADDRESS = { addressLine1: '', addressLine2: '', city: '', region: '', postalCode: '' };

type ClientFormSheetProps = { client?: Client; isBillingOnly?: boolean; onClose: () => void };

export function ClientFormSheet({ client, isBillingOnly, onClose }: ClientFormSheetProps) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { country, registrationLabel } = useAccount().business;
  const { showToast } = useOverlays();
  const [createClient] = useCreateClientMutation();
  const [updateClient] = useUpdateClientMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm<Required<ClientRequest>>({
    defaultValues: client ?? { ...BLANK_DETAILS, ...BLANK_ADDRESS, country, language },
    async onSubmit(values, savedValues) {
      await (
        client
          ? updateClient({ id: client.id, patchedClientRequest: pickChanges(values, savedValues) })
          : createClient({ clientRequest: values })
      ).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={isBillingOnly ? t('crm.billingDetails') : t(client ? 'crm.editClient' : 'crm.addClient')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      {!isBillingOnly && (
        <>
          <form.AppField name="name">
            {(field) => <field.TextField label={t('common.name')} autoCapitalize="words" />}
          </form.AppField>
          <ContactFields form={form} />
          <form.AppField name="language">
            {(field) => <field.SelectField label={t('crm.documentLanguage')} options={LANGUAGE_OPTIONS} />}
          </form.AppField>
          <form.AppField name="notes">
            {(field) => <field.TextField label={t('common.notes')} multiline />}
          </form.AppField>
          <SectionHeader title={t('crm.billingDetails')} />
        </>
      )}
      <form.AppField name="billingName">
        {(field) => <field.TextField label={t('crm.billingName')} help={t('crm.billingNameHelp')} />}
      </form.AppField>
      <form.AppField name="taxRegNo">
        {(field) => <field.TextField label={registrationLabel} autoCapitalize="characters" autoCorrect={false} />}
      </form.AppField>
      <AddressFields form={form} />
    </FormSheet>
  );
}
