import { useTranslation } from 'react-i18next';

import type { ProfitAndLoss } from '@/api';
import { Amount, Column, Divider, ListRow, Sheet, StatusBadge, SummaryRow } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

export function FoodCostSheet({ figures, onClose }: { figures: ProfitAndLoss; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const navigation = useAppNavigation();

  function openRecipe(recipeId: string): void {
    onClose();
    navigation.navigate('RecipeEditor', { recipeId });
  }

  return (
    <Sheet title={t('profit.foodByDish')} onClose={onClose}>
      <Column gap="none">
        {figures.dishes.map(({ recipeId, name, portions, cost, costPerPortion }) => (
          <ListRow
            key={recipeId}
            title={name}
            subtitle={t('common.portionCount', { count: portions })}
            trailing={
              cost === null ? (
                <StatusBadge status="flag.costIncomplete" />
              ) : (
                <Amount
                  amount={formatMoney(cost)}
                  caption={costPerPortion && t('profit.perPortion', { amount: formatMoney(costPerPortion) })}
                />
              )
            }
            hasChevron
            onPress={() => openRecipe(recipeId)}
          />
        ))}
      </Column>
      <Divider />
      <SummaryRow label={t('common.total')} value={formatMoney(figures.food)} isTotal />
    </Sheet>
  );
}
