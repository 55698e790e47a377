import { useDebounce } from 'use-debounce';

import { hasSameJson } from '@/components';

const PREVIEW_DELAY_MS = 300;

/** Returns `body` once its content has stopped changing. */
export function useDebouncedRequest<Body>(body: Body): Body {
  return useDebounce(body, PREVIEW_DELAY_MS, { equalityFn: hasSameJson })[0];
}
