import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { type Business, useListTimeZonesQuery, useUpdateBusinessMutation } from '@/api';
import { Card, FormCard } from '@/components';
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
      <Card>
        <form.AppField name="logo">
          {(field) => (
            <field.PhotoField label={t('settings.profile.logo')} help={t('settings.profile.logoHelp')} purpose="logo" />
          )}
        </form.AppField>
        <form.AppField name="name">
          {(field) => <field.TextField label={t('settings.profile.name')} autoCapitalize="words" />}
        </form.AppField>
      </Card>
      <FormCard title={t('settings.profile.contact')} icon={Mail}>
        <form.AppField name="contactEmail">
          {(field) => (
            <field.TextField label={t('common.email')} help={t('settings.profile.emailHelp')} inputMode="email" />
          )}
        </form.AppField>
        <form.AppField name="contactPhone">
          {(field) => <field.TextField label={t('common.phone')} inputMode="tel" />}
        </form.AppField>
      </FormCard>
      <FormCard title={t('settings.address.title')} icon={MapPin}>
        <AddressFields form={form} />
      </FormCard>
      <FormCard title={t('settings.profile.languageAndTime')} icon={Globe}>
        <form.AppField name="locale">
          {(field) => (
            <field.SelectField
              label={t('settings.profile.language')}
              help={t('settings.profile.languageHelp')}
              options={LANGUAGE_OPTIONS}
            />
          )}
        </form.AppField>
        <form.AppField name="timeZone">
          {(field) => (
            <field.SelectField
              label={t('settings.profile.timeZone')}
              help={t('settings.profile.timeZoneHelp')}
              options={timeZoneOptions}
            />
          )}
        </form.AppField>
      </FormCard>
    </EditorBody>
  );
}
