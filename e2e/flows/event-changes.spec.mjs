import { createEvent, getLocalDate } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { createRecipe } from '../support/library.mjs';

async function saveSheet(app, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await app.fill(label, value);
  }
  await app.press('Save');
  await expect(app.getByRole('button', 'Save')).toHaveCount(0);
}

async function chooseAction(app, name, expectedTitle) {
  await app.press('More actions');
  await app.press(name);
  await app.getByText(expectedTitle).waitFor();
}

test.beforeEach(async ({ app, caterer }) => {
  await createEvent(caterer.owner.api, { title: 'Corrib dinner', date: getLocalDate(0) });
  await app.open(caterer.owner);
  await app.navigate('Tabs', { screen: 'Events' });
  await app.getByText('Corrib dinner').click();
});

test('changes to an event reach its P&L and the report', async ({ app, caterer }) => {
  await createRecipe(caterer.owner.api, { name: 'Pear tart' });
  await app.press(/^Guests/);
  await saveSheet(app, { Guests: '60' });
  await expect(app.getByText('Headcount changed from 50 to 60')).toBeVisible();

  await app.press('Menu', 'tab');
  await app.press('Add a dish');
  await app.press('Dish');
  await app.getByText('Pear tart').click();
  await saveSheet(app, { Course: 'Dessert', Portions: '40' });
  await app.press('Add a charge or discount');
  await saveSheet(app, { Description: 'Wine', Quantity: '10', 'Unit price': '20' });
  await expect(app.getByText('€4,039.20')).toBeVisible();

  await app.press('P&L', 'tab');
  await app.press('Add a supply cost');
  await saveSheet(app, { Description: 'Linen', Amount: '70' });
  await expect(app.getByText('€3,600.00')).toBeVisible();

  await chooseAction(app, 'Confirm without deposit', 'Confirm without a deposit?');
  await app.press('Confirm event');
  await expect(app.getByText('60 guests · Confirmed')).toBeVisible();
  await chooseAction(app, 'Complete event', 'Complete this event?');
  await app.press('Complete event');
  await expect(app.getByText('Food cost and portions were frozen')).toBeVisible();

  await app.navigate('Reports');
  await expect(app.getByText('1 event · €3,680 revenue')).toHaveCount(2);
});

test('a cancelled event leaves the calendar and keeps its reason', async ({ app }) => {
  await chooseAction(app, 'Cancel event', 'Cancel this event?');
  await app.fill('Reason', 'Venue flooded');
  await app.press('Cancel event');
  await expect(app.getByText('Cancelled: Venue flooded')).toBeVisible();
  await app.press('Back');
  await expect(app.getByText('Nothing booked')).toBeVisible();
});
