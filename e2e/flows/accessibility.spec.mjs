import { expectNoAxeViolations } from '../support/accessibility.mjs';
import {
  chooseCountry,
  createEmailAddress,
  openEmailedLink,
  submitForm,
  submitPassword,
} from '../support/accounts.mjs';
import { createEvent } from '../support/bookings.mjs';
import { drawSignature, getClientPageUrl, sendDocument } from '../support/documents.mjs';
import { test } from '../support/fixtures.mjs';
import { acceptInvitation, createEventWithMealChoice } from '../support/guests.mjs';
import { publishOrderPage, submitContactStep, submitDetailsStep, submitPackageStep } from '../support/orderPage.mjs';

/** Runs each step in turn, and checks the page that it leads to. */
async function checkPages(page, stepsByPageName) {
  for (const [pageName, runStep] of Object.entries(stepsByPageName)) {
    await test.step(pageName, async () => {
      await runStep();
      await expectNoAxeViolations(page);
    });
  }
}

async function submitFields(page, valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label).fill(value);
  }
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: buttonName }).click()]);
}

function submitCard(page, cardNumber) {
  return submitFields(page, { 'Card number': cardNumber, 'Expiry date': '12/40', 'Security code': '123' }, /^Pay €/);
}

test('the order pages have no axe violations', async ({ page, caterer: { owner } }) => {
  await checkPages(page, {
    'no packages': async () => page.goto((await owner.api.get('/order-link')).url),
    packages: async () => {
      await page.goto(await publishOrderPage(owner.api));
      await page.getByText('Dishes and allergens').click();
    },
    details: () => submitPackageStep(page),
    'details with errors': () => submitDetailsStep(page, { headcount: 5 }),
    contact: () => submitDetailsStep(page),
    confirmation: () => submitContactStep(page, createEmailAddress()),
  });
});

test('the client page has no axe violations', async ({ page, caterer: { owner } }) => {
  const event = await createEvent(owner.api);
  await checkPages(page, {
    'no documents': async () => page.goto(await getClientPageUrl(owner.api, event.id)),
    'signature form': () => sendDocument(owner.api, event.id, 'contract').then(() => page.reload()),
    'signature form with errors': () => submitFields(page, { 'Full name': 'Ciara Vale' }, 'Agree and sign'),
    signed: () => drawSignature(page).then(() => submitFields(page, {}, 'Agree and sign')),
    'card form': async () => {
      await owner.api.post(`/events/${event.id}/payment-requests`, { kind: 'deposit' });
      await page.reload();
    },
    'declined card': () => submitCard(page, '4000 0000 0000 0002'),
    paid: async () => {
      await submitCard(page, '4242 4242 4242 4242');
      await page.getByText('Your event is confirmed.').waitFor();
    },
  });
});

test('the RSVP pages have no axe violations', async ({ page, caterer: { owner } }) => {
  const event = await createEventWithMealChoice(owner.api);
  await checkPages(page, {
    form: () => page.goto(event.rsvpUrl),
    'form with errors': async () => {
      await page.getByLabel('Yes, I’ll be there').check();
      await submitFields(page, { 'Full name': 'Ann Lee' }, 'Send my answer');
    },
    confirmation: async () => {
      await acceptInvitation(page, { meal: 'Short rib', dietary: 'no dairy' });
      await page.getByRole('heading', { name: 'You’re on the list' }).waitFor();
    },
    closed: async () => {
      await owner.api.post(`/events/${event.id}/cancel`, { reason: 'Venue closed' });
      await page.goto(event.rsvpUrl);
    },
  });
});

test('the error pages have no axe violations', async ({ page, context }) => {
  await checkPages(page, {
    'unknown client link': () => page.goto('/client/unknown'),
    'failed accounting connection': () => page.goto('/accounting/xero/callback'),
    'expired form': async () => {
      await page.goto('/password-reset');
      await context.clearCookies();
      await submitForm(page, { email: createEmailAddress() });
    },
  });
});

for (const locale of ['en-IE', 'ar-EG']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the sign-up pages have no axe violations', async ({ page }) => {
      const email = createEmailAddress();
      await checkPages(page, {
        country: () => page.goto('/signup'),
        details: () => chooseCountry(page, 'IE'),
        'email sent': () => submitForm(page, { name: 'Fennel & Fig', owner_name: 'Ada Roth', email }),
        password: () => openEmailedLink(page, email),
        'password with errors': () => submitPassword(page, 'short'),
        'password saved': () => submitPassword(page),
        'expired link': () => openEmailedLink(page, email),
      });
    });

    test('the password reset and invitation pages have no axe violations', async ({ page, caterer }) => {
      const { email } = caterer.crew.account;
      const member = { role: 'crew', name: 'Ada Roth', email: createEmailAddress(), locale: locale.slice(0, 2) };
      await caterer.owner.api.post('/team-members', member);
      await checkPages(page, {
        'reset request': () => page.goto('/password-reset'),
        'email sent': () => submitForm(page, { email }),
        'new password': () => openEmailedLink(page, email),
        invitation: () => openEmailedLink(page, member.email),
      });
    });
  });
}
