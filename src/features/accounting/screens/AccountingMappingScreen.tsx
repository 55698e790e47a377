import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import { useTranslation } from 'react-i18next';

import {
  type AccountingMappingForm,
  type AccountingOption,
  useGetAccountingMappingQuery,
  useSaveAccountingMappingMutation,
} from '@/api';
import {
  Button,
  Card,
  FormCard,
  Header,
  QueryBoundary,
  Screen,
  ScrollBody,
  StickyBar,
  Text,
  useApiForm,
  useDiscardGuard,
  useOverlays,
} from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { useAccount } from '@/state/hooks';

export function AccountingMappingScreen() {
  const { t } = useTranslation();
  const query = useGetAccountingMappingQuery();
  return (
    <Screen
      header={<Header isPlain title={t('accounting.mapping.title')} subtitle={query.currentData?.organisationName} />}
    >
      <QueryBoundary query={query} skeleton="form">
        {/* The key resets a form that was opened with the cached mapping of another organisation. */}
        {(data) => <MappingForm key={JSON.stringify(data.mapping)} {...data} onRefresh={query.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}

function toSelectOption({ id, name }: AccountingOption) {
  return { value: id, label: name };
}

type MappingFormProps = AccountingMappingForm & { onRefresh: () => unknown };

function MappingForm({
  provider,
  providerName,
  revenueAccounts,
  paymentAccounts,
  taxCodes,
  mapping,
  onRefresh,
}: MappingFormProps) {
  const { t } = useTranslation();
  const { formatPercent } = useLocale();
  const { showToast } = useOverlays();
  const { taxLabel } = useAccount().business;
  const navigation = useAppNavigation();
  const [saveMapping] = useSaveAccountingMappingMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: mapping,
    async onSubmit(accountingMappingRequest) {
      await saveMapping({ accountingMappingRequest }).unwrap();
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  useDiscardGuard(hasUnsavedChanges);
  const taxOptions = taxCodes.map((taxCode) => ({
    ...toSelectOption(taxCode),
    description: formatPercent(taxCode.rate),
  }));
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <Text color="textSecondary">{t('accounting.mapping.help', { provider: providerName })}</Text>
        <FormCard title={t('accounting.mapping.accounts')} icon={Landmark}>
          <form.AppField name="revenueAccountId">
            {(field) => (
              <field.SelectField
                label={t(`accounting.mapping.revenue.${provider}`)}
                options={revenueAccounts.map(toSelectOption)}
              />
            )}
          </form.AppField>
          <form.AppField name="paymentAccountId">
            {(field) => (
              <field.SelectField
                label={t('accounting.mapping.paymentAccount')}
                options={paymentAccounts.map(toSelectOption)}
              />
            )}
          </form.AppField>
        </FormCard>
        <FormCard title={t('common.taxRates')} icon={Percent}>
          {mapping.taxMappings.map(({ taxRate }, index) => (
            <form.AppField key={taxRate} name={`taxMappings[${index}].taxCodeId`}>
              {(field) => (
                <field.SelectField
                  label={t('accounting.mapping.taxRate', { taxLabel, rate: formatPercent(taxRate) })}
                  options={taxOptions}
                />
              )}
            </form.AppField>
          ))}
        </FormCard>
        <Card>
          <form.AppField name="startDate">
            {(field) => (
              <field.DateField label={t('accounting.mapping.startDate')} help={t('accounting.mapping.startDateHelp')} />
            )}
          </form.AppField>
        </Card>
      </ScrollBody>
      <StickyBar>
        <Button label={t('accounting.mapping.submit')} onPress={submit} fill />
      </StickyBar>
    </>
  );
}
