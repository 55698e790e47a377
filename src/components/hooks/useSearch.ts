import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DELAY_MS = 250;

/** Spread `searchInputProps` on a `SearchInput`, and pass the debounced `search` to the query and the `QueryList`. */
export function useSearch() {
  const [value, onChangeText] = useState('');
  const [search] = useDebounce(value.trim(), SEARCH_DELAY_MS);
  return { search: search || undefined, searchInputProps: { value, onChangeText } };
}
