import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { RequestReview } from '@/api';
import { Text } from '@/components';
import { useLocale } from '@/i18n';

import { NoteCard } from './NoteCard';

export function DietaryCard({ note, review }: { note: string; review: RequestReview }) {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  const tone = review.allergenMatches.length > 0 ? 'danger' : 'warning';
  const unverifiedNames = review.dishes.filter((dish) => !dish.allergensVerified).map((dish) => dish.name);
  return (
    <NoteCard title={t('requests.detail.dietaryNote')} icon={TriangleAlert} note={note} tone={tone}>
      {review.allergenMatches.map(({ allergen, dishNames }) => (
        <Text key={allergen} variant="label" color={tone}>
          {t('requests.detail.allergenDishes', {
            allergen: t(`allergenNames.${allergen}`),
            dishes: formatList(dishNames),
          })}
        </Text>
      ))}
      {unverifiedNames.length > 0 && (
        <Text variant="bodySmall" color={tone}>
          {t('requests.detail.unverifiedDishes', { dishes: formatList(unverifiedNames) })}
        </Text>
      )}
    </NoteCard>
  );
}
