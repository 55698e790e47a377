import { buildFieldError, createFakeApi } from '@dev/fakeApi';
import { buildRecipe } from '@dev/fakeApi/routes/library';
import { buildPackageOffer, buildPrefill } from '@dev/fakeApi/routes/requests';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { RequestEditorScreen } from './RequestEditorScreen';

const renderEditor = (params, state) => renderScreen(RequestEditorScreen, { params, fakeApi: createFakeApi(state) });

async function saveRequest(fakeApi, route = 'PATCH /requests/:id') {
  await pressButton('Save');
  await screen.findByText('Saved');
  return fakeApi.getCalls(route)[0].body;
}

it('sends only the edited answer', async () => {
  const { fakeApi } = await renderEditor({ requestId: 'request-1' });
  await userEvent.paste(await screen.findByLabelText('Price per head'), '49.50');
  expect(await saveRequest(fakeApi)).toEqual({ pricePerHead: '49.50' });
});

it('adds a recipe from outside the package', async () => {
  const recipes = [buildRecipe({ id: 'oysters', name: 'Oysters' })];
  const { fakeApi } = await renderEditor({ requestId: 'request-1' }, { recipes });
  await pressButton('Add a dish to Starter');
  await userEvent.press(await screen.findByText('Oysters'));
  await screen.findByRole('checkbox', { name: /Oysters/ });
  expect((await saveRequest(fakeApi)).courses[0].recipeIds).toEqual(['salmon', 'oysters']);
});

it('replaces the price and courses when the package changes', async () => {
  const [starter] = buildPrefill().courses;
  const { fakeApi } = await renderEditor(
    { requestId: 'request-1' },
    {
      prefill: buildPrefill({ courses: [starter, { ...starter, name: 'Main' }] }),
      packageOffers: [buildPackageOffer({ id: 'package-2', name: 'Working Lunch', pricePerHead: '18.50' })],
    },
  );
  await userEvent.press(await screen.findByText('Change package'));
  await userEvent.press(screen.getByRole('radio', { name: /Working Lunch/ }));
  expect(await saveRequest(fakeApi)).toMatchObject({ pricePerHead: '18.50', courses: [{ recipeIds: [] }] });
});

it('links a new request to the lead that it started from', async () => {
  const { fakeApi } = await renderEditor({ leadId: 'lead-1' });
  expect(await saveRequest(fakeApi, 'POST /requests')).toMatchObject({ leadId: 'lead-1' });
});

async function saveWithCourseError() {
  const { fakeApi } = await renderEditor({ eventId: 'event-1' });
  fakeApi.failNextCall('POST /requests', buildFieldError('courses[0]', 'Choose 1 dish.'));
  await pressButton('Save');
}

it('shows a course’s error', async () => {
  await saveWithCourseError();
  expect(await screen.findByText('Choose 1 dish.')).toBeOnTheScreen();
});

it('keeps the answers after a refusal', async () => {
  await saveWithCourseError();
  await screen.findByText('Choose 1 dish.');
  expect(screen.getByLabelText('Venue')).toHaveDisplayValue('The Print Loft');
});

it('starts with the initial answers of its route', async () => {
  await renderScreen(RequestEditorScreen, { params: { initialAnswers: { endClient: 'Larkin Choir' } } });
  expect(await screen.findByLabelText('Who is the event for?')).toHaveDisplayValue('Larkin Choir');
});

it('preselects the only package', async () => {
  await renderEditor(undefined, { packageOffers: [buildPackageOffer({ pricePerHead: '18.50' })] });
  expect(await screen.findByLabelText('Price per head')).toHaveDisplayValue('18.50');
});
