import { captureScreen, LIST_STATES } from './capture.mjs';
import { openEventTab } from './steps.mjs';

captureScreen('staffing/roster', { states: LIST_STATES, open: (app) => app.navigate('Roster') });

captureScreen('staffing/add-shift', {
  async open(app) {
    await app.navigate('Roster');
    await app.press(app.t('staffing.addShift'));
  },
});

captureScreen('staffing/edit-shift', {
  async open(app) {
    await app.navigate('Roster');
    await app.getByText('Dara Quinn').first().click();
  },
});

captureScreen('staffing/staff-tab', { open: openEventTab('Halden', 'staff') });

captureScreen('staffing/crew-shifts', {
  role: 'crew',
  states: LIST_STATES,
  open: (app) => app.navigate('Tabs', { screen: 'Shifts' }),
});
