import { useTranslation } from 'react-i18next';

import type { Ingredient } from '@/api';
import { AllergenBadge, Amount, Badge, Column, ListRow, Row, SplitRow, StatusBadge } from '@/components';
import { useLocale } from '@/i18n';

export function IngredientRow({ ingredient, onPress }: { ingredient: Ingredient; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatUnitCost } = useLocale();
  const { allergens, allergensVerified, unit, unitCost } = ingredient;
  const allergenBadges = allergens.map((allergen) => <AllergenBadge key={allergen} allergen={allergen} />);
  const hasBadgeRow = allergens.length > 1 || !allergensVerified;
  return (
    <ListRow
      title={ingredient.name}
      subtitle={ingredient.supplier}
      onPress={onPress}
      trailing={
        <SplitRow justify="flex-end" wrap style={{ maxWidth: '100%' }}>
          {!hasBadgeRow && allergenBadges}
          <Column gap="none" align="flex-end">
            {unitCost === null ? (
              <Badge label={t('library.noPrice')} tone="warning" />
            ) : (
              <Amount variant="button" amount={formatUnitCost(unitCost)} caption={t(`units.per.${unit}`)} />
            )}
          </Column>
        </SplitRow>
      }
    >
      {hasBadgeRow && (
        <Row gap="xs" wrap>
          {allergenBadges}
          {!allergensVerified && <StatusBadge status="flag.notVerified" />}
        </Row>
      )}
    </ListRow>
  );
}
