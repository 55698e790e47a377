import { getModel, getSystemName, getSystemVersion, getVersion } from 'react-native-device-info';

import type { DeviceServices } from '../DeviceServices';

export const getDeviceDetails: DeviceServices['getDeviceDetails'] = () => ({
  deviceName: getModel(),
  operatingSystem: `${getSystemName()} ${getSystemVersion()}`,
  appVersion: getVersion(),
});
