import { createFakeApi } from '@dev/fakeApi';
import { buildBusiness } from '@dev/fakeApi/routes/settings';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { ContractTermsScreen } from './ContractTermsScreen';

it('saves the standard terms as an empty value', async () => {
  const fakeApi = createFakeApi({ business: buildBusiness({ contractTerms: 'No refunds.' }) });
  await renderScreen(ContractTermsScreen, { fakeApi });
  await userEvent.press(await screen.findByRole('button', { name: 'Use the standard terms' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Previous screen');
  expect(fakeApi.state.business.contractTerms).toBe('');
});
