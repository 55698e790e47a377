import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Percent from 'lucide-react-native/icons/percent';
import { useTranslation } from 'react-i18next';

import { type TaxSummary, useGetTaxSummaryQuery } from '@/api';
import { useShareDownloadMutation } from '@/api/downloads';
import {
  Button,
  Card,
  ChipRow,
  Divider,
  EmptyState,
  FieldRow,
  getVisibleData,
  Header,
  ListCard,
  ListRow,
  Notice,
  QueryPlaceholder,
  Screen,
  ScrollBody,
  SectionHeader,
  StickyBar,
  SummaryRow,
  Text,
  useApiForm,
  useFormValue,
} from '@/components';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import { HeadlineAmount } from '../components/HeadlineAmount';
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
        {summary ? <TaxFigures {...summary} /> : <QueryPlaceholder query={summaryQuery} />}
      </ScrollBody>
    </Screen>
  );
}

function TaxFigures({ totals, isTaxDueOnReceipt }: TaxSummary) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useLocale();
  const { taxLabel } = useAccount().business;
  if (totals.byRate.length === 0) {
    return <EmptyState icon={Percent} title={t('billing.tax.empty')} />;
  }
  return (
    <>
      <Card gap="sm">
        <HeadlineAmount label={t('billing.tax.onSales', { taxLabel })} amount={totals.tax} />
        <Divider />
        <SummaryRow label={t('documents.net')} value={formatMoney(totals.net)} />
        <SummaryRow label={t('common.total')} value={formatMoney(totals.gross)} />
      </Card>
      <SectionHeader title={t('billing.tax.byRate')} />
      <ListCard>
        {totals.byRate.map(({ taxRate, net, tax }) => (
          <ListRow
            key={taxRate}
            title={t('documents.tax', { taxLabel, rate: formatPercent(taxRate) })}
            subtitle={t('billing.tax.onNet', { amount: formatMoney(net) })}
            trailing={
              <Text variant="title" isNumeric>
                {formatMoney(tax)}
              </Text>
            }
          />
        ))}
      </ListCard>
      {isTaxDueOnReceipt && <Notice tone="info" icon={Info} message={t('billing.tax.onReceipt')} />}
    </>
  );
}
