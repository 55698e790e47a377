import { useTranslation } from 'react-i18next';

import type { KitchenDish } from '@/api';
import { type Allergen, AllergenBadge, Row, StatusBadge, Text } from '@/components';

/** `matchedAllergens` are highlighted, because a dietary note mentions them. */
export function DishAllergens({ dish, matchedAllergens }: { dish: KitchenDish; matchedAllergens: Allergen[] }) {
  const { t } = useTranslation();
  if (dish.allergens.length === 0 && dish.allergensVerified) {
    return (
      <Text variant="bodySmall" color="textTertiary">
        {t('kitchen.noAllergensListed')}
      </Text>
    );
  }
  return (
    <Row gap="xs" wrap>
      {dish.allergens.map((allergen) => (
        <AllergenBadge
          key={allergen}
          allergen={allergen}
          tone={matchedAllergens.includes(allergen) ? 'danger' : undefined}
        />
      ))}
      {!dish.allergensVerified && <StatusBadge status="flag.notVerified" />}
    </Row>
  );
}
