import { MAX_JSON_LENGTH, offlineCacheSlice, storeResponses } from './offlineCacheSlice';

/** Stores each `[cacheKey, fraction of MAX_JSON_LENGTH]` in order, and returns the remaining keys. */
function storeEntries(...entries) {
  const actions = entries.map(([cacheKey, fraction]) =>
    storeResponses({ entries: { [cacheKey]: 'x'.repeat(MAX_JSON_LENGTH * fraction) }, receivedAt: '' }),
  );
  return Object.keys(actions.reduce(offlineCacheSlice.reducer, undefined).entries);
}

it('evicts the least recently stored response past the size limit', () => {
  expect(storeEntries(['tasks', 0.4], ['guests', 0.4], ['tasks', 0.4], ['events', 0.4])).toEqual(['tasks', 'events']);
});

it('keeps the other responses when one alone exceeds the size limit', () => {
  expect(storeEntries(['tasks', 0.1], ['guests', 1.1])).toEqual(['tasks']);
});
