import { Linking, Share } from 'react-native';

import type { DeviceServices } from '../DeviceServices';
import { copyText } from './clipboard';
import { subscribeToConnection } from './connection';
import { getDeviceDetails } from './deviceDetails';
import { pickSpreadsheet } from './documentPicker';
import { shareFile } from './fileSharing';
import { pickImage } from './imagePicker';
import { direction, getLocale, restartWithDirection } from './localization';
import { notifications } from './notifications';
import { SignaturePad } from './SignaturePad';
import { storage } from './storage';
import { tokenStorage } from './tokenStorage';
import { WebPage } from './WebPage';

export const nativeDeviceServices: DeviceServices = {
  storage,
  tokenStorage,
  notifications,
  direction,
  restartWithDirection,
  getLocale,
  getDeviceDetails,
  subscribeToConnection,
  pickImage,
  pickSpreadsheet,
  shareText: async (message) => {
    await Share.share({ message });
  },
  shareFile,
  copyText,
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  WebPage,
  SignaturePad,
};
