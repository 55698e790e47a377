import { createFakeApi } from '@dev/fakeApi';
import { buildBusiness } from '@dev/fakeApi/routes/settings';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen } from '@testing-library/react-native';

import { ContractTermsScreen } from './ContractTermsScreen';

it('saves the standard terms as an empty value', async () => {
  const fakeApi = createFakeApi({ business: buildBusiness({ contractTerms: 'No refunds.' }) });
  await renderScreen(ContractTermsScreen, { fakeApi });
  await pressButton('Use the standard terms');
  await pressButton('Save');
  await screen.findByText('Previous screen');
  expect(fakeApi.state.business.contractTerms).toBe('');
});
