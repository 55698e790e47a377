import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { BookerEventsScreen } from '@/features/booker/screens/BookerEventsScreen';
import { NewRequestScreen } from '@/features/booker/screens/NewRequestScreen';
import { EventListScreen } from '@/features/events/screens/EventListScreen';
import { KitchenScreen } from '@/features/kitchen/screens/KitchenScreen';
import { TodayScreen } from '@/features/kitchen/screens/TodayScreen';
import { LibraryScreen } from '@/features/library/screens/LibraryScreen';
import { useUnreadCount } from '@/features/notifications/hooks/useUnreadCount';
import { usePendingRequestCount } from '@/features/requests/hooks/usePendingRequestCount';
import { RequestListScreen } from '@/features/requests/screens/RequestListScreen';
import { MoreScreen } from '@/features/settings/screens/MoreScreen';
import { ProfileScreen } from '@/features/settings/screens/ProfileScreen';
import { CrewShiftsScreen } from '@/features/staffing/screens/CrewShiftsScreen';

import type { TabParamList } from './routeTypes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function TabNavigator({ children }: { children: ReactNode }) {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {children}
    </Tab.Navigator>
  );
}

export function ManagementTabs() {
  const pendingRequestCount = usePendingRequestCount();
  return (
    <TabNavigator>
      <Tab.Screen name="Requests" component={RequestListScreen} options={{ tabBarBadge: pendingRequestCount }} />
      <Tab.Screen name="Events" component={EventListScreen} />
      <Tab.Screen name="Kitchen" component={KitchenScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="More" component={MoreScreen} options={{ tabBarBadge: useUnreadCount() }} />
    </TabNavigator>
  );
}

export function CrewTabs() {
  return (
    <TabNavigator>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Shifts" component={CrewShiftsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ tabBarBadge: useUnreadCount() }} />
    </TabNavigator>
  );
}

export function BookerTabs() {
  return (
    <TabNavigator>
      <Tab.Screen name="Events" component={BookerEventsScreen} />
      <Tab.Screen name="NewRequest" component={NewRequestScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ tabBarBadge: useUnreadCount() }} />
    </TabNavigator>
  );
}
