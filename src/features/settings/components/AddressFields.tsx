import { useTranslation } from 'react-i18next';

import { type Business, useListCountriesQuery } from '@/api';
import { type ApiForm, FieldRow } from '@/components';

type Address = Pick<Business, 'addressLine1' | 'addressLine2' | 'city' | 'region' | 'postalCode' | 'country'>;

export function AddressFields<Values extends Address>({ form }: { form: ApiForm<Values> }) {
  const { t } = useTranslation();
  const countryOptions = useListCountriesQuery().data ?? [];
  // TypeScript cannot derive the field names of a form whose values are a type parameter.
  const { AppField } = form as unknown as ApiForm<Address>;
  return (
    <>
      <AppField name="addressLine1">{(field) => <field.TextField label={t('settings.address.line1')} />}</AppField>
      <AppField name="addressLine2">{(field) => <field.TextField label={t('settings.address.line2')} />}</AppField>
      <FieldRow>
        <AppField name="city">{(field) => <field.TextField label={t('settings.address.city')} fill />}</AppField>
        <AppField name="postalCode">
          {(field) => <field.TextField label={t('settings.address.postalCode')} autoCapitalize="characters" fill />}
        </AppField>
      </FieldRow>
      <FieldRow>
        <AppField name="region">{(field) => <field.TextField label={t('settings.address.region')} fill />}</AppField>
        <AppField name="country">
          {(field) => <field.SelectField label={t('settings.address.country')} options={countryOptions} fill />}
        </AppField>
      </FieldRow>
    </>
  );
}
