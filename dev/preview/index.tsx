import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { App } from '@/app/App';
import { navigationRef } from '@/navigation';

import { browserDeviceServices } from './browserDeviceServices';

const serverPort = new URLSearchParams(location.search).get('serverPort') ?? '8000';
// react-native-web resolves start and end from the nearest `dir` prop.
const directionProps = { dir: browserDeviceServices.direction };

document.documentElement.dir = browserDeviceServices.direction;
// The end-to-end tests open routes through this reference.
Object.assign(window, { navigationRef });

registerRootComponent(() => (
  <View {...directionProps} style={{ flex: 1 }}>
    <App deviceServices={browserDeviceServices} serverUrl={`http://127.0.0.1:${Number(serverPort)}`} />
  </View>
));
