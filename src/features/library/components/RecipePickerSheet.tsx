import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useTranslation } from 'react-i18next';

import { excludeRows, type RecipeSummary, usePagedQuery } from '@/api';
import { QueryList, SearchInput, useSearch } from '@/components';
import { useAppNavigation } from '@/navigation';

import { type PickerProps, PickerSheet } from './PickerSheet';
import { RecipeRow } from './RecipeRow';

export function RecipePickerSheet({ excludedIds, ...pickerProps }: PickerProps<RecipeSummary>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { search, searchInputProps } = useSearch();
  const query = usePagedQuery('listRecipes', { search });

  function openNewRecipe(): void {
    pickerProps.onClose();
    navigation.navigate('RecipeEditor');
  }

  return (
    <PickerSheet title={t('library.addDish')} {...pickerProps}>
      {(selectRecipe) => (
        <QueryList
          query={excludeRows(query, excludedIds)}
          search={search}
          variant="rows"
          header={<SearchInput label={t('library.searchRecipes')} {...searchInputProps} />}
          renderItem={(recipe) => <RecipeRow recipe={recipe} onPress={() => selectRecipe(recipe)} />}
          emptyState={{
            icon: CookingPot,
            title: t('library.nothingToAdd'),
            action: { label: t('library.newRecipe'), onPress: openNewRecipe },
          }}
        />
      )}
    </PickerSheet>
  );
}
