import { useFonts } from 'expo-font';
import { useState } from 'react';

import { createStore, type StoreOptions } from '@/state/store';
import { fontAssets } from '@/theme';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

export function App(options: StoreOptions) {
  const [persistedStore] = useState(() => createStore(options));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <AppProviders {...options} {...persistedStore}>
      {(areFontsLoaded || fontError) && <RootNavigator />}
    </AppProviders>
  );
}
