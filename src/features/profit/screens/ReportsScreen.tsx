import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetProfitReportQuery } from '@/api';
import { EmptyState, Header, QueryView, Screen, SegmentedControl } from '@/components';
import { useLocale } from '@/i18n';
import type { ScreenProps } from '@/navigation';

import { PeriodButton } from '../components/PeriodButton';
import { ProfitSkeleton } from '../components/ProfitSkeleton';
import { ReportSections } from '../components/ReportSections';
import { getPeriodStart, type ReportPeriod } from '../reportPeriods';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>) {
  const { t } = useTranslation();
  const { getToday } = useLocale();
  const [period, setPeriod] = useState<ReportPeriod>('last');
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
      <QueryView query={reportQuery} skeleton={<ProfitSkeleton />}>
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
