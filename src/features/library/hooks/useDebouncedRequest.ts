import { useDebounce } from 'use-debounce';

const PREVIEW_DELAY_MS = 300;

function hasSameContent(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Returns `body` once its content has stopped changing. */
export function useDebouncedRequest<Body>(body: Body): Body {
  return useDebounce(body, PREVIEW_DELAY_MS, { equalityFn: hasSameContent })[0];
}
