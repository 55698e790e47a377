import { createFakeApi } from '@dev/fakeApi';
import { buildClient, buildLead } from '@dev/fakeApi/routes/crm';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { PipelineScreen } from './PipelineScreen';

function renderPipeline() {
  const fakeApi = createFakeApi({ leads: [buildLead({ id: 'lead' })], clients: [buildClient({ id: 'client' })] });
  return renderScreen(PipelineScreen, { fakeApi });
}

const findLeadCard = () => screen.findByRole('button', { name: /Product launch/ });
const findInColumn = (stage, text) => within(screen.getByLabelText(stage)).findByText(text);

it('moves a lead with the screen reader action', async () => {
  const { fakeApi } = await renderPipeline();
  fireEvent(await findLeadCard(), 'accessibilityAction', { nativeEvent: { actionName: 'quoted' } });
  await screen.findByText('Moved to Quoted');
  expect(fakeApi.state.leads[0].stage).toBe('quoted');
});

it('moves a lead to the stage that is chosen in its sheet', async () => {
  const { fakeApi } = await renderPipeline();
  await userEvent.press(await findLeadCard());
  await userEvent.press(await screen.findByRole('radio', { name: 'Won' }));
  await screen.findByText('Moved to Won');
  expect(fakeApi.state.leads[0].stage).toBe('won');
});

it('returns a lead to its column when the move fails', async () => {
  const { fakeApi } = await renderPipeline();
  fakeApi.failNextCall('PATCH /leads/:id', 500);
  fireEvent(await findLeadCard(), 'accessibilityAction', { nativeEvent: { actionName: 'quoted' } });
  await screen.findByText('Product launch wasn’t moved. Something went wrong');
  expect(await findInColumn('New', 'Product launch')).toBeOnTheScreen();
});

it('adds a lead to the board', async () => {
  await renderPipeline();
  await pressButton('Add lead');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Club gala');
  await pressButton('Save');
  expect(await findInColumn('New', 'Club gala')).toBeOnTheScreen();
});

it('opens a client from the list', async () => {
  const { onNavigate } = await renderPipeline();
  await userEvent.press(screen.getByRole('tab', { name: 'Clients' }));
  await userEvent.press(await screen.findByText('Kestrel Cycles'));
  expect(onNavigate).toHaveBeenCalledWith('ClientDetail', { clientId: 'client' });
});

it('sends only the changed fields of a lead', async () => {
  const { fakeApi } = await renderPipeline();
  await userEvent.press(await findLeadCard());
  await userEvent.press(await screen.findByText('Edit lead'));
  await userEvent.paste(await screen.findByLabelText('Name'), 'Club gala');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(fakeApi.getCalls('PATCH /leads/:id')[0].body).toEqual({ name: 'Club gala' });
});
