import { useTranslation } from 'react-i18next';

import type { DishFoodCost, PackageCost } from '@/api';
import { Column, Icon, Row, StickyBar, Text, useAnnouncement } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { foodCostAppearances } from '../foodCost';
import { FoodCostBar } from './FoodCostBar';
import { PreviewErrorText } from './PreviewErrorText';

export function PackageCostFooter({ cost, error }: { cost: PackageCost; error: unknown }) {
  const { t } = useTranslation();
  const { formatList, formatMoney, formatPercent } = useLocale();
  const { foodCost, incompleteDishNames } = cost;
  const min = formatMoney(cost.minCostPerHead);
  const max = formatMoney(cost.maxCostPerHead);
  const isComplete = incompleteDishNames.length === 0;
  const costText = min === max ? max : t('library.costRange', { min, max });
  useAnnouncement(joinDetails(t('library.costPerHead'), costText));
  return (
    <StickyBar>
      <Column gap="xxs" fill accessible>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="caption" color="textSecondary">
            {t('library.costPerHead')}
          </Text>
          {isComplete && foodCost && <FoodCostLevel level={foodCost.level} />}
        </Row>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="heading2" isNumeric>
            {costText}
          </Text>
          {foodCost && (
            <Row gap="xs" align="baseline">
              {isComplete && min !== max && (
                <Text variant="caption" color="textSecondary">
                  {t('library.upTo')}
                </Text>
              )}
              <Text variant="heading2" isNumeric>
                {formatPercent(foodCost.percent)}
              </Text>
            </Row>
          )}
        </Row>
        <FoodCostBar percent={foodCost?.percent} />
        {!isComplete && (
          <Text variant="label" color="warning" numberOfLines={2}>
            {t('library.incompleteDishes', { names: formatList(incompleteDishNames) })}
          </Text>
        )}
        <PreviewErrorText error={error} />
      </Column>
    </StickyBar>
  );
}

function FoodCostLevel({ level }: Pick<DishFoodCost, 'level'>) {
  const { t } = useTranslation();
  const { icon, tone } = foodCostAppearances[level];
  return (
    <Row gap="xs">
      <Icon icon={icon} color={tone} size="badge" />
      <Text variant="badge" color={tone}>
        {t(`library.foodCostLevels.${level}`)}
      </Text>
    </Row>
  );
}
