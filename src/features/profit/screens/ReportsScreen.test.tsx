import { createFakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { ReportsScreen } from './ReportsScreen';

it('shows the margin of each month and package', async () => {
  await renderScreen(ReportsScreen);
  expect(await screen.findAllByText('37.8% margin')).toHaveLength(2);
});

it('loads the previous year', async () => {
  const fakeApi = createFakeApi();
  await renderScreen(ReportsScreen, { fakeApi });
  await userEvent.press(screen.getByRole('button', { name: 'Previous year' }));
  const currentYear = fakeApi.getCalls('GET /reports/profit')[0].query.year;
  expect(await screen.findByText(`January ${currentYear - 1}`)).toBeOnTheScreen();
});

it('explains a year without events', async () => {
  await renderScreen(ReportsScreen, { fakeApi: createFakeApi({ reportEventCount: 0 }) });
  expect(await screen.findByText('Nothing to report for this year')).toBeOnTheScreen();
});
