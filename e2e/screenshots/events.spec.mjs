import { captureScreen, DETAIL_STATES, LIST_STATES } from './capture.mjs';
import { openAndPress, openEventTab, openWithFields, scrollToTop } from './steps.mjs';

const openList = (app) => app.navigate('Tabs', { screen: 'Events' });
const pressRow = (app, text) =>
  app
    .getByRole('button', new RegExp(`^${text}`))
    .last()
    .click();

captureScreen('events/calendar', { states: LIST_STATES, open: openList });
captureScreen('events/calendar-free-month', {
  async open(app) {
    await openList(app);
    for (let index = 0; index < 3; index += 1) {
      await app.press(app.t('common.nextMonth'));
    }
  },
});
captureScreen('events/list', {
  async open(app) {
    await openList(app);
    await app.press(app.t('events.list.showList'));
    await app.press(app.t('common.all'), 'radio');
  },
});

function openOnSmallPhone(open) {
  return async (app, session) => {
    await app.page.setViewportSize({ width: 320, height: 692 });
    await open(app, session);
  };
}

captureScreen('events/calendar-small', { open: openOnSmallPhone(openList) });
captureScreen('events/overview-small', { open: openOnSmallPhone(openEventTab('Marlowe', 'overview')) });
captureScreen('events/profit-small', { open: openOnSmallPhone(openEventTab('Okafor', 'profit')) });

captureScreen('events/overview', { states: DETAIL_STATES, open: openEventTab('Halden', 'overview') });
captureScreen('events/overview-end', {
  open: openEventTab('Halden', 'overview', async (app) => {
    await app.getByText(app.t('events.activity.status.draft')).waitFor();
    await scrollToTop(app.getByText(app.t('events.edit.contact')));
  }),
});
captureScreen('events/service-time', {
  open: openEventTab('Halden', 'overview', (app) => pressRow(app, app.t('common.serviceTime'))),
});
captureScreen('events/actions', {
  open: openEventTab('Pembrook', 'overview', (app) => app.press(app.t('common.moreActions'))),
});
captureScreen('events/cancel', {
  open: openEventTab('Pembrook', 'overview', async (app) => {
    await app.press(app.t('common.moreActions'));
    await app.press(app.t('events.cancel.submit'));
    await app.getByRole('textbox').waitFor();
  }),
});

captureScreen('events/contact', { open: openAndPress(openEventTab('Halden', 'overview'), 'events.edit.contact') });
captureScreen('events/complete', {
  open: openAndPress(openEventTab('Halden', 'overview'), 'common.moreActions', 'events.steps.complete.action'),
});
captureScreen('events/cancelled', {
  open: openWithFields(openEventTab('Marlowe', 'overview'), /\/events\/[\da-f-]{36}$/, {
    status: 'cancelled',
    cancelReason: 'The venue flooded.',
    nextStep: 'settle_cancellation',
  }),
});

captureScreen('events/menu', { states: DETAIL_STATES, open: openEventTab('Okafor', 'menu') });
captureScreen('events/new-dish', { open: openAndPress(openEventTab('Pembrook', 'menu'), 'events.menu.addDish') });
captureScreen('events/menu-end', {
  open: openEventTab('Okafor', 'menu', (app) => scrollToTop(app.getByText(app.t('events.charges.title')))),
});
captureScreen('events/dish', {
  open: openEventTab('Okafor', 'menu', (app) => app.getByText(app.t('events.menu.mealChoice')).first().click()),
});
captureScreen('events/charge', { open: openEventTab('Okafor', 'menu', (app) => pressRow(app, 'Prosecco')) });

captureScreen('events/profit', { states: DETAIL_STATES, open: openEventTab('Halden', 'profit') });
captureScreen('events/profit-projected', { open: openEventTab('Okafor', 'profit') });
captureScreen('events/profit-completed', { open: openEventTab('Brightwell', 'profit') });
captureScreen('events/profit-loss', {
  async open(app, session) {
    // No demo event makes a loss, so the response is given a larger labour cost.
    await app.page.route('**/events/*/profit', async (route) => {
      const response = await route.fetch();
      const json = await response.json();
      const { revenue, food, supplies } = json.actual;
      const loss = revenue * 0.2;
      const labour = String(revenue - food - supplies + loss);
      Object.assign(json.actual, { labour, profit: String(-loss), marginPercent: '-20' });
      await route.fulfill({ response, json });
    });
    await openEventTab('Halden', 'profit')(app, session);
  },
});
captureScreen('events/food', {
  open: openEventTab('Halden', 'profit', (app) => pressRow(app, app.t('profit.parts.food'))),
});
captureScreen('events/supplies', {
  open: openEventTab('Halden', 'profit', (app) => pressRow(app, app.t('profit.parts.supplies'))),
});
captureScreen('events/supply-cost', {
  open: openEventTab('Halden', 'profit', (app) => app.press(app.t('profit.addSupplyCost'))),
});

captureScreen('events/reports', { states: LIST_STATES, open: (app) => app.navigate('Reports') });
captureScreen('events/report-period', {
  open: openAndPress((app) => app.navigate('Reports'), 'profit.reports.periods.last'),
});
captureScreen('events/reports-end', {
  async open(app) {
    await app.navigate('Reports');
    await scrollToTop(app.getByText(app.t('profit.reports.byMonth')));
  },
});
