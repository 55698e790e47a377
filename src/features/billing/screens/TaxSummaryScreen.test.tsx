import { createFakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { TaxSummaryScreen } from './TaxSummaryScreen';

it('shows the net sales of each rate', async () => {
  await renderScreen(TaxSummaryScreen);
  expect(await screen.findByText('On net sales of €2,900.00')).toBeOnTheScreen();
});

it('loads the chosen period', async () => {
  const fakeApi = createFakeApi();
  await renderScreen(TaxSummaryScreen, { fakeApi });
  await userEvent.press(screen.getByRole('radio', { name: 'Last year' }));
  const expectedQuery = { dateFrom: expect.stringMatching(/-01-01$/), dateTo: expect.stringMatching(/-12-31$/) };
  await waitFor(() => expect(fakeApi.getCalls('GET /tax-summary').at(-1).query).toEqual(expectedQuery));
});
