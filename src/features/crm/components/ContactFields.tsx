import { useTranslation } from 'react-i18next';

import type { ApiForm } from '@/components';

type ContactValues = { contactName: string; email: string; phone: string };

/** The contact person of a lead or a client. */
export function ContactFields<Values extends ContactValues>(props: { form: ApiForm<Values> }) {
  const { t } = useTranslation();
  const form = props.form as unknown as ApiForm<ContactValues>;
  return (
    <>
      <form.AppField name="contactName">
        {(field) => <field.TextField label={t('crm.contactName')} autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name="email">
        {(field) => <field.TextField label={t('common.email')} inputMode="email" />}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => <field.TextField label={t('common.phone')} inputMode="tel" />}
      </form.AppField>
    </>
  );
}
