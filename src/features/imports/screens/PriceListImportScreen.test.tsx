import { createFakeApi } from '@dev/fakeApi';
import { buildPriceListReview } from '@dev/fakeApi/routes/imports';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { PriceListImportScreen } from './PriceListImportScreen';

const APPLY_ROUTE = 'POST /price-list/apply';

async function renderReview(overrides) {
  const fakeApi = createFakeApi({ priceListReview: buildPriceListReview(overrides) });
  await renderScreen(PriceListImportScreen, { fakeApi });
  await pressButton('Choose a file');
  await screen.findByText('Check the changes');
  return fakeApi;
}

it('shows the old and new price', async () => {
  await renderReview();
  expect(await screen.findByText('€9.60')).toBeOnTheScreen();
  expect(screen.getByText(/was .?€8.00/)).toBeOnTheScreen();
});

it('lists the dishes that go over target', async () => {
  const dishesOverTarget = [{ id: 'recipe-1', name: 'Shortbread', previousPercent: '28', percent: '33.6' }];
  await renderReview({ dishesOverTarget });
  expect(await screen.findByText('Shortbread')).toBeOnTheScreen();
});

it('saves nothing during the review', async () => {
  const fakeApi = await renderReview();
  expect(fakeApi.getCalls(APPLY_ROUTE)).toEqual([]);
});

it('asks before leaving out rejected rows', async () => {
  const fakeApi = await renderReview({ counts: { new: 0, changed: 1, unchanged: 0, rejected: 2 } });
  await pressButton('Save 1 price');
  await screen.findByText('Leave out 2 rejected rows?');
  await pressButton('Continue');
  await screen.findByText('1 price saved');
  expect(fakeApi.getCalls(APPLY_ROUTE)[0].query).toEqual({ skipRejected: 'true' });
});

it('saves with the settings that were reviewed', async () => {
  const fakeApi = await renderReview();
  await pressButton(/Import settings/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Comma (1,25)' }));
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByText('Decimal separator', { hidden: true })).toBeNull());
  await pressButton('Save 1 price');
  await screen.findByText('1 price saved');
  const { query } = fakeApi.getCalls(APPLY_ROUTE)[0];
  expect(query).toMatchObject({ decimalSeparator: ',', nameColumn: '0', packPriceColumn: '1' });
});

it('leaves an unmapped column out of the query', async () => {
  const fakeApi = await renderReview();
  await pressButton(/Import settings/);
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByText('Decimal separator', { hidden: true })).toBeNull());
  await pressButton('Save 1 price');
  await screen.findByText('1 price saved');
  expect(fakeApi.getCalls(APPLY_ROUTE)[0].query).not.toHaveProperty('unitColumn');
});

it('keeps the review after a failed save', async () => {
  const fakeApi = await renderReview();
  fakeApi.failNextCall(APPLY_ROUTE, 500);
  await pressButton('Save 1 price');
  await screen.findByText('Something went wrong');
  expect(screen.getByRole('button', { name: 'Save 1 price' })).toBeOnTheScreen();
});
