import { useTranslation } from 'react-i18next';

import type { Tone } from '@/theme';

import { Badge } from '../display/Badge';
import { type Allergen, allergenIcons } from './allergens';

export function AllergenBadge({ allergen, tone }: { allergen: Allergen; tone?: Tone }) {
  const { t } = useTranslation();
  return <Badge label={t(`allergenNames.${allergen}`)} icon={allergenIcons[allergen]} tone={tone} />;
}
