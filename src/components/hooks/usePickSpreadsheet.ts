import { useTranslation } from 'react-i18next';

import { type PickedFile, useDeviceServices } from '@/device/DeviceServices';

import { useOverlays } from '../overlays/OverlayContext';

/** Returns a function that opens the document picker, and reports a failure in a toast. */
export function usePickSpreadsheet(): () => Promise<PickedFile | null> {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const deviceServices = useDeviceServices();
  return async () => {
    const result = await deviceServices.pickSpreadsheet();
    if (result.status === 'denied' || result.status === 'failed') {
      showToast(t('errors.unexpected'), { isError: true });
    }
    return result.status === 'picked' ? result.file : null;
  };
}
