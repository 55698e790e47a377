import { useTranslation } from 'react-i18next';

import {
  type EventDetail,
  useCreateEventDishMutation,
  useDeleteEventDishMutation,
  useUpdateEventDishMutation,
} from '@/api';
import { ChipRow, FormSheet, pickChanges, useApiForm, useOverlays } from '@/components';
import { RemoveButton } from '@/features/profit';
import { useLocale } from '@/i18n';

import { listCourseNames, listMenuDishes, type MenuDish } from '../menuDishes';
import { RecipeField } from './RecipeField';

type DishSheetProps = { event: EventDetail; dish?: MenuDish; onClose: () => void };

export function DishSheet({ event, dish, onClose }: DishSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { showToast } = useOverlays();
  const [createDish] = useCreateEventDishMutation();
  const [updateDish] = useUpdateEventDishMutation();
  const [deleteDish] = useDeleteEventDishMutation();
  const menuDishes = listMenuDishes(event);
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: {
      recipeId: dish?.recipeId ?? '',
      courseName: dish?.courseName ?? '',
      isMealChoice: dish?.isMealChoice ?? false,
      portionsOverride: dish?.portionsOverride ?? Number.NaN,
    },
    async onSubmit(values, savedValues) {
      await (dish
        ? updateDish({ id: dish.dishId, patchedEventDishRequest: pickChanges(values, savedValues) }).unwrap()
        : createDish({ newEventDishRequest: { ...values, eventId: event.id } }).unwrap());
      onClose();
      showToast(t('common.saved'));
    },
  });
  const courseOptions = listCourseNames(menuDishes)
    .filter(Boolean)
    .map((name) => ({ value: name, label: name }));
  const calculatedPortions = dish?.portionsOverride === null ? formatNumber(dish.portions) : undefined;
  const swapHelp = dish?.chosenCount ? t('events.menu.swapChosenHelp') : t('events.menu.swapHelp');
  return (
    <FormSheet
      title={dish?.name ?? t('events.menu.addDish')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        dish && (
          <RemoveButton name={dish.name} onRemove={() => deleteDish({ id: dish.dishId }).unwrap().then(onClose)} />
        )
      }
    >
      <form.AppField name="recipeId">
        {() => (
          <RecipeField
            label={t('events.menu.dish')}
            help={dish && swapHelp}
            initialName={dish?.name}
            excludedIds={menuDishes.map(({ recipeId }) => recipeId).filter((id) => id !== dish?.recipeId)}
          />
        )}
      </form.AppField>
      <form.AppField name="courseName">
        {(field) => (
          <>
            <field.TextField label={t('events.menu.course')} />
            <ChipRow options={courseOptions} value={field.state.value} onChange={field.handleChange} />
          </>
        )}
      </form.AppField>
      <form.AppField name="isMealChoice">
        {(field) => <field.SwitchField label={t('events.menu.mealChoice')} help={t('events.menu.mealChoiceHelp')} />}
      </form.AppField>
      <form.AppField name="portionsOverride">
        {(field) => (
          <field.IntegerField
            label={t('events.menu.portions')}
            help={t('events.menu.portionsHelp')}
            placeholder={calculatedPortions}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
