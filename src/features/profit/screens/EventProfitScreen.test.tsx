import { createFakeApi } from '@dev/fakeApi';
import { buildEventProfit, buildProfitAndLoss } from '@dev/fakeApi/routes/profit';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { EventProfitScreen } from './EventProfitScreen';

const params = { eventId: 'event-1' };

function renderProfit(overrides) {
  return renderScreen(EventProfitScreen, {
    params,
    fakeApi: createFakeApi({ eventProfit: buildEventProfit(overrides) }),
  });
}

it('describes the waterfall in text', async () => {
  await renderProfit();
  const name = 'Revenue €6,960, Food −€1,790, Labour −€1,882, Supplies −€660, Profit €2,628';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

it('labels a negative result as a loss', async () => {
  await renderProfit({ actual: buildProfitAndLoss({ profit: '-120.00', marginPercent: '-1.7' }) });
  expect(await screen.findByText('Expected loss, before VAT')).toBeOnTheScreen();
});

it('shows the projected profit while guests are undecided', async () => {
  await renderProfit({ undecidedCount: 64, projected: buildProfitAndLoss({ profit: '2100.00' }) });
  expect(await screen.findByText(/^Projected profit is €2,100.00 with 64 undecided/)).toBeOnTheScreen();
});

it('names an incomplete dish', async () => {
  await renderProfit({ actual: buildProfitAndLoss({ incompleteDishNames: ['Posset'] }) });
  expect(await screen.findByText(/leaves out: Posset/)).toBeOnTheScreen();
});

it('opens the recipe of a dish from the food cost', async () => {
  const { onNavigate } = await renderProfit();
  await pressButton(/^Food/);
  await pressButton(/^Short rib/);
  expect(onNavigate).toHaveBeenCalledWith('RecipeEditor', { recipeId: 'recipe-1' });
});

it('lists a supply cost after it is added', async () => {
  await renderProfit();
  await pressButton('Add a supply cost');
  await userEvent.paste(await screen.findByLabelText('Description'), 'Ice');
  await userEvent.paste(screen.getByLabelText('Amount'), '40');
  await pressButton('Save');
  expect(await screen.findByText('Linen, Ice')).toBeOnTheScreen();
});

it('opens the form from the Supplies row while there is no supply cost', async () => {
  await renderProfit({ supplyCosts: [] });
  await pressButton(/^Supplies/);
  expect(await screen.findByLabelText('Description')).toBeOnTheScreen();
});

it('sends only the edited field of a supply cost', async () => {
  const { fakeApi } = await renderProfit();
  await pressButton(/^Supplies/);
  await pressButton(/^Linen/);
  await userEvent.paste(await screen.findByLabelText('Amount'), '40');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(fakeApi.getCalls('PATCH /supply-costs/:id')[0].body).toEqual({ amount: '40' });
});

it('shows "Not available" when the server refuses the role', async () => {
  const fakeApi = createFakeApi();
  fakeApi.failNextCall('GET /events/:id/profit', 403);
  await renderScreen(EventProfitScreen, { params, role: 'crew', fakeApi });
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
