import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { BusinessProfileScreen } from './BusinessProfileScreen';

async function pickLogo(uploadFailures) {
  const { fakeApi } = await renderScreen(BusinessProfileScreen);
  uploadFailures.forEach((failure) => fakeApi.failNextCall('POST /media', failure));
  await pressButton('Add an image');
  await pressButton('Choose from gallery');
  return fakeApi;
}

async function saveForm(fakeApi) {
  await pressButton('Save');
  await screen.findByText('Previous screen');
  return fakeApi.getCalls('PATCH /business')[0].body;
}

it('saves only the changed fields', async () => {
  const { fakeApi } = await renderScreen(BusinessProfileScreen);
  await userEvent.paste(await screen.findByLabelText('Town or city'), 'Berlin');
  expect(await saveForm(fakeApi)).toEqual({ city: 'Berlin' });
});

it('proposes tax settings after a change of country', async () => {
  const { onNavigate } = await renderScreen(BusinessProfileScreen);
  await pressButton(/Country/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Germany' }));
  await pressButton('Save');
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('TaxSettings', { shouldPropose: true }));
});

it('asks before discarding changes', async () => {
  await renderScreen(BusinessProfileScreen);
  await userEvent.paste(await screen.findByLabelText('Business name'), 'Quay Kitchen');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('retries a failing upload three times', async () => {
  const fakeApi = await pickLogo([500, 500, 500, 500]);
  await screen.findByText(/Upload failed/);
  expect(fakeApi.getCalls('POST /media')).toHaveLength(4);
});

it('does not retry a refused upload', async () => {
  const fakeApi = await pickLogo([422]);
  await screen.findByText(/Upload failed/);
  expect(fakeApi.getCalls('POST /media')).toHaveLength(1);
});

it('saves the logo after a manual retry', async () => {
  const fakeApi = await pickLogo([422]);
  await pressButton('Try again');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Change' })).toBeEnabled());
  expect(await saveForm(fakeApi)).toEqual({ logoId: expect.any(String) });
});
