import { buildProfitAndLoss } from '@dev/fakeApi/routes/profit';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';

import { WaterfallChart } from './WaterfallChart';

const Chart = () => <WaterfallChart amounts={buildProfitAndLoss()} />;

async function renderChart({ chartWidth, labelWidth }) {
  await renderScreen(Chart);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: chartWidth } } });
  fireEvent(screen.getByText('Supplies'), 'layout', { nativeEvent: { layout: { width: labelWidth } } });
}

it('draws columns while every label fits its column', async () => {
  await renderChart({ chartWidth: 300, labelWidth: 50 });
  expect(screen.queryByTestId('waterfall-rows')).not.toBeOnTheScreen();
});

it('draws rows when a label is wider than its column', async () => {
  await renderChart({ chartWidth: 300, labelWidth: 70 });
  expect(screen.getByTestId('waterfall-rows')).toBeOnTheScreen();
});
