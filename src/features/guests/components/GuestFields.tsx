import { useTranslation } from 'react-i18next';

import type { Guest, PlateCount } from '@/api';
import type { ApiForm } from '@/components';

export type GuestValues = Pick<Guest, 'name' | 'email' | 'rsvp' | 'mealRecipeId' | 'dietary'>;

export const RSVP_VALUES = ['yes', 'no', 'invited'] as const;

export function pickGuestValues({ name, email, rsvp, mealRecipeId, dietary }: GuestValues): GuestValues {
  return { name, email, rsvp, mealRecipeId, dietary };
}

export function GuestFields({ form, meals }: { form: ApiForm<GuestValues>; meals: PlateCount[] }) {
  const { t } = useTranslation();
  const rsvpOptions = RSVP_VALUES.map((value) => ({ value, label: t(`guests.rsvp.${value}`) }));
  const mealOptions = [
    ...meals.map((meal) => ({ value: meal.recipeId, label: meal.name })),
    { value: null, label: t('guests.undecided') },
  ];
  return (
    <>
      <form.AppField name="name">
        {(field) => <field.TextField label={t('common.fullName')} autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name="email">
        {(field) => <field.TextField label={t('common.email')} inputMode="email" />}
      </form.AppField>
      <form.AppField name="rsvp">
        {(field) => <field.ChipField label={t('guests.form.answer')} options={rsvpOptions} />}
      </form.AppField>
      {meals.length > 0 && (
        <form.AppField name="mealRecipeId">
          {(field) => <field.ChipField label={t('guests.form.meal')} options={mealOptions} />}
        </form.AppField>
      )}
      <form.AppField name="dietary">
        {(field) => <field.TextField label={t('guests.form.dietary')} multiline />}
      </form.AppField>
    </>
  );
}
