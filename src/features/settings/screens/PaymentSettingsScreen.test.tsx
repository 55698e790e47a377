import { buildFieldError } from '@dev/fakeApi';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { PaymentSettingsScreen } from './PaymentSettingsScreen';

it('shows a refused IBAN at its field and keeps the input', async () => {
  const { fakeApi } = await renderScreen(PaymentSettingsScreen);
  const message = 'This IBAN isn’t valid.';
  const refusal = buildFieldError('bankAccountNumber', message);
  fakeApi.failNextCall('PATCH /business/bank-details', refusal);
  await userEvent.paste(await screen.findByLabelText('IBAN or account number'), 'IE00');
  await pressButton('Save');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('IE00')).toBeOnTheScreen();
});

it('lets a manager save the deposit without loading the bank details', async () => {
  const { fakeApi } = await renderScreen(PaymentSettingsScreen, { role: 'manager' });
  await userEvent.paste(await screen.findByLabelText('Deposit'), '25');
  await pressButton('Save');
  await screen.findByText('Previous screen');
  expect(fakeApi.state.business.depositPercent).toBe('25');
  expect(fakeApi.getCalls('GET /business/bank-details')).toEqual([]);
});
