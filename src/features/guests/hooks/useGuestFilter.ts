import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListGuestsApiArg, PlateCount } from '@/api';
import type { Option } from '@/components';

import { RSVP_VALUES } from '../components/GuestFields';

type FilterOption = Option<string> & { filters: ListGuestsApiArg };

/** Spread `chipRowProps` on a `ChipRow`, and pass `filters` to the guest query. */
export function useGuestFilter(meals: PlateCount[]) {
  const { t } = useTranslation();
  const [value, onChange] = useState('all');
  const options: FilterOption[] = [
    { value: 'all', label: t('common.all'), filters: {} },
    ...RSVP_VALUES.map((rsvp) => ({ value: rsvp, label: t(`guests.rsvp.${rsvp}`), filters: { rsvp } })),
    { value: 'hasNote', label: t('guests.withNote'), filters: { hasNote: true } },
  ];
  for (const { recipeId, name } of meals) {
    options.push({ value: recipeId, label: name, filters: { rsvp: 'yes', mealRecipeId: recipeId } });
  }
  if (meals.length > 0) {
    options.push({ value: 'undecided', label: t('guests.withoutMeal'), filters: { rsvp: 'yes', hasMeal: false } });
  }
  return {
    filters: options.find((option) => option.value === value)?.filters,
    chipRowProps: { options, value, onChange },
  };
}
