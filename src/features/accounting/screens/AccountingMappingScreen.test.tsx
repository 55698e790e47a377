import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { AccountingMappingScreen } from './AccountingMappingScreen';

it('shows the error beside a rate that has no tax code', async () => {
  await renderScreen(AccountingMappingScreen);
  await userEvent.press(await screen.findByLabelText('Save and sync'));
  expect(await screen.findByText('Choose one from the list.')).toBeOnTheScreen();
  expect(screen.getByText('Check the highlighted fields.')).toBeOnTheScreen();
});

it('saves the chosen tax code', async () => {
  const { fakeApi } = await renderScreen(AccountingMappingScreen);
  await pressButton(/VAT at 9%/);
  await userEvent.press(await screen.findByText('Second reduced rate'));
  await userEvent.press(screen.getByLabelText('Save and sync'));
  await screen.findByText('Saved');
  expect(fakeApi.state.accountingMapping.taxMappings).toEqual([{ taxRate: '9', taxCodeId: 'TAX003' }]);
});
