import { createFakeApi } from '@dev/fakeApi';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

async function submitCredentials(fakeApi, password = fakeApi.state.password) {
  await userEvent.paste(await screen.findByLabelText('Email'), fakeApi.state.account.email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await pressButton('Continue');
}

async function submitCode(code) {
  await userEvent.paste(await screen.findByLabelText('Six-digit code'), code);
  await pressButton('Verify and sign in');
}

it.each([
  ['owner', 'Library'],
  ['crew', 'Shifts'],
  ['booker', 'New request'],
])('opens the tabs of the %s role after the code is verified', async (role, expectedTab) => {
  const { fakeApi } = await renderApp({ role, isSignedIn: false });
  await submitCredentials(fakeApi);
  await submitCode(fakeApi.state.oneTimeCode);
  expect(await screen.findByRole('tab', { name: expectedTab })).toBeOnTheScreen();
});

it('stores the tokens in the keychain', async () => {
  const { fakeApi, deviceServices } = await renderApp({ isSignedIn: false });
  await submitCredentials(fakeApi);
  await submitCode(fakeApi.state.oneTimeCode);
  await screen.findByRole('tab', { name: 'More' });
  expect(await deviceServices.tokenStorage.load()).toEqual(fakeApi.state.tokens);
});

it('points an unknown account to the web sign-up', async () => {
  const { fakeApi } = await renderApp({ isSignedIn: false });
  await submitCredentials(fakeApi, 'incorrect password');
  expect(await screen.findByText(/don’t match an account.*Sign up on the web/)).toBeOnTheScreen();
});

it('offers a retry when the server is unreachable', async () => {
  const fakeApi = createFakeApi();
  fakeApi.failNextCall('POST /auth/login', 'timeout');
  await renderApp({ fakeApi, isSignedIn: false });
  await submitCredentials(fakeApi);
  await pressButton('Try again');
  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

it('shows the refusal of an incorrect code', async () => {
  const { fakeApi } = await renderApp({ isSignedIn: false });
  await submitCredentials(fakeApi);
  await submitCode('000000');
  expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();
});
