import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { useGetTaxSummaryQuery } from '@/api';
import { useShareDownloadMutation } from '@/api/downloads';
import {
  Button,
  ChipRow,
  FieldRow,
  getVisibleData,
  Header,
  QueryPlaceholder,
  Screen,
  ScrollBody,
  StickyBar,
  useApiForm,
  useFormValue,
} from '@/components';
import { useLocale } from '@/i18n';

import { BillingSkeleton } from '../components/BillingSkeleton';
import { TaxFigures } from '../components/TaxFigures';
import { findTaxPeriodName, getTaxPeriod, TAX_PERIOD_NAMES, type TaxPeriodName } from '../taxPeriods';

export function TaxSummaryScreen() {
  const { t } = useTranslation();
  const today = useLocale().getToday();
  const [shareDownload] = useShareDownloadMutation();
  const { form, submit } = useApiForm({
    defaultValues: getTaxPeriod('thisQuarter', today),
    onSubmit: (params) =>
      shareDownload({
        path: '/tax-summary/csv',
        fileName: `tax-summary-${params.dateFrom}-${params.dateTo}.csv`,
        params,
      }).unwrap(),
  });
  const period = useFormValue(form, (values) => values);
  const summaryQuery = useGetTaxSummaryQuery(period);
  const summary = getVisibleData(summaryQuery);
  const options = TAX_PERIOD_NAMES.map((name) => ({ value: name, label: t(`billing.tax.periods.${name}`) }));

  function selectPeriod(name?: TaxPeriodName): void {
    const { dateFrom, dateTo } = name ? getTaxPeriod(name, today) : period;
    form.setFieldValue('dateFrom', dateFrom);
    form.setFieldValue('dateTo', dateTo);
  }

  return (
    <Screen
      header={<Header title={t('billing.tax.title')} />}
      footer={
        <StickyBar>
          <Button
            label={t('billing.tax.export')}
            icon={Download}
            isDisabled={!summary?.totals.byRate.length}
            onPress={submit}
            fill
          />
        </StickyBar>
      }
    >
      <ScrollBody onRefresh={summaryQuery.refetch}>
        <ChipRow options={options} value={findTaxPeriodName(period, today)} onChange={selectPeriod} />
        <FieldRow>
          <form.AppField name="dateFrom">
            {(field) => <field.DateField label={t('billing.tax.from')} fill />}
          </form.AppField>
          <form.AppField name="dateTo">{(field) => <field.DateField label={t('billing.tax.to')} fill />}</form.AppField>
        </FieldRow>
        {summary ? (
          <TaxFigures {...summary} />
        ) : (
          <QueryPlaceholder query={summaryQuery} skeleton={<BillingSkeleton />} />
        )}
      </ScrollBody>
    </Screen>
  );
}
