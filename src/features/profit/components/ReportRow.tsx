import { useTranslation } from 'react-i18next';

import type { ReportRowFigures } from '@/api';
import { Amount, ListRow } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { getResultColor } from '../chartLayout';

export function ReportRow({ title, figures }: { title: string; figures: ReportRowFigures }) {
  const { t } = useTranslation();
  const { formatPercent, formatWholeMoney } = useLocale();
  const { eventCount, revenue, profit, marginPercent } = figures;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        t('common.eventCount', { count: eventCount }),
        t('profit.reports.revenue', { amount: formatWholeMoney(revenue) }),
      )}
      trailing={
        <Amount
          amount={formatWholeMoney(profit)}
          caption={marginPercent && t('profit.reports.margin', { percent: formatPercent(marginPercent) })}
          captionColor={getResultColor(profit)}
        />
      }
    />
  );
}
