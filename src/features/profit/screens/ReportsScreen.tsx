import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ProfitReport, useGetProfitReportQuery } from '@/api';
import { Card, EmptyState, Header, ListCard, QueryView, Screen, SectionHeader, SegmentedControl } from '@/components';
import { useLocale } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useAccount } from '@/state/hooks';

import { getResultPart } from '../chartLayout';
import { IncompleteCostNotice } from '../components/IncompleteCostNotice';
import { MonthlyChart } from '../components/MonthlyChart';
import { getPeriodStart, type Period, PeriodButton } from '../components/PeriodButton';
import { ProfitBreakdown } from '../components/ProfitBreakdown';
import { ProfitHeadline } from '../components/ProfitHeadline';
import { ReportRow } from '../components/ReportRow';

function ReportSections({ report, isCompletedOnly }: { report: ProfitReport; isCompletedOnly: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatWholeMoney } = useLocale();
  const { taxLabel } = useAccount().business;
  const { total, months, packages } = report;
  const resultKind = isCompletedOnly ? 'final' : 'expected';
  return (
    <>
      <Card>
        <ProfitHeadline
          label={t(`profit.result.${resultKind}.${getResultPart(total.profit)}`, { taxLabel })}
          amountText={formatWholeMoney(total.profit)}
          marginPercent={total.marginPercent}
        />
        <IncompleteCostNotice dishNames={report.incompleteDishNames} />
        <MonthlyChart months={months} />
      </Card>
      <ProfitBreakdown figures={total} />
      <SectionHeader title={t('profit.reports.byMonth')} detail={t('profit.parts.profit')} />
      <ListCard>
        {months
          .filter(({ figures }) => figures.eventCount > 0)
          .map(({ month, figures }) => (
            <ReportRow key={month} title={formatDate(month, 'monthYear')} figures={figures} />
          ))}
      </ListCard>
      <SectionHeader title={t('profit.reports.byPackage')} detail={t('profit.parts.profit')} />
      <ListCard>
        {packages.map(({ id, name, figures }) => (
          <ReportRow key={id} title={name} figures={figures} />
        ))}
      </ListCard>
    </>
  );
}

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>) {
  const { t } = useTranslation();
  const { getToday } = useLocale();
  const [period, setPeriod] = useState<Period>('last');
  const [isCompletedOnly, setIsCompletedOnly] = useState(false);
  const reportQuery = useGetProfitReportQuery({ startDate: getPeriodStart(period, getToday()), isCompletedOnly });
  const scopeOptions = [
    { value: false, label: t('profit.reports.allBooked') },
    { value: true, label: t('profit.reports.completedOnly') },
  ];
  const header = (
    <Header title={t('profit.reports.title')} actions={<PeriodButton period={period} onChange={setPeriod} />}>
      <SegmentedControl options={scopeOptions} value={isCompletedOnly} onChange={setIsCompletedOnly} />
    </Header>
  );
  return (
    <Screen header={header}>
      <QueryView query={reportQuery}>
        {(report) =>
          report.total.eventCount > 0 ? (
            <ReportSections report={report} isCompletedOnly={isCompletedOnly} />
          ) : (
            <EmptyState
              icon={ChartColumn}
              title={t('profit.reports.emptyTitle')}
              message={t('profit.reports.emptyMessage')}
              action={{
                label: t('profit.reports.openEvents'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
