import { createNumberFormats } from './numberFormats';

const createFormats = (localeTag, currency = 'EUR') => createNumberFormats({ localeTag, currency, t: (key) => key });

it.each([
  ['de-DE', '2,50', '2.50'],
  ['de-DE', '1.250,75', '1250.75'],
  ['de-DE', '1.250', '1250'],
  ['de-DE', '0.250', '0.250'],
  ['de-DE', '2.5', '2.5'],
  ['fr-FR', '1 250,75', '1250.75'],
  ['ar-EG', '٢٫٥٠', '2.50'],
  ['hi-IN', '1,25,000.5', '125000.5'],
  ['en-IE', '1,250', '1250'],
  ['en-IE', '-.5', '-0.5'],
])('parses %s input %s as %s', (localeTag, text, expected) => {
  expect(createFormats(localeTag).parseDecimalInput(text)).toBe(expected);
});

it.each(['', '-', 'ten', '1.2.3', '1.250,75', '1e5'])('rejects the English input "%s"', (text) => {
  expect(createFormats('en-IE').parseDecimalInput(text)).toBeNull();
});

it.each(['en-IE', 'de-DE', 'ar-EG', 'ru-RU'])('parses its own %s input text to the same value', (localeTag) => {
  const { formatDecimalInput, parseDecimalInput } = createFormats(localeTag);
  expect(['2.50', '1250.75', '1.250'].map((value) => parseDecimalInput(formatDecimalInput(value)))).toEqual([
    '2.50',
    '1250.75',
    '1.250',
  ]);
});

it('formats a currency without minor units', () => {
  expect(createFormats('en-US', 'JPY').formatMoney('120988')).toBe('¥120,988');
});

it('formats a deduction with a minus sign, not a hyphen', () => {
  expect(createFormats('en-IE').formatDeduction('218')).toBe('\u2212€218.00');
});

it('formats a zero deduction without a sign', () => {
  expect(createFormats('en-IE').formatDeduction('0.00')).toBe('€0.00');
});

it('pads a price to minor units without rounding it', () => {
  expect(['9.6', '0.0125', '42', ''].map(createFormats('de-DE').padMinorUnits)).toEqual(['9.60', '0.0125', '42', '']);
});
