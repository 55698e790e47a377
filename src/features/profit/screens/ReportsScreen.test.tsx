import { createFakeApi } from '@dev/fakeApi';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { ReportsScreen } from './ReportsScreen';

it('shows the margin of each month and package', async () => {
  await renderScreen(ReportsScreen);
  expect(await screen.findAllByText('37.8% margin')).toHaveLength(2);
});

it('loads a calendar year', async () => {
  const year = String(new Date().getFullYear() - 1);
  await renderScreen(ReportsScreen);
  await pressButton('Last 12 months');
  await userEvent.press(await screen.findByRole('radio', { name: year }));
  expect(await screen.findByText(`January ${year}`)).toBeOnTheScreen();
});

it('explains a period without events', async () => {
  await renderScreen(ReportsScreen, { fakeApi: createFakeApi({ reportEventCount: 0 }) });
  expect(await screen.findByText('No events in this period')).toBeOnTheScreen();
});
