import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DishOffer, PrefilledCourse } from '@/api';
import {
  Button,
  Column,
  FieldErrorText,
  ListCard,
  ListRow,
  OptionRow,
  SectionHeader,
  useField,
  useFormatAllergens,
} from '@/components';
import { RecipePickerSheet } from '@/features/library';
import { joinDetails } from '@/i18n';

/** `isBespoke` lets an owner remove any dish and add any recipe. */
export function CourseField({ isBespoke }: { isBespoke: boolean }) {
  const { t } = useTranslation();
  const formatAllergens = useFormatAllergens();
  const { value: course, setValue } = useField<PrefilledCourse | undefined>();
  const [isAddingDish, setIsAddingDish] = useState(false);
  // After a change to a package with fewer courses, the field updates before its parent unmounts it.
  if (!course) {
    return null;
  }
  const { dishes, recipeIds, selectionCount } = course;
  const name = course.name || t('requests.form.menu');
  const isSingleChoice = selectionCount === 1 && !isBespoke;

  const toggleDish = (dishId: string) => {
    const toggledIds = recipeIds.includes(dishId) ? recipeIds.filter((id) => id !== dishId) : [...recipeIds, dishId];
    setValue({ ...course, recipeIds: isSingleChoice ? [dishId] : toggledIds });
  };

  function renderDish(dish: DishOffer) {
    const subtitle = joinDetails(
      formatAllergens(dish.allergens),
      !dish.allergensVerified && t('requests.form.unverified'),
    );
    return selectionCount || isBespoke ? (
      <OptionRow
        key={dish.id}
        title={dish.name}
        subtitle={subtitle}
        role={isSingleChoice ? 'radio' : 'checkbox'}
        isChecked={recipeIds.includes(dish.id)}
        onPress={() => toggleDish(dish.id)}
      />
    ) : (
      <ListRow key={dish.id} title={dish.name} subtitle={subtitle} />
    );
  }

  return (
    <Column gap="sm">
      <SectionHeader
        title={name}
        detail={joinDetails(
          selectionCount ? t('requests.form.chooseCount', { number: selectionCount }) : t('requests.form.included'),
          course.isMealChoice && t('requests.form.mealChoice'),
        )}
      />
      <FieldErrorText />
      <ListCard>
        {dishes.map(renderDish)}
        {isBespoke && (
          <Button
            label={t('requests.form.addDish')}
            accessibilityLabel={t('requests.form.addDishTo', { course: name })}
            icon={Plus}
            variant="plain"
            onPress={() => setIsAddingDish(true)}
          />
        )}
      </ListCard>
      {isAddingDish && (
        <RecipePickerSheet
          excludedIds={dishes.map((dish) => dish.id)}
          onSelect={(recipe) =>
            setValue({ ...course, dishes: [...dishes, recipe], recipeIds: [...recipeIds, recipe.id] })
          }
          onClose={() => setIsAddingDish(false)}
        />
      )}
    </Column>
  );
}
