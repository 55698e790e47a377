import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n';

import type { Allergen } from './allergens';

export function useFormatAllergens(): (allergens: readonly Allergen[]) => string {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  return (allergens) => formatList(allergens.map((allergen) => t(`allergenNames.${allergen}`)));
}
