import { buildFieldError } from '@dev/fakeApi';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { StockItemScreen } from './StockItemScreen';

const params = { itemId: 'item-1' };

async function submitQuantity(action, label, quantity) {
  await pressButton(action);
  await userEvent.paste(await screen.findByLabelText(label), quantity);
  await pressButton('Save');
}

it('shows the counted quantity after saving', async () => {
  await renderScreen(StockItemScreen, { params });
  await submitQuantity('Count', 'Quantity counted', '7.5');
  expect(await screen.findByText('7.5 kg')).toBeOnTheScreen();
});

it('keeps a rejected waste quantity with its error', async () => {
  const { fakeApi } = await renderScreen(StockItemScreen, { params });
  fakeApi.failNextCall('POST /stock-items/waste', buildFieldError('qty', 'More than is in stock.'));
  await submitQuantity('Waste', 'Quantity wasted', '11');
  expect(await screen.findByText('More than is in stock.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity wasted')).toHaveDisplayValue('11');
});
