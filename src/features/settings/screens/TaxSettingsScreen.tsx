import Lock from 'lucide-react-native/icons/lock';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { type Business, useListCurrenciesQuery, useUpdateBusinessMutation } from '@/api';
import { Card, FieldRow, FormCard, Notice } from '@/components';
import { type ScreenProps, useAppNavigation } from '@/navigation';

import { BusinessEditor, EditorBody } from '../components/BusinessEditor';
import { TaxProposalNotice } from '../components/TaxProposalNotice';
import { useSettingsForm } from '../hooks/useSettingsForm';

export function TaxSettingsScreen({ route }: ScreenProps<'TaxSettings'>) {
  const { t } = useTranslation();
  return (
    <BusinessEditor title={t('settings.tax.title')}>
      {(business) => <TaxForm business={business} {...route.params} />}
    </BusinessEditor>
  );
}

function TaxForm({ business, shouldPropose }: { business: Business; shouldPropose?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currencyOptions = useListCurrenciesQuery(undefined, { skip: business.isCurrencyLocked }).data ?? [];
  const [updateBusiness] = useUpdateBusinessMutation();
  const { form, ...formState } = useSettingsForm({
    defaultValues: business,
    async saveChanges(changes) {
      const { isTaxRegNoUnusual } = await updateBusiness({ patchedBusinessRequest: changes }).unwrap();
      const hasNewWarning = isTaxRegNoUnusual && 'taxRegNo' in changes;
      if (!hasNewWarning) {
        navigation.goBack();
      }
    },
  });
  return (
    <EditorBody {...formState}>
      {shouldPropose && <TaxProposalNotice form={form} />}
      <FormCard title={t('settings.tax.onInvoices')} icon={ReceiptText}>
        <form.AppField name="taxRegNo">
          {(field) => (
            <field.TextField
              label={t('settings.tax.number')}
              help={t('settings.tax.numberHelp')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        {business.isTaxRegNoUnusual && (
          <Notice tone="warning" icon={TriangleAlert} message={t('settings.tax.unusual')} />
        )}
        <FieldRow>
          <form.AppField name="taxLabel">
            {(field) => <field.TextField label={t('settings.tax.taxLabel')} fill />}
          </form.AppField>
          <form.AppField name="registrationLabel">
            {(field) => <field.TextField label={t('settings.tax.registrationLabel')} fill />}
          </form.AppField>
        </FieldRow>
      </FormCard>
      <FormCard title={t('common.taxRates')} icon={Percent}>
        <FieldRow>
          <form.AppField name="reducedTaxRate">
            {(field) => (
              <field.DecimalField
                label={t('settings.tax.cateringRate')}
                help={t('settings.tax.cateringRateHelp')}
                suffix="%"
                fill
              />
            )}
          </form.AppField>
          <form.AppField name="standardTaxRate">
            {(field) => (
              <field.DecimalField
                label={t('settings.tax.standardRate')}
                help={t('settings.tax.standardRateHelp')}
                suffix="%"
                fill
              />
            )}
          </form.AppField>
        </FieldRow>
      </FormCard>
      {business.isCurrencyLocked ? (
        <Notice
          tone="neutral"
          icon={Lock}
          message={t('settings.tax.currencyLocked', { currency: business.currency })}
        />
      ) : (
        <Card>
          <form.AppField name="currency">
            {(field) => (
              <field.SelectField
                label={t('settings.tax.currency')}
                help={t('settings.tax.currencyHelp')}
                options={currencyOptions}
              />
            )}
          </form.AppField>
        </Card>
      )}
    </EditorBody>
  );
}
