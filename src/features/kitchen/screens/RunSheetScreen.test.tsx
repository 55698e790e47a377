import { createFakeApi } from '@dev/fakeApi';
import { buildRunSheetItem } from '@dev/fakeApi/routes/kitchen';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { RunSheetScreen } from './RunSheetScreen';

function renderRunSheet(runSheetItems = []) {
  return renderScreen(RunSheetScreen, { params: { eventId: 'event-1' }, fakeApi: createFakeApi({ runSheetItems }) });
}

async function submitNewStep() {
  await pressButton('Add step');
  await userEvent.paste(await screen.findByLabelText('What happens'), 'Light the chafers');
  await userEvent.paste(screen.getByLabelText('Minutes'), '20');
  await pressButton('Save');
}

it('fills an empty run sheet with the starter steps', async () => {
  await renderRunSheet();
  await pressButton('Start with the usual steps');
  expect(await screen.findByText('Load the van')).toBeOnTheScreen();
});

it('saves a step before the service with a negative offset', async () => {
  const { fakeApi } = await renderRunSheet();
  await submitNewStep();
  await screen.findByText('Light the chafers');
  expect(fakeApi.state.runSheetItems[0].offsetMin).toBe(-20);
});

it('moves a step to after the service', async () => {
  const { fakeApi } = await renderRunSheet([buildRunSheetItem({ offsetMin: -55 })]);
  await userEvent.press(await screen.findByText('Load the van'));
  await userEvent.press(await screen.findByRole('radio', { name: 'After service starts' }));
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(fakeApi.state.runSheetItems[0].offsetMin).toBe(55);
});

it('sends only the edited field of a step', async () => {
  const { fakeApi } = await renderRunSheet([buildRunSheetItem()]);
  await userEvent.press(await screen.findByText('Load the van'));
  await userEvent.paste(await screen.findByLabelText('What happens'), 'Load both vans');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(fakeApi.getCalls('PATCH /run-sheet-items/:id')[0].body).toEqual({ title: 'Load both vans' });
});

it('keeps the input and asks for a connection when the server is unreachable', async () => {
  const { fakeApi } = await renderRunSheet();
  fakeApi.failNextCall('POST /run-sheet-items', 'timeout');
  await submitNewStep();
  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('What happens')).toHaveDisplayValue('Light the chafers');
});
