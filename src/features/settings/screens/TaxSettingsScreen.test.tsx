import { createFakeApi } from '@dev/fakeApi';
import { buildBusiness } from '@dev/fakeApi/routes/settings';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen } from '@testing-library/react-native';

import { TaxSettingsScreen } from './TaxSettingsScreen';

const PROPOSED_TAX = { taxLabel: 'USt', registrationLabel: 'USt-IdNr.', reducedTaxRate: '7', standardTaxRate: '19' };

it.each([
  [false, { ...PROPOSED_TAX, currency: 'EUR' }],
  [true, PROPOSED_TAX],
])('saves the proposed settings when isCurrencyLocked is %s', async (isCurrencyLocked, expectedBody) => {
  const fakeApi = createFakeApi({ business: buildBusiness({ currency: 'GBP', isCurrencyLocked }) });
  await renderScreen(TaxSettingsScreen, { fakeApi, params: { shouldPropose: true } });
  await screen.findByText(/usual settings for your new country/);
  await pressButton('Save');
  await screen.findByText('Previous screen');
  expect(fakeApi.getCalls('PATCH /business')[0].body).toEqual(expectedBody);
});
