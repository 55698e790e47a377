import { captureScreen, DETAIL_STATES, LIST_STATES } from './capture.mjs';
import { findId, scrollToTop } from './steps.mjs';

const openKitchen = (app) => app.navigate('Tabs', { screen: 'Kitchen' });

async function findShortRibTask({ api }) {
  return (await api.get('/prep-tasks')).results.find(({ dish }) => dish.name === 'Short rib');
}

async function openTask(app, session) {
  await app.navigate('PrepTaskDetail', { taskId: (await findShortRibTask(session)).id });
}

const openEventRoute = (routeName) => async (app, session) =>
  app.navigate(routeName, { eventId: (await findShortRibTask(session)).event.id });

captureScreen('kitchen/plan', { states: LIST_STATES, open: openKitchen });

captureScreen('kitchen/pending-tick', {
  async open(app) {
    await openKitchen(app);
    const checkbox = app.page.getByRole('checkbox', { checked: false }).first();
    await checkbox.waitFor();
    await app.page.context().setOffline(true);
    await checkbox.click();
  },
});

captureScreen('kitchen/email-crew', {
  async open(app) {
    await openKitchen(app);
    await app.press(app.t('kitchen.emailCrew'));
  },
});

captureScreen('kitchen/task', { states: DETAIL_STATES, open: openTask });

captureScreen('kitchen/task-method', {
  async open(app, session) {
    await openTask(app, session);
    await scrollToTop(app.getByRole('heading', app.t('kitchen.ingredients')));
  },
});

captureScreen('kitchen/duration', {
  async open(app, session) {
    await openTask(app, session);
    await app.getByText(app.t('kitchen.duration')).click();
  },
});

captureScreen('kitchen/today', { role: 'crew', states: LIST_STATES });

captureScreen('kitchen/crew-plan', { role: 'crew', open: (app) => app.navigate('PrepPlan') });

captureScreen('kitchen/crew-event', { role: 'crew', states: DETAIL_STATES, open: openEventRoute('CrewEvent') });

captureScreen('kitchen/crew-event-menu', {
  role: 'crew',
  async open(app, session) {
    await openEventRoute('CrewEvent')(app, session);
    await scrollToTop(app.getByRole('heading', app.t('kitchen.menu')));
  },
});

captureScreen('kitchen/run-sheet', { open: openEventRoute('RunSheet') });

captureScreen('kitchen/new-run-sheet', {
  async open(app, session) {
    await app.navigate('RunSheet', { eventId: await findId(session, 'events', 'Pembrook') });
  },
});

captureScreen('kitchen/run-sheet-step', {
  async open(app, session) {
    await openEventRoute('RunSheet')(app, session);
    await app.getByText('Arrive and set up').click();
  },
});
