import { useTranslation } from 'react-i18next';

import { type ImageSource, type PickedFile, useDeviceServices } from '@/device/DeviceServices';

import { useOverlays } from '../overlays/OverlayContext';

/** Returns a function that opens the camera or gallery, and explains a refusal or failure. */
export function usePickImage(): (source: ImageSource) => Promise<PickedFile | null> {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const deviceServices = useDeviceServices();
  return async (source) => {
    const result = await deviceServices.pickImage(source);
    if (result.status === 'denied' || result.status === 'failed') {
      showToast(t(result.status === 'denied' ? 'photo.cameraDenied' : 'photo.pickFailed'), { isError: true });
    }
    return result.status === 'picked' ? result.file : null;
  };
}
