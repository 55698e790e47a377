import type { TFunction } from 'i18next';

import { parseDecimal, toAsciiDigits } from './numberParsing';

/** A decimal string from the API, or a count. */
type Numeric = string | number;
type Unit = 'g' | 'kg' | 'ml' | 'l' | 'each';

const MINUS_SIGN = '\u2212';

export function createNumberFormats({ localeTag, currency, t }: { localeTag: string; currency: string; t: TFunction }) {
  function createFormat(options: Intl.NumberFormatOptions): (value: Numeric) => string {
    let formatter: Intl.NumberFormat | undefined;
    return (value) =>
      (formatter ??= new Intl.NumberFormat(localeTag, options)).format(Number(value)).replace('-', MINUS_SIGN);
  }

  const formatMoney = createFormat({ style: 'currency', currency });
  const formatSmallMoney = createFormat({ style: 'currency', currency, maximumFractionDigits: 6 });
  const formatNumber = createFormat({ maximumFractionDigits: 3 });
  const formatInput = createFormat({ useGrouping: false, maximumFractionDigits: 6 });
  const formatRatio = createFormat({ style: 'percent', maximumFractionDigits: 3 });
  const formatWholeRatio = createFormat({ style: 'percent' });
  const decimalSeparator = formatInput(1.5).charAt(1);

  return {
    formatNumber,
    /** With minor units, for breakdowns and documents. */
    formatMoney,
    /** In whole currency units, for summaries. */
    formatWholeMoney: createFormat({ style: 'currency', currency, minimumFractionDigits: 0, maximumFractionDigits: 0 }),
    /** A cost or payment shown as a subtraction. */
    formatDeduction: (amount: Numeric) => formatMoney(0 - Number(amount)),
    /** Keeps the decimals of a price per gram or millilitre. */
    formatUnitCost: (amount: Numeric) => (Number(amount) < 0.1 ? formatSmallMoney(amount) : formatMoney(amount)),
    formatPercent: (percent: Numeric) => formatRatio(Number(percent) / 100),
    formatWholePercent: (percent: Numeric) => formatWholeRatio(Number(percent) / 100),
    formatQuantity: (quantity: Numeric, unit: Unit) =>
      t(`units.quantity.${unit}`, { quantity: formatNumber(quantity) }),
    getCurrencySymbol: () => toAsciiDigits(formatMoney(0)).replace(/0([.,٫]0+)?|[\s\u200E\u200F]/g, ''),
    /** Localizes a decimal string character by character, so trailing zeros and precision are kept. */
    formatDecimalInput: (value: string) =>
      value.replace('.', decimalSeparator).replace(/\d/g, (digit) => formatInput(digit)),
    /** Pads a decimal string to the currency's minor units, because the API trims the zeros of a unit price. */
    padMinorUnits(value: string): string {
      const digitCount = toAsciiDigits(formatMoney(0)).replace(/\D/g, '').length - 1;
      return value.replace(
        /^(\d+\.)(\d+)$/,
        (_match, whole: string, fraction: string) => whole + fraction.padEnd(digitCount, '0'),
      );
    },
    parseDecimalInput: (text: string) => parseDecimal(text, decimalSeparator),
  };
}
