import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { OverlayHost, OverlayProvider } from '@/components';
import { DeviceServicesContext } from '@/device/DeviceServices';
import { LocaleProvider } from '@/i18n';
import { ServerUrlContext } from '@/state/hooks';
import { restoreSession } from '@/state/sessionThunks';
import type { createStore, StoreOptions } from '@/state/store';

import { CrashBoundary } from './CrashBoundary';
import { ThemeProvider } from './ThemeProvider';

type AppProvidersProps = StoreOptions & ReturnType<typeof createStore> & { children: ReactNode };

export function AppProviders({ deviceServices, serverUrl, store, persistor, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesContext value={deviceServices}>
            <ServerUrlContext value={serverUrl}>
              <Provider store={store}>
                <PersistGate persistor={persistor} onBeforeLift={() => store.dispatch(restoreSession())}>
                  <ThemeProvider>
                    <LocaleProvider>
                      <OverlayProvider>
                        <CrashBoundary>{children}</CrashBoundary>
                        <OverlayHost />
                      </OverlayProvider>
                    </LocaleProvider>
                  </ThemeProvider>
                </PersistGate>
              </Provider>
            </ServerUrlContext>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
