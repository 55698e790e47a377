import { createFakeApi, FakeApiError } from '@dev/fakeApi';
import { buildShift } from '@dev/fakeApi/routes/staffing';
import { buildTeamMember } from '@dev/fakeApi/routes/team';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { StaffTab } from './StaffTab';

function renderStaffTab(shifts) {
  const fakeApi = createFakeApi({ shifts, teamMembers: [buildTeamMember({ id: 'kit', hourlyRate: '18.50' })] });
  return renderScreen(() => <StaffTab eventId="event-1" />, { fakeApi });
}

async function chooseKitForShift() {
  await userEvent.press(await screen.findByText('Unassigned'));
  await pressButton('Person');
  await userEvent.press(await screen.findByRole('radio', { name: /Kit Moran/ }));
}

it('names the day on which an overnight shift ends', async () => {
  await renderStaffTab([buildShift({ start: '2027-01-12T18:00:00Z', end: '2027-01-13T02:00:00Z' })]);
  expect(await screen.findByText(/18:00 – Wed 0?2:00/)).toBeOnTheScreen();
});

it('adds several unassigned shifts around the service time', async () => {
  const { fakeApi } = await renderStaffTab([]);
  await pressButton('Add shift');
  await userEvent.paste(await screen.findByLabelText('Hourly rate'), '17');
  await userEvent.paste(screen.getByLabelText('People needed'), '3');
  await pressButton('Save');
  expect(await screen.findByText('3 to fill')).toBeOnTheScreen();
  expect(fakeApi.getCalls('POST /shifts')[0].body).toMatchObject({ startTime: '09:30', endTime: '15:30' });
});

it('fills in the rate of the chosen person', async () => {
  await renderStaffTab([buildShift()]);
  await chooseKitForShift();
  expect(await screen.findByLabelText('Hourly rate')).toHaveDisplayValue('18.50');
});

it('saves an overlapping shift after a confirmation', async () => {
  const { fakeApi } = await renderStaffTab([buildShift()]);
  fakeApi.failNextCall('PUT /shifts/:id', new FakeApiError(409, 'shift_overlap', 'Kit Moran is already working.'));
  await chooseKitForShift();
  await pressButton('Save');
  await pressButton('Assign anyway');
  await screen.findByText('Saved');
  expect(fakeApi.getCalls('PUT /shifts/:id').map(({ body }) => body.allowOverlap)).toEqual([false, true]);
});

it('removes a shift after a confirmation', async () => {
  await renderStaffTab([buildShift()]);
  await userEvent.press(await screen.findByText('Unassigned'));
  await pressButton('Remove');
  await screen.findByText('Remove this shift?');
  await pressButton('Remove');
  expect(await screen.findByText('No shifts yet')).toBeOnTheScreen();
});
