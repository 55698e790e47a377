import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { IsNavigatorClosingContext } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { VerifyCodeScreen } from '@/features/auth/screens/VerifyCodeScreen';
import { navigationRef, type RootStackParamList } from '@/navigation';
import { AccountContext } from '@/state/hooks';
import { useTheme } from '@/theme';

import { RoleNavigator } from './RoleNavigator';
import { useDisplayedAccount } from './useDisplayedAccount';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { isDark, color } = useTheme();
  const { direction } = useDeviceServices();
  const { account, isOutdated } = useDisplayedAccount();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: color.background },
  };
  return (
    <NavigationContainer key={account?.role} ref={navigationRef} theme={navigationTheme} direction={direction}>
      <IsNavigatorClosingContext value={isOutdated}>
        {account ? (
          <AccountContext value={account}>
            <RoleNavigator />
          </AccountContext>
        ) : (
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          </Stack.Navigator>
        )}
      </IsNavigatorClosingContext>
    </NavigationContainer>
  );
}
