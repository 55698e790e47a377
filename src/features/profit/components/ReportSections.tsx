import Percent from 'lucide-react-native/icons/percent';
import { useTranslation } from 'react-i18next';

import type { ProfitReport } from '@/api';
import { ActionRow, Card, ListCard, SectionHeader } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { useAccount } from '@/state/hooks';

import { getResultPart } from '../chartLayout';
import { IncompleteCostNotice } from './IncompleteCostNotice';
import { MonthlyChart } from './MonthlyChart';
import { ProfitBreakdown } from './ProfitBreakdown';
import { ProfitHeadline } from './ProfitHeadline';
import { ReportRow } from './ReportRow';

export function ReportSections({ report, isCompletedOnly }: { report: ProfitReport; isCompletedOnly: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatWholeMoney } = useLocale();
  const navigation = useAppNavigation();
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
      <ListCard>
        <ActionRow icon={Percent} label={t('billing.tax.title')} onPress={() => navigation.navigate('TaxSummary')} />
      </ListCard>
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
