import { createFakeApi } from '@dev/fakeApi';
import { buildAllergenMatrix, buildDietaryNote } from '@dev/fakeApi/routes/guests';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen } from '@testing-library/react-native';

import { AllergensTab } from './AllergensTab';

const Tab = () => <AllergensTab eventId="event-1" />;

it('describes each dish row in words', async () => {
  await renderScreen(Tab);
  const name = 'Short rib · 50 plates · Contains: Milk, Celery · Guests at risk from: Milk';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

it('says when the allergen is in the guest’s own meal', async () => {
  const dietaryNotes = [buildDietaryNote({ severity: 'own_meal', mealName: 'Short rib' })];
  await renderScreen(Tab, { fakeApi: createFakeApi({ dietaryNotes }) });
  expect(await screen.findByText('In their own meal: Short rib')).toBeOnTheScreen();
});

it('lists an unmatched note under its own heading', async () => {
  const dietaryNotes = [buildDietaryNote(), buildDietaryNote({ severity: 'review', note: 'no kiwi' })];
  await renderScreen(Tab, { fakeApi: createFakeApi({ dietaryNotes }) });
  expect(await screen.findByRole('heading', { name: '1 note to read' })).toBeOnTheScreen();
  expect(screen.getByText('“no kiwi”')).toBeOnTheScreen();
});

it('shows the client’s note to crew', async () => {
  const dietaryNotes = [buildDietaryNote({ guestId: null, guestName: '' })];
  await renderScreen(Tab, { role: 'crew', fakeApi: createFakeApi({ dietaryNotes }) });
  expect(await screen.findByText('Client’s note')).toBeOnTheScreen();
});

it('warns about a dish that is not verified', async () => {
  const rows = [{ recipeId: 'soup', name: 'Soup', allergens: [], allergensVerified: false, portions: 50 }];
  await renderScreen(Tab, { fakeApi: createFakeApi({ allergenMatrix: buildAllergenMatrix({ rows }) }) });
  expect(await screen.findByText(/may contain other allergens/)).toBeOnTheScreen();
});

it('offers a retry instead of an empty list when the notes fail to load', async () => {
  const fakeApi = createFakeApi({ dietaryNotes: [buildDietaryNote()] });
  fakeApi.failNextCall('GET /events/:id/dietary-notes', 500);
  await renderScreen(Tab, { fakeApi });
  await pressButton('Try again');
  expect(await screen.findByText('Ann Lee')).toBeOnTheScreen();
});
