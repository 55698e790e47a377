import type { ProfitAndLoss } from '@/api';

export const COST_PARTS = ['food', 'labour', 'supplies'] as const;

export type ProfitPart = 'revenue' | (typeof COST_PARTS)[number] | 'profit' | 'loss';
export type ProfitAmounts = Pick<ProfitAndLoss, Exclude<ProfitPart, 'loss'>>;
/** A bar that spans the values from `from` to `to`. They position it and are never shown. */
export type Bar = { part: ProfitPart; columnIndex: number; from: number; to: number };
export type LabelledBar = Bar & { name: string; amountText: string };

export function getResultPart(profit: string): 'profit' | 'loss' {
  return Number(profit) < 0 ? 'loss' : 'profit';
}

export function getResultColor(profit: string): 'danger' | 'textLink' {
  return getResultPart(profit) === 'loss' ? 'danger' : 'textLink';
}

/** Each cost hangs from the end of the bar before it, and the result stands on zero. */
export function buildWaterfallBars(amounts: ProfitAmounts): Bar[] {
  let remainder = Number(amounts.revenue);
  const bars: Bar[] = [{ part: 'revenue', columnIndex: 0, from: 0, to: remainder }];
  for (const part of COST_PARTS) {
    const from = remainder;
    remainder -= Number(amounts[part]);
    bars.push({ part, columnIndex: bars.length, from, to: remainder });
  }
  const part = getResultPart(amounts.profit);
  return [...bars, { part, columnIndex: bars.length, from: 0, to: Number(amounts.profit) }];
}

/** Returns a function from a value to its position, from 0 to 1, in the range that fits `bars` and zero. */
export function createRatioScale(bars: Bar[]): (value: number) => number {
  const values = [0, ...bars.flatMap(({ from, to }) => [from, to])];
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum || 1;
  return (value) => (value - minimum) / range;
}

/** Returns a function from a value to its distance below the top of a plot that fits `bars` and zero. */
export function createVerticalScale(bars: Bar[], plotHeight: number): (value: number) => number {
  const getRatio = createRatioScale(bars);
  return (value) => plotHeight * (1 - getRatio(value));
}
