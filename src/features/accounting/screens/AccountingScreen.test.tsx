import { createFakeApi } from '@dev/fakeApi';
import { buildAccountingConnection, buildAccountingSync } from '@dev/fakeApi/routes/accounting';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { AccountingScreen } from './AccountingScreen';

it('says that a provider has no credentials on the server', async () => {
  await renderScreen(AccountingScreen);
  expect(await screen.findByText(/Not set up on this server/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Connect QuickBooks Online')).toBeNull();
});

it('opens the consent page in the system browser', async () => {
  const { deviceServices } = await renderScreen(AccountingScreen);
  await userEvent.press(await screen.findByLabelText('Connect Xero'));
  expect(await screen.findByText(/Allow access in your browser/)).toBeOnTheScreen();
  expect(deviceServices.openUrl).toHaveBeenCalledWith('https://provider.example/authorize');
});

it('offers to reconnect after the grant is revoked', async () => {
  const accountingConnection = buildAccountingConnection({ status: 'needs_reconnect' });
  const { deviceServices } = await renderScreen(AccountingScreen, { fakeApi: createFakeApi({ accountingConnection }) });
  await userEvent.press(await screen.findByLabelText('Reconnect'));
  await waitFor(() => expect(deviceServices.openUrl).toHaveBeenCalled());
});

it('shows the error of a failed record until it is retried', async () => {
  const fakeApi = createFakeApi({
    accountingConnection: buildAccountingConnection(),
    accountingSyncs: [buildAccountingSync({ status: 'failed', error: 'The period is closed.' })],
  });
  await renderScreen(AccountingScreen, { fakeApi });
  expect(await screen.findByText('The period is closed.')).toBeOnTheScreen();
  await userEvent.press(screen.getByLabelText(/^Retry/));
  await waitFor(() => expect(screen.queryByText('The period is closed.')).toBeNull());
});

it('disconnects after a confirmation', async () => {
  await renderScreen(AccountingScreen, {
    fakeApi: createFakeApi({ accountingConnection: buildAccountingConnection() }),
  });
  await userEvent.press(await screen.findByLabelText('More actions'));
  await userEvent.press(await screen.findByText('Disconnect'));
  await screen.findByText('Disconnect Xero?');
  await userEvent.press(screen.getByLabelText('Disconnect'));
  expect(await screen.findByLabelText('Connect Xero')).toBeOnTheScreen();
});
