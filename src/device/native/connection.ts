import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '../DeviceServices';

// The default reachability test polls a third-party host, and the server may be on a network without internet access.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
