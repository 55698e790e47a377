import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RecipeSummary } from '@/api';
import { Amount, Column, IconButton, Row, SplitRow, StationTile, StatusBadge, Text, Touchable } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { size, spacing } from '@/theme';

import { useDescribeAllergens } from '../hooks/useDescribeAllergens';
import { type RowActions, RowActionSheet } from './RowActionSheet';

export function CourseDishRow({ dish, ...rowActions }: RowActions & { dish: RecipeSummary }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const allergenText = useDescribeAllergens()(dish);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Row gap="none" style={styles.row}>
      <Touchable onPress={() => setIsMenuOpen(true)} style={styles.dish}>
        <StationTile station={dish.station} size={36} />
        <SplitRow fill>
          <Column gap="none" align="flex-start" fill>
            <Text variant="title">{dish.name}</Text>
            {allergenText !== '' && (
              <Text variant="caption" color="textSecondary">
                {allergenText}
              </Text>
            )}
            {!dish.isCostComplete && <StatusBadge status="flag.costIncomplete" />}
          </Column>
          {dish.isCostComplete && (
            <Column gap="none" align="flex-end">
              <Amount amount={formatMoney(dish.costPerPortion)} caption={t('library.perPortion')} />
            </Column>
          )}
        </SplitRow>
      </Touchable>
      <IconButton icon={X} label={t('common.removeNamed', { name: dish.name })} onPress={rowActions.onRemove} />
      {isMenuOpen && (
        <RowActionSheet
          {...rowActions}
          title={dish.name}
          editLabel={t('library.editRecipe')}
          onEdit={() => navigation.navigate('RecipeEditor', { recipeId: dish.id })}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginEnd: -spacing.sm, paddingVertical: spacing.xxs },
  dish: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: size.touchTargetMin },
});
