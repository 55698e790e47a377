import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfitAndLoss } from '@/api';
import { Amount, Column, Divider, ListRow, Sheet, StatusBadge, SummaryRow } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { HorizontalBar } from './HorizontalBar';

export function FoodCostSheet({ figures, onClose }: { figures: ProfitAndLoss; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const maxCost = Math.max(...figures.dishes.map(({ cost }) => Number(cost)));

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
          >
            {Number(cost) > 0 && (
              <View style={styles.costBar}>
                <HorizontalBar part="food" endRatio={Number(cost) / maxCost} />
              </View>
            )}
          </ListRow>
        ))}
      </Column>
      <Divider />
      <SummaryRow label={t('common.total')} value={formatMoney(figures.food)} isTotal />
    </Sheet>
  );
}

// The width is fixed, because the room beside each amount varies and the bars share one scale.
const styles = StyleSheet.create({ costBar: { width: 160, maxWidth: '100%' } });
