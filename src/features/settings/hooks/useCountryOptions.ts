import { type RegionOption, useListCountriesQuery } from '@/api';

export function useCountryOptions(): RegionOption[] {
  return useListCountriesQuery().data ?? [];
}
