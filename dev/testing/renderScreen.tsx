import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppProviders } from '@/app/AppProviders';
import { navigationRef } from '@/navigation';
import { AccountContext } from '@/state/hooks';

import { createTestStore } from './createTestStore';

const Stack = createNativeStackNavigator();
const PreviousScreen = () => <Text>Previous screen</Text>;

/**
 * Renders one screen, signed in, with the real store and translations. Going back shows "Previous screen", and
 * `onNavigate` is a Jest mock called with the name and params of any other route that the screen opens.
 */
export async function renderScreen(component, { params, ...storeOptions } = {}) {
  const context = await createTestStore(storeOptions);
  const onNavigate = jest.fn();
  await renderAsync(
    <AppProviders {...context}>
      <AccountContext value={context.store.getState().session.account}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Previous' }, { name: 'UnderTest', params }] }}
          onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="UnderTest" component={component} />
          </Stack.Navigator>
        </NavigationContainer>
      </AccountContext>
    </AppProviders>,
  );
  return { ...context, onNavigate };
}
