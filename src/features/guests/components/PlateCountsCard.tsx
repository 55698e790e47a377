import { useTranslation } from 'react-i18next';

import type { GuestSummary } from '@/api';
import { Card, Column, ProgressBar, SummaryRow, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

export function PlateCountsCard({ summary }: { summary: GuestSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const expectedCount = summary.headcount + summary.excessCount;
  return (
    <Card>
      <Text variant="heading3" role="heading">
        {t('guests.totals.plates')}
      </Text>
      {summary.meals.map(({ recipeId, name, chosenCount, projectedCount }) => (
        <Column key={recipeId} gap="xs">
          <SummaryRow label={name} value={formatNumber(chosenCount)} />
          <ProgressBar
            ratio={chosenCount / expectedCount}
            label={joinDetails(name, t('guests.plateCount', { count: chosenCount }))}
          />
          {projectedCount > chosenCount && (
            <Text variant="caption" color="textTertiary">
              {t('guests.totals.projected', { count: projectedCount })}
            </Text>
          )}
        </Column>
      ))}
      {summary.undecidedCount > 0 && (
        <SummaryRow label={t('guests.undecided')} value={formatNumber(summary.undecidedCount)} valueColor="warning" />
      )}
    </Card>
  );
}
