import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useTranslation } from 'react-i18next';

import { type ListRecipesApiArg, usePagedQuery } from '@/api';
import { Button, Chip, QueryList, SearchInput, stationIcons, STATIONS, useSearch } from '@/components';
import { useAppNavigation } from '@/navigation';

import { useListFilters } from '../hooks/useListFilters';
import { FilterGroup } from './FilterGroup';
import { ListToolbar } from './ListToolbar';
import { RecipeRow } from './RecipeRow';

export function RecipeList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { search, searchInputProps } = useSearch();
  const { filters, isFiltered, clearFilters, getChipProps, noMatchesState } = useListFilters<ListRecipesApiArg>();
  const importAction = { label: t('library.importRecipe'), onPress: () => navigation.navigate('RecipeImport') };
  const emptyState = {
    icon: CookingPot,
    title: t('library.noRecipesTitle'),
    message: t('library.noRecipesMessage'),
    action: { label: t('library.newRecipe'), onPress: () => navigation.navigate('RecipeEditor') },
    children: <Button variant="plain" {...importAction} />,
  };
  return (
    <QueryList
      query={usePagedQuery('listRecipes', { search, ...filters })}
      search={search}
      variant="rows"
      emptyState={isFiltered ? noMatchesState : emptyState}
      renderItem={(recipe) => (
        <RecipeRow recipe={recipe} onPress={() => navigation.navigate('RecipeEditor', { recipeId: recipe.id })} />
      )}
      header={
        <ListToolbar
          searchInput={<SearchInput label={t('library.searchRecipes')} {...searchInputProps} />}
          importAction={importAction}
          isFiltered={isFiltered}
          onClearFilters={clearFilters}
        >
          <FilterGroup label={t('library.showOnly')}>
            <Chip label={t('library.archived')} {...getChipProps('isArchived', true)} />
          </FilterGroup>
          <FilterGroup label={t('library.station')}>
            {STATIONS.map((station) => (
              <Chip
                key={station}
                label={t(`stations.${station}`)}
                icon={stationIcons[station]}
                {...getChipProps('station', station)}
              />
            ))}
          </FilterGroup>
        </ListToolbar>
      }
    />
  );
}
