import { useTranslation } from 'react-i18next';

import type { RecipeCost } from '@/api';
import { Badge, Card, Column, FontScaleLimit, Row, StatusBadge, Text, useAnnouncement } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { foodCostAppearances } from '../foodCost';
import { FoodCostGauge } from './FoodCostGauge';
import { PreviewErrorText } from './PreviewErrorText';

export function RecipeCostCard({ cost, error }: { cost?: RecipeCost; error: unknown }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const lines = cost?.lines ?? [];
  const foodCost = lines.length > 0 ? cost?.foodCost : null;
  const isIncomplete = lines.length > 0 && cost?.isCostComplete === false;
  const hint = isIncomplete
    ? t('library.leftOutOfTotals', { count: lines.filter((line) => line.incompleteReason).length })
    : lines.length > 0 && !foodCost && t('library.sellPriceHint');
  const costLabel = t(isIncomplete ? 'library.costPerPortionSoFar' : 'library.costPerPortion');
  useAnnouncement(cost && joinDetails(costLabel, formatMoney(cost.costPerPortion)));
  return (
    <Card gap="sm">
      <Row gap="sm" justify="space-between" wrap>
        <Column gap="xs" align="flex-start" accessible style={{ flexShrink: 1 }}>
          <Text variant="label" color="textSecondary">
            {costLabel}
          </Text>
          <Text variant="display" color={error ? 'textTertiary' : 'textPrimary'} isNumeric>
            {formatMoney(cost?.costPerPortion ?? 0)}
          </Text>
          {isIncomplete && <StatusBadge status="flag.costIncomplete" />}
          {!isIncomplete && foodCost && (
            <Badge label={t(`library.foodCostLevels.${foodCost.level}`)} {...foodCostAppearances[foodCost.level]} />
          )}
        </Column>
        <FontScaleLimit area="fixedWidth">
          <FoodCostGauge percent={foodCost?.percent} isLowerBound={isIncomplete} />
        </FontScaleLimit>
      </Row>
      {hint !== false && (
        <Text variant="bodySmall" color="textSecondary">
          {hint}
        </Text>
      )}
      <PreviewErrorText error={error} />
    </Card>
  );
}
