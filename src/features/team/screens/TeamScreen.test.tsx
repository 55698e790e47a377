import { createFakeApi, FakeApiError } from '@dev/fakeApi';
import { buildTeamMember } from '@dev/fakeApi/routes/team';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { TeamScreen } from './TeamScreen';

async function openMemberActions(overrides) {
  const fakeApi = createFakeApi({ teamMembers: [buildTeamMember(overrides)] });
  await renderScreen(TeamScreen, { fakeApi });
  await pressButton(/Kit Moran/);
  return fakeApi;
}

async function confirmDeactivation() {
  await pressButton('Deactivate');
  await screen.findByText(/signed out on every device/);
  await pressButton('Deactivate');
}

it('invites a booker and lists the invitation', async () => {
  const { fakeApi } = await renderScreen(TeamScreen);
  await userEvent.press(screen.getByRole('tab', { name: 'Bookers' }));
  await userEvent.press(screen.getAllByRole('button', { name: 'Invite a booker' })[0]);
  await userEvent.paste(await screen.findByLabelText('Full name'), 'Jo Tierney');
  await userEvent.paste(screen.getByLabelText('Email'), 'jo@lantern.example');
  await pressButton('Send invitation');
  await screen.findByText('Invited');
  expect(fakeApi.state.teamMembers).toMatchObject([{ role: 'booker', email: 'jo@lantern.example', hourlyRate: null }]);
});

it('offers a manager no choice of role', async () => {
  await renderScreen(TeamScreen, { role: 'manager', fakeApi: createFakeApi({ teamMembers: [buildTeamMember()] }) });
  await pressButton('Invite staff');
  await screen.findByLabelText('Hourly rate');
  expect(screen.queryByRole('radio')).toBeNull();
});

it('changes an hourly rate', async () => {
  await openMemberActions();
  await pressButton('Edit');
  await userEvent.paste(await screen.findByLabelText('Hourly rate'), '19.50');
  await pressButton('Save');
  expect(await screen.findByText('€19.50')).toBeOnTheScreen();
});

it.each([
  ['invited', 'Resend invitation', 'Invitation sent', 'POST /team-members/:id/invitation'],
  ['deactivated', 'Reactivate', 'Account reactivated', 'POST /team-members/:id/reactivate'],
])('runs the action of a member who is %s', async (status, label, expectedMessage, expectedRoute) => {
  const fakeApi = await openMemberActions({ status });
  await pressButton(label);
  await screen.findByText(expectedMessage);
  expect(fakeApi.getCalls(expectedRoute)).toHaveLength(1);
});

it('deactivates a member after a confirmation', async () => {
  await openMemberActions();
  await confirmDeactivation();
  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
});

it('shows the refusal to deactivate the last owner', async () => {
  const fakeApi = await openMemberActions({ role: 'owner' });
  const message = 'A business needs at least one owner.';
  fakeApi.failNextCall('POST /team-members/:id/deactivate', new FakeApiError(409, 'last_owner', message));
  await confirmDeactivation();
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('sends only the changed fields of a member', async () => {
  const fakeApi = await openMemberActions({ hourlyRate: null });
  await pressButton('Edit');
  await userEvent.paste(await screen.findByLabelText('Full name'), 'Kit Byrne');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(fakeApi.getCalls('PATCH /team-members/:id')[0].body).toEqual({ name: 'Kit Byrne' });
});
