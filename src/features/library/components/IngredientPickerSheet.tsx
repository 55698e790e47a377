import Carrot from 'lucide-react-native/icons/carrot';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { excludeRows, type Ingredient, usePagedQuery } from '@/api';
import { Button, QueryList, SearchInput, useSearch } from '@/components';

import { IngredientRow } from './IngredientRow';
import { NewIngredientSheet } from './NewIngredientSheet';
import { type PickerProps, PickerSheet } from './PickerSheet';

export function IngredientPickerSheet({ excludedIds, ...pickerProps }: PickerProps<Ingredient> & { title?: string }) {
  const { t } = useTranslation();
  const { search, searchInputProps } = useSearch();
  const query = usePagedQuery('listIngredients', { search });
  const [isCreating, setIsCreating] = useState(false);
  return (
    <PickerSheet title={t('library.addIngredient')} {...pickerProps}>
      {(selectIngredient) => (
        <>
          <QueryList
            query={excludeRows(query, excludedIds)}
            search={search}
            variant="rows"
            skeleton="textRows"
            header={
              <>
                <SearchInput label={t('library.searchIngredients')} {...searchInputProps} />
                <Button
                  label={search ? t('library.createNamed', { name: search }) : t('library.newIngredient')}
                  icon={Plus}
                  variant="secondary"
                  isSmall
                  onPress={() => setIsCreating(true)}
                />
              </>
            }
            renderItem={(item) => <IngredientRow ingredient={item} onPress={() => selectIngredient(item)} />}
            emptyState={{ icon: Carrot, title: t('library.nothingToAdd') }}
          />
          {isCreating && (
            <NewIngredientSheet
              name={searchInputProps.value.trim()}
              onClose={(createdIngredient) => {
                setIsCreating(false);
                if (createdIngredient) {
                  selectIngredient(createdIngredient);
                }
              }}
            />
          )}
        </>
      )}
    </PickerSheet>
  );
}
