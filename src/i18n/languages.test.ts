import { getLocaleTag, resolveLanguage } from './languages';

it.each([
  [['de-AT', 'en-US'], 'de'],
  [['fi-FI', 'sv-FI'], 'sv'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['fi-FI'], 'en'],
])('resolves the phone languages %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(null, { languageTags })).toBe(expected);
});

it('prefers the selected language to the phone language', () => {
  expect(resolveLanguage('ja', { languageTags: ['de-DE'] })).toBe('ja');
});

it.each([
  ['de', 'CH', 'de-CH'],
  ['ar', 'MA', 'ar-MA'],
  ['ar', 'IE', 'ar-EG'],
  ['fr', null, 'fr'],
])('combines %s and the region %s as %s', (language, regionCode, expected) => {
  expect(getLocaleTag(language, regionCode)).toBe(expected);
});
