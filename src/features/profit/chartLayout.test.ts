import { buildWaterfallBars, createVerticalScale } from './chartLayout';

const LOSS = { revenue: '100', food: '60', labour: '50', supplies: '15', profit: '-25' };

it('starts each cost where the previous bar ends, also below zero', () => {
  expect(buildWaterfallBars(LOSS).map(({ part, from, to }) => [part, from, to])).toEqual([
    ['revenue', 0, 100],
    ['food', 100, 40],
    ['labour', 40, -10],
    ['supplies', -10, -25],
    ['loss', 0, -25],
  ]);
});

it('fits revenue and a loss in the plot', () => {
  expect([100, 0, -25].map(createVerticalScale(buildWaterfallBars(LOSS), 250))).toEqual([0, 200, 250]);
});

it('puts zero at the bottom when every amount is zero', () => {
  const bars = buildWaterfallBars({ revenue: '0', food: '0', labour: '0', supplies: '0', profit: '0' });
  expect(createVerticalScale(bars, 100)(0)).toBe(100);
});
