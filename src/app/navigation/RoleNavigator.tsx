import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { NavigatorName } from '@/navigation';
import { useAccount } from '@/state/hooks';

import { BackgroundSync } from '../BackgroundSync';
import { featureScreens } from './featureScreens';
import { BookerTabs, CrewTabs, ManagementTabs } from './RoleTabs';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which competes with signing and with the pipeline's swipes.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const NAVIGATOR_NAMES = { owner: 'management', manager: 'management', crew: 'crew', booker: 'booker' } as const;
const TABS: Record<NavigatorName, ComponentType> = { management: ManagementTabs, crew: CrewTabs, booker: BookerTabs };

/** The tabs of the user's role, under a stack of the screens that the role may open. */
export function RoleNavigator() {
  const navigatorName = NAVIGATOR_NAMES[useAccount().role];
  const screens = featureScreens.flatMap((feature) => Object.entries(feature[navigatorName] ?? {}));
  return (
    <>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TABS[navigatorName]} />
        {screens.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      <BackgroundSync />
    </>
  );
}
