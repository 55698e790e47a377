import { useTranslation } from 'react-i18next';

import { type Business, useListTimeZonesQuery, useUpdateBusinessMutation } from '@/api';
import { SectionHeader } from '@/components';
import { LANGUAGE_OPTIONS } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { AddressFields } from '../components/AddressFields';
import { BusinessEditor, EditorBody } from '../components/BusinessEditor';
import { useSettingsForm } from '../hooks/useSettingsForm';

export function BusinessProfileScreen() {
  const { t } = useTranslation();
  return (
    <BusinessEditor title={t('settings.profile.title')}>
      {(business) => <BusinessProfileForm business={business} />}
    </BusinessEditor>
  );
}

function BusinessProfileForm({ business }: { business: Business }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timeZoneOptions = useListTimeZonesQuery().data ?? [];
  const [updateBusiness] = useUpdateBusinessMutation();
  const { form, ...formState } = useSettingsForm({
    defaultValues: business,
    async saveChanges({ logo, ...changes }) {
      await updateBusiness({ patchedBusinessRequest: { ...changes, logoId: logo && logo.id } }).unwrap();
      if (changes.country) {
        navigation.replace('TaxSettings', { shouldPropose: true });
      } else {
        navigation.goBack();
      }
    },
  });
  return (
    <EditorBody {...formState}>
      <form.AppField name="logo">
        {(field) => (
          <field.PhotoField label={t('settings.profile.logo')} help={t('settings.profile.logoHelp')} purpose="logo" />
        )}
      </form.AppField>
      <form.AppField name="name">
        {(field) => <field.TextField label={t('settings.profile.name')} autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name="contactEmail">
        {(field) => (
          <field.TextField label={t('common.email')} help={t('settings.profile.emailHelp')} inputMode="email" />
        )}
      </form.AppField>
      <form.AppField name="contactPhone">
        {(field) => <field.TextField label={t('common.phone')} inputMode="tel" />}
      </form.AppField>
      <form.AppField name="locale">
        {(field) => (
          <field.SelectField
            label={t('settings.profile.language')}
            help={t('settings.profile.languageHelp')}
            options={LANGUAGE_OPTIONS}
          />
        )}
      </form.AppField>
      <SectionHeader title={t('settings.address.title')} />
      <AddressFields form={form} />
      <form.AppField name="timeZone">
        {(field) => (
          <field.SelectField
            label={t('settings.profile.timeZone')}
            help={t('settings.profile.timeZoneHelp')}
            options={timeZoneOptions}
          />
        )}
      </form.AppField>
    </EditorBody>
  );
}
