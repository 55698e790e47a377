import Carrot from 'lucide-react-native/icons/carrot';
import { useTranslation } from 'react-i18next';

import { type ListIngredientsApiArg, usePagedQuery } from '@/api';
import { allergenIcons, ALLERGENS, Button, Chip, QueryList, SearchInput, useSearch } from '@/components';
import { useAppNavigation } from '@/navigation';

import { useListFilters } from '../hooks/useListFilters';
import { FilterGroup } from './FilterGroup';
import { IngredientRow } from './IngredientRow';
import { ListToolbar } from './ListToolbar';

export function IngredientList({ suppliers }: { suppliers: string[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { search, searchInputProps } = useSearch();
  const { filters, isFiltered, clearFilters, getChipProps, noMatchesState } = useListFilters<ListIngredientsApiArg>();
  const importAction = { label: t('library.importPriceList'), onPress: () => navigation.navigate('PriceListImport') };
  const emptyState = {
    icon: Carrot,
    title: t('library.noIngredientsTitle'),
    message: t('library.noIngredientsMessage'),
    action: { label: t('library.addIngredient'), onPress: () => navigation.navigate('IngredientEditor') },
    children: <Button variant="plain" {...importAction} />,
  };
  return (
    <QueryList
      query={usePagedQuery('listIngredients', { search, ...filters })}
      search={search}
      variant="rows"
      skeleton="textRows"
      emptyState={isFiltered ? noMatchesState : emptyState}
      renderItem={(ingredient) => (
        <IngredientRow
          ingredient={ingredient}
          onPress={() => navigation.navigate('IngredientEditor', { ingredientId: ingredient.id })}
        />
      )}
      header={
        <ListToolbar
          searchInput={<SearchInput label={t('library.searchIngredients')} {...searchInputProps} />}
          importAction={importAction}
          isFiltered={isFiltered}
          onClearFilters={clearFilters}
        >
          <FilterGroup label={t('library.showOnly')}>
            <Chip label={t('library.noPrice')} {...getChipProps('hasPrice', false)} />
            <Chip label={t('status.flag.notVerified')} {...getChipProps('allergensVerified', false)} />
            <Chip label={t('library.archived')} {...getChipProps('isArchived', true)} />
          </FilterGroup>
          {suppliers.length > 0 && (
            <FilterGroup label={t('library.supplier')}>
              {suppliers.map((supplier) => (
                <Chip key={supplier} label={supplier} {...getChipProps('supplier', supplier)} />
              ))}
            </FilterGroup>
          )}
          <FilterGroup label={t('library.allergens')}>
            {ALLERGENS.map((allergen) => (
              <Chip
                key={allergen}
                label={t(`allergenNames.${allergen}`)}
                icon={allergenIcons[allergen]}
                {...getChipProps('allergen', allergen)}
              />
            ))}
          </FilterGroup>
        </ListToolbar>
      }
    />
  );
}
