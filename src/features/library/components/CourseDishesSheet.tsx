import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { excludeRows, type RecipeSummary, usePagedQuery } from '@/api';
import { Button, OptionRow, QueryList, SearchInput, Sheet, StationTile, useSearch } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { useDescribeAllergens } from '../hooks/useDescribeAllergens';

type CourseDishesSheetProps = {
  title: string;
  dishes: RecipeSummary[];
  excludedIds: readonly string[];
  onChange: (dishes: RecipeSummary[]) => void;
  onClose: () => void;
};

/** Lists the recipes with a checkbox each, which adds the recipe to `dishes` or removes it. */
export function CourseDishesSheet({ title, dishes, excludedIds, onChange, onClose }: CourseDishesSheetProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const describeAllergens = useDescribeAllergens();
  const { search, searchInputProps } = useSearch();
  const query = usePagedQuery('listRecipes', { search });

  function renderRecipe(recipe: RecipeSummary) {
    const isChecked = dishes.some(({ id }) => id === recipe.id);
    const costText = recipe.isCostComplete ? formatMoney(recipe.costPerPortion) : t('status.flag.costIncomplete');
    return (
      <OptionRow
        role="checkbox"
        title={recipe.name}
        subtitle={joinDetails(costText, describeAllergens(recipe))}
        leading={<StationTile station={recipe.station} />}
        isChecked={isChecked}
        onPress={() => onChange(isChecked ? dishes.filter(({ id }) => id !== recipe.id) : [...dishes, recipe])}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('common.done')} onPress={onClose} />} hasList>
      <QueryList
        query={excludeRows(query, excludedIds)}
        search={search}
        variant="rows"
        header={
          <>
            <SearchInput label={t('library.searchRecipes')} {...searchInputProps} />
            <Button
              label={t('library.newRecipe')}
              icon={Plus}
              variant="secondary"
              isSmall
              onPress={() => navigation.navigate('RecipeEditor')}
            />
          </>
        }
        renderItem={renderRecipe}
        emptyState={{ icon: CookingPot, title: t('library.nothingToAdd') }}
      />
    </Sheet>
  );
}
