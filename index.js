import 'intl-pluralrules';

import { registerRootComponent } from 'expo';

import { App } from './src/app/App';
import { nativeDeviceServices } from './src/device/native';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this bundle was built');
}

registerRootComponent(() => <App deviceServices={nativeDeviceServices} serverUrl={serverUrl} />);
