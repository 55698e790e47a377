import { captureScreen, DETAIL_STATES } from './capture.mjs';

captureScreen('team/staff', { states: DETAIL_STATES, open: (app) => app.navigate('Team') });

captureScreen('team/bookers', {
  async open(app) {
    await app.navigate('Team');
    await app.press(app.t('team.bookers'), 'tab');
  },
});

captureScreen('team/invite', {
  async open(app) {
    await app.navigate('Team');
    await app.press(app.t('team.inviteTitles.staff'));
  },
});

captureScreen('team/member-actions', {
  async open(app) {
    await app.navigate('Team');
    await app.press(/Sana Iqbal/);
  },
});
