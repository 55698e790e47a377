import {
  detectDirection,
  getFirstLetterDirection,
  isolateOpposingText,
  joinDetails,
  markDirection,
} from './textDirection';

describe('detectDirection', () => {
  it.each([
    ['We are fully booked.', 'rtl', 'ltr'],
    ['بدون nuts من فضلك.', 'ltr', 'rtl'],
    ['満席です。', 'rtl', 'ltr'],
  ])('gives "%s" its own direction in a %s layout', (text, fallback, expected) => {
    expect(detectDirection(text, fallback)).toBe(expected);
  });

  it('falls back for a sentence that starts with a name in another script', () => {
    expect(detectDirection('Halden Labs أرسلت طلبًا.', 'rtl')).toBe('rtl');
  });

  it('falls back for a text without letters', () => {
    expect(detectDirection('12 – 14', 'rtl')).toBe('rtl');
  });

  it('ignores isolated runs', () => {
    expect(detectDirection(joinDetails('Halden Labs', '٨٠ ضيفًا', 'Winter Table'), 'rtl')).toBe('rtl');
  });
});

it('keeps a typed account number from left to right', () => {
  expect(getFirstLetterDirection('93 11 52')).toBe('ltr');
});

describe('markDirection', () => {
  it('marks a right-to-left text that starts with a Latin letter', () => {
    expect(markDirection('Xero مشغول', 'rtl')).toBe('\u200FXero مشغول');
  });

  it('leaves a text whose first letter has the direction', () => {
    expect(markDirection('٣ طلبات', 'rtl')).toBe('٣ طلبات');
  });
});

describe('isolateOpposingText', () => {
  it('isolates each line', () => {
    expect(isolateOpposingText('No nuts.\nThanks!', 'rtl')).toBe('\u2068No nuts.\u2069\n\u2068Thanks!\u2069');
  });

  it('keeps an Arabic sentence that starts with a Latin word right to left', () => {
    expect(isolateOpposingText('Xero مشغول.', 'rtl')).toBe('\u2068\u200FXero مشغول.\u2069');
  });

  it('leaves text that has the direction of the sentence', () => {
    expect(isolateOpposingText('Fish & <chips>', 'ltr')).toBe('Fish & <chips>');
  });
});
