import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import type { ImageSource, PickedFile, PickResult } from '../DeviceServices';

// Large enough for text recognition, and far below the server's upload limits.
const PICKER_OPTIONS = { mediaType: 'photo', maxWidth: 3200, maxHeight: 3200, quality: 0.9 } as const;

export async function pickImage(source: ImageSource): Promise<PickResult> {
  const { assets, errorCode } = await (source === 'camera' ? launchCamera : launchImageLibrary)(PICKER_OPTIONS);
  if (errorCode) {
    return { status: errorCode === 'permission' ? 'denied' : 'failed' };
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    return { status: 'cancelled' };
  }
  const file = { uri: asset.uri, name: asset.fileName ?? 'photo.jpg', type: asset.type ?? 'image/jpeg' };
  return { status: 'picked', file: file as PickedFile };
}
