import { captureScreen, DETAIL_STATES } from './capture.mjs';

const openSettingsRow = (titleKey) => async (app) => {
  await app.navigate('Settings');
  await app.press(new RegExp(`^${app.t(titleKey)}`));
};

async function denyNotifications(app) {
  await app.page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
}

captureScreen('settings/more', { open: (app) => app.navigate('Tabs', { screen: 'More' }) });
captureScreen('settings/settings', { states: [...DETAIL_STATES, 'empty'], open: (app) => app.navigate('Settings') });
captureScreen('settings/business-profile', { open: (app) => app.navigate('BusinessProfile') });
captureScreen('settings/tax', { states: ['loaded', 'empty'], open: (app) => app.navigate('TaxSettings') });
captureScreen('settings/payments', { open: (app) => app.navigate('PaymentSettings') });
captureScreen('settings/payments-manager', { role: 'manager', open: (app) => app.navigate('PaymentSettings') });
captureScreen('settings/contract-terms', { open: (app) => app.navigate('ContractTerms') });
captureScreen('settings/devices', { open: (app) => app.navigate('Devices') });
captureScreen('settings/order-link', { open: openSettingsRow('settings.orderLink.title') });
captureScreen('settings/personal-details', { open: openSettingsRow('settings.personalDetails') });
captureScreen('settings/appearance', { open: openSettingsRow('settings.appearance') });

captureScreen('settings/address', {
  async open(app) {
    await app.navigate('BusinessProfile');
    await app.getByText(app.t('settings.profile.timeZoneHelp')).scrollIntoViewIfNeeded();
  },
});

captureScreen('settings/crew-profile', {
  role: 'crew',
  async open(app) {
    await denyNotifications(app);
    await app.navigate('Tabs', { screen: 'Profile' });
  },
});
captureScreen('settings/tax-proposal', { open: (app) => app.navigate('TaxSettings', { shouldPropose: true }) });
