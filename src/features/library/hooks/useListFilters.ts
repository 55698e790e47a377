import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '@/components';

export function useListFilters<Filters extends object>() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<Partial<Filters>>({});
  const clearFilters = () => setFilters({});
  const noMatchesState: EmptyStateProps = { icon: SlidersHorizontal, title: t('common.noMatches') };

  /** Returns the props of a `Chip` that sets the filter `name` to `value`, or unsets it when pressed again. */
  function getChipProps<Name extends keyof Filters>(name: Name, value: Filters[Name]) {
    const isSelected = filters[name] === value;
    const onPress = () => setFilters({ ...filters, [name]: isSelected ? undefined : value });
    return { role: 'checkbox' as const, isSelected, onPress };
  }

  const isFiltered = Object.values(filters).some((value) => value !== undefined);
  return { filters, isFiltered, clearFilters, getChipProps, noMatchesState };
}
