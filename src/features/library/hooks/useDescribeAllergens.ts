import { useTranslation } from 'react-i18next';

import type { RecipeSummary } from '@/api';
import { useFormatAllergens } from '@/components';
import { joinDetails } from '@/i18n';

export function useDescribeAllergens(): (recipe: RecipeSummary) => string {
  const { t } = useTranslation();
  const formatAllergens = useFormatAllergens();
  return ({ allergens, allergensVerified }) =>
    joinDetails(formatAllergens(allergens), !allergensVerified && t('status.flag.notVerified'));
}
