import { buildFieldError, createFakeApi } from '@dev/fakeApi';
import { buildGuestDraft } from '@dev/fakeApi/routes/guests';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { GuestImportScreen } from './GuestImportScreen';

const IMPORT_ROUTE = 'POST /events/:id/guest-import';

async function renderReview(drafts) {
  const fakeApi = createFakeApi({ guestListReview: { drafts, ignoredHeadings: [] } });
  await renderScreen(GuestImportScreen, { params: { eventId: 'event-1' }, fakeApi });
  await userEvent.paste(screen.getByLabelText('Or paste a list'), 'Ann Lee');
  await pressButton('Continue');
  await screen.findByText('Check the list');
  return fakeApi;
}

it('saves no guest before the review ends', async () => {
  const fakeApi = await renderReview([buildGuestDraft()]);
  expect(fakeApi.state.guests).toHaveLength(0);
});

it('saves the reviewed guests', async () => {
  const fakeApi = await renderReview([buildGuestDraft({ dietary: 'no nuts' })]);
  await pressButton('Import 1 guest');
  await screen.findByText('1 guest imported');
  expect(fakeApi.state.guests).toMatchObject([{ name: 'Ann Lee', dietary: 'no nuts' }]);
});

it('blocks the import until an invalid row is left out', async () => {
  await renderReview([buildGuestDraft(), buildGuestDraft({ name: '', dietary: 'no nuts', error: 'Enter a name.' })]);
  expect(screen.getByRole('button', { name: 'Import 2 guests' })).toBeDisabled();
  await pressButton(/no nuts/);
  await pressButton('Leave out');
  expect(await screen.findByRole('button', { name: 'Import 1 guest' })).toBeEnabled();
});

it('shows a refusal at its row', async () => {
  const fakeApi = await renderReview([buildGuestDraft(), buildGuestDraft({ rowNumber: 7 })]);
  fakeApi.failNextCall(IMPORT_ROUTE, buildFieldError('guests[1].dietary', 'Too long.'));
  await pressButton('Import 2 guests');
  expect(await screen.findByText('Row 7: Too long.')).toBeOnTheScreen();
});

it('resumes a long list after a failure without repeating saved rows', async () => {
  const fakeApi = await renderReview(Array.from({ length: 301 }, () => buildGuestDraft()));
  fakeApi.failNextCall(IMPORT_ROUTE, 'slow');
  fakeApi.failNextCall(IMPORT_ROUTE, 500);
  await pressButton('Import 301 guests');
  await pressButton('Import 1 guest');
  await screen.findByText('1 guest imported');
  expect(fakeApi.state.guests).toHaveLength(301);
});
