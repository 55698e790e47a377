import { captureScreen } from './capture.mjs';

captureScreen('auth/sign-in', { role: null });

captureScreen('auth/unknown-account', {
  role: null,
  async open(app) {
    await app.fill(app.t('common.email'), 'nobody@unknown.example');
    await app.fill(app.t('auth.password'), 'incorrect password');
    await app.press(app.t('common.continue'));
  },
});

captureScreen('auth/language', { role: null, open: (app) => app.getByRole('button').first().click() });

captureScreen('auth/code', {
  role: null,
  async open(app) {
    await app.navigate('VerifyCode', { challengeId: 'challenge', email: 'robin@harbourkitchen.example' });
    await app.page.getByLabel(app.t('auth.code')).fill('4829');
  },
});
