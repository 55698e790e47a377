import { createFakeApi } from '@dev/fakeApi';
import { buildClient } from '@dev/fakeApi/routes/crm';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ClientDetailScreen } from './ClientDetailScreen';

function renderClient() {
  const fakeApi = createFakeApi({ clients: [buildClient({ id: 'client' }), buildClient({ name: 'Kestrel Ltd' })] });
  return renderScreen(ClientDetailScreen, { fakeApi, params: { clientId: 'client' } });
}

it('shows the total revenue', async () => {
  await renderClient();
  expect(await screen.findByText('€9,240')).toBeOnTheScreen();
});

it('merges a duplicate after a confirmation', async () => {
  const { fakeApi } = await renderClient();
  await pressButton('More actions');
  await userEvent.press(await screen.findByText('Merge a duplicate'));
  await userEvent.press(await screen.findByText('Kestrel Ltd'));
  await pressButton('Merge');
  await screen.findByText('Clients merged');
  expect(fakeApi.state.clients.map(({ id }) => id)).toEqual(['client']);
});

it('starts a request with the client’s details', async () => {
  const { onNavigate } = await renderClient();
  await pressButton('More actions');
  await userEvent.press(await screen.findByText('New request'));
  const initialAnswers = expect.objectContaining({ endClient: buildClient().name, contactEmail: buildClient().email });
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('RequestEditor', { initialAnswers }));
});

it('does not offer to delete a client with events', async () => {
  await renderClient();
  await screen.findByText('Halden Labs awards dinner');
  await pressButton('More actions');
  await screen.findByText('Edit client');
  expect(screen.queryByText('Delete')).toBeNull();
});

it('sends only the changed fields', async () => {
  const { fakeApi } = await renderClient();
  await pressButton(/Billing details/);
  await userEvent.paste(await screen.findByLabelText('Town or city'), 'Galway');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(fakeApi.getCalls('PATCH /clients/:id')[0].body).toEqual({ city: 'Galway' });
});
