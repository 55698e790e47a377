import { useTranslation } from 'react-i18next';

import type { ReportFigures } from '@/api';
import { Amount, ListCard, ListRow } from '@/components';
import { useLocale } from '@/i18n';

import { COST_PARTS, type ProfitPart } from '../chartLayout';
import { LegendSwatch } from './LegendSwatch';

type ProfitBreakdownProps = {
  figures: Omit<ReportFigures, 'eventCount'>;
  rowProps?: Partial<Record<ProfitPart, { subtitle: string; onPress: () => void }>>;
};

/** Revenue, then each cost with its share of it. */
export function ProfitBreakdown({ figures, rowProps }: ProfitBreakdownProps) {
  const { t } = useTranslation();
  const { formatDeduction, formatMoney, formatPercent } = useLocale();
  const revenuePercent = figures.marginPercent === null ? null : '100';
  const rows = [
    { part: 'revenue' as const, amountText: formatMoney(figures.revenue), percent: revenuePercent },
    ...COST_PARTS.map((part) => ({
      part,
      amountText: formatDeduction(figures[part]),
      percent: figures[`${part}Percent`],
    })),
  ];
  return (
    <ListCard>
      {rows.map(({ part, amountText, percent }) => (
        <ListRow
          key={part}
          title={t(`profit.parts.${part}`)}
          leading={<LegendSwatch part={part} />}
          trailing={<Amount amount={amountText} caption={percent && formatPercent(percent)} />}
          hasChevron={Boolean(rowProps)}
          {...rowProps?.[part]}
        />
      ))}
    </ListCard>
  );
}
