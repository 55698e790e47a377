import { renderAsync } from '@testing-library/react-native';

import { AppProviders } from '@/app/AppProviders';
import { RootNavigator } from '@/app/navigation/RootNavigator';

import { createTestStore } from './createTestStore';

/** Renders the whole app with its real navigators. */
export async function renderApp(options) {
  const context = await createTestStore(options);
  await renderAsync(
    <AppProviders {...context}>
      <RootNavigator />
    </AppProviders>,
  );
  return context;
}
