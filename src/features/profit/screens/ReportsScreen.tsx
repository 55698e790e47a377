import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ProfitReport, useGetProfitReportQuery } from '@/api';
import {
  Card,
  EmptyState,
  Header,
  IconButton,
  ListCard,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  SegmentedControl,
  Text,
} from '@/components';
import { useLocale } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useAccount } from '@/state/hooks';

import { getResultPart } from '../chartLayout';
import { IncompleteCostNotice } from '../components/IncompleteCostNotice';
import { MonthlyChart } from '../components/MonthlyChart';
import { ProfitBreakdown } from '../components/ProfitBreakdown';
import { ProfitHeadline } from '../components/ProfitHeadline';
import { ReportRow } from '../components/ReportRow';

function YearStepper({ year, onChange }: { year: number; onChange: (year: number) => void }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  return (
    <Row gap="sm">
      <IconButton
        icon={ChevronLeft}
        variant="headerSubtle"
        label={t('profit.reports.previousYear')}
        onPress={() => onChange(year - 1)}
      />
      <Text variant="heading3" color="textOnHeader" aria-live="polite">
        {formatDate(`${year}-01-01`, 'year')}
      </Text>
      <IconButton
        icon={ChevronRight}
        variant="headerSubtle"
        label={t('profit.reports.nextYear')}
        onPress={() => onChange(year + 1)}
      />
    </Row>
  );
}

function ReportSections({ report, isCompletedOnly }: { report: ProfitReport; isCompletedOnly: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatWholeMoney } = useLocale();
  const { taxLabel } = useAccount().business;
  const { total, months, packages } = report;
  const certainty = isCompletedOnly ? 'final' : 'expected';
  return (
    <>
      <Card>
        <ProfitHeadline
          label={t(`profit.result.${certainty}.${getResultPart(total.profit)}`, { taxLabel })}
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
  const [year, setYear] = useState(() => new Date(getToday()).getUTCFullYear());
  const [isCompletedOnly, setIsCompletedOnly] = useState(false);
  const reportQuery = useGetProfitReportQuery({ year, isCompletedOnly });
  const scopeOptions = [
    { value: false, label: t('profit.reports.allBooked') },
    { value: true, label: t('profit.reports.completedOnly') },
  ];
  const header = (
    <Header title={t('profit.reports.title')} actions={<YearStepper year={year} onChange={setYear} />}>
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
