import { createFakeApi } from '@dev/fakeApi';
import { buildEvent } from '@dev/fakeApi/routes/events';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { MenuTab } from './MenuTab';

const Tab = () => <MenuTab eventId="event-1" />;

function renderTab({ event, ...state } = {}) {
  return renderScreen(Tab, { fakeApi: createFakeApi({ events: [buildEvent({ id: 'event-1', ...event })], ...state }) });
}

async function saveSheet() {
  await pressButton('Save');
  await screen.findByText('Saved');
}

it('shows chosen and undecided portions', async () => {
  await renderTab();
  expect(await screen.findByText('12 chosen + 108 undecided')).toBeOnTheScreen();
});

it('sends cleared portions as null', async () => {
  const dishes = buildEvent().dishes.map((dish) => ({ ...dish, portionsOverride: 90 }));
  const { fakeApi } = await renderTab({ event: { dishes } });
  await pressButton(/^Short rib/);
  await userEvent.clear(await screen.findByDisplayValue('90'));
  await saveSheet();
  expect(fakeApi.getCalls('PATCH /event-dishes/:id')[0].body.portionsOverride).toBeNull();
});

it('sends only the edited field of a dish', async () => {
  const { fakeApi } = await renderTab();
  await pressButton(/^Short rib/);
  await userEvent.paste(await screen.findByLabelText('Course'), 'Supper');
  await saveSheet();
  expect(fakeApi.getCalls('PATCH /event-dishes/:id')[0].body).toEqual({ courseName: 'Supper' });
});

it('sends a discount as a negative price at the reduced rate', async () => {
  const { fakeApi } = await renderTab();
  await pressButton('Add a charge or discount');
  await userEvent.press(await screen.findByRole('radio', { name: 'Discount' }));
  await userEvent.paste(screen.getByLabelText('Unit price'), '250');
  await saveSheet();
  expect(fakeApi.getCalls('POST /event-charges')[0].body).toMatchObject({
    unitPrice: '-250',
    taxCategory: 'reduced',
  });
});

it('sends only the edited price of a discount, with its sign', async () => {
  const values = { label: 'Loyalty', quantity: '1', unitPrice: '-50.00', taxCategory: 'standard', recipeId: null };
  const eventCharges = [{ charge: { id: 'charge-1', ...values }, taxRate: '23', net: '-50.00' }];
  const { fakeApi } = await renderTab({ eventCharges });
  await pressButton(/^Loyalty/);
  await userEvent.paste(await screen.findByLabelText('Unit price'), '75');
  await saveSheet();
  expect(fakeApi.getCalls('PATCH /event-charges/:id')[0].body).toEqual({ unitPrice: '-75' });
});
