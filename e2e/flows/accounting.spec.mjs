import { connectProvider } from '../support/accounting.mjs';
import { createEvent } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';

const PROVIDERS = [
  { provider: 'Xero', hasSeveralOrganisations: true, revenueLabel: /^Sales account/ },
  { provider: 'QuickBooks Online', hasSeveralOrganisations: false, revenueLabel: /^Product or service/ },
];

for (const { provider, hasSeveralOrganisations, revenueLabel } of PROVIDERS) {
  test(`a sent invoice syncs to ${provider}`, async ({ app, caterer: { owner } }) => {
    const event = await createEvent(owner.api);
    await app.open(owner);
    await app.navigate('Accounting');
    const consentPage = await connectProvider(app, provider);
    await expect(consentPage.getByRole('heading', { name: `${provider} is connected` })).toBeVisible();
    await consentPage.close();

    if (hasSeveralOrganisations) {
      await app.press('Choose organisation');
      await app.press(/\(trial\)/, 'radio');
      await app.press('Save');
    }
    await app.press('Finish setup');
    await app.press(revenueLabel);
    await app.press(/Sales/, 'radio');
    await app.press('Save and sync');
    await expect(app.getByText(/Syncing from/)).toBeVisible();

    await app.navigate('EventDetail', { eventId: event.id, tab: 'docs' });
    await app.press('Create: Invoice');
    await app.press('Send invoice');
    await expect(app.getByText('Synced')).toBeVisible({ timeout: 60_000 });
    expect((await owner.api.get('/accounting/connection')).counts).toEqual({ queued: 0, synced: 2, failed: 0 });
  });
}
