import { useTranslation } from 'react-i18next';

import type { RecipeSummary } from '@/api';
import { Amount, Badge, ListRow, Row, StationTile, StatusBadge } from '@/components';
import { useLocale } from '@/i18n';

import { foodCostAppearances } from '../foodCost';
import { useDescribeAllergens } from '../hooks/useDescribeAllergens';

export function RecipeRow({ recipe, onPress }: { recipe: RecipeSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useLocale();
  const describeAllergens = useDescribeAllergens();
  const { foodCost, isCostComplete } = recipe;
  return (
    <ListRow
      title={recipe.name}
      subtitle={describeAllergens(recipe)}
      leading={<StationTile station={recipe.station} />}
      trailing={
        isCostComplete && (
          <Amount variant="button" amount={formatMoney(recipe.costPerPortion)} caption={t('library.perPortion')} />
        )
      }
      hasChevron={false}
      onPress={onPress}
    >
      <Row gap="xs" wrap>
        {!isCostComplete && <StatusBadge status="flag.costIncomplete" />}
        {isCostComplete && foodCost && (
          <Badge
            label={t('library.foodCostPercent', { percent: formatPercent(foodCost.percent) })}
            {...foodCostAppearances[foodCost.level]}
          />
        )}
      </Row>
    </ListRow>
  );
}
