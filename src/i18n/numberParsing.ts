/** Arabic-Indic, Persian, Devanagari and full-width zero. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0xff10];

export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\uFF10-\uFF19]/g, (digit) => {
    const offsets = ZERO_CODE_POINTS.map((zero) => digit.charCodeAt(0) - zero);
    return String(offsets.find((offset) => offset >= 0 && offset <= 9));
  });
}

const GROUPED_WITH_COMMAS = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
const GROUPED_WITH_POINTS = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const UNGROUPED = /^(-?)(\d*)(?:[.,](\d*))?$/;

/**
 * Converts typed text to the API's decimal string, or null if it is not a number.
 *
 * The locale's group separator is read as one only where it forms valid groups. Elsewhere a single point or comma is
 * the decimal separator, because a phone's keypad may offer only the other locale's.
 */
export function parseDecimal(text: string, decimalSeparator: string): string | null {
  let normalized = toAsciiDigits(text)
    .replace(/[\s'’٬\u061C\u200E\u200F]/g, '')
    .replace(/[٫．]/, '.')
    .replace('−', '-');
  if (decimalSeparator === ',' && GROUPED_WITH_POINTS.test(normalized)) {
    normalized = normalized.replace(/\./g, '');
  } else if (decimalSeparator !== ',' && GROUPED_WITH_COMMAS.test(normalized)) {
    normalized = normalized.replace(/,/g, '');
  }
  const [, sign, integer, fraction] = UNGROUPED.exec(normalized) ?? [];
  if (!integer && !fraction) {
    return null;
  }
  return `${sign}${integer || '0'}${fraction ? `.${fraction}` : ''}`;
}
