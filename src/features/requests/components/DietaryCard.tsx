import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { RequestReview } from '@/api';
import { Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { NoteCard } from './NoteCard';

export function DietaryCard({ note, review }: { note: string; review: RequestReview }) {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  const matchLabels = review.allergenMatches.map(({ allergen, dishCount }) =>
    t('requests.detail.allergenDishCount', { allergen: t(`allergenNames.${allergen}`), count: dishCount }),
  );
  const tone = matchLabels.length > 0 ? 'danger' : 'warning';
  const unverifiedNames = review.dishes.filter((dish) => !dish.allergensVerified).map((dish) => dish.name);
  return (
    <NoteCard title={t('requests.detail.dietaryNote')} icon={TriangleAlert} note={note} tone={tone}>
      {matchLabels.length > 0 && (
        <Text variant="label" color={tone}>
          {joinDetails(...matchLabels)}
        </Text>
      )}
      {unverifiedNames.length > 0 && (
        <Text variant="bodySmall" color={tone}>
          {t('requests.detail.unverifiedDishes', { dishes: formatList(unverifiedNames) })}
        </Text>
      )}
    </NoteCard>
  );
}
