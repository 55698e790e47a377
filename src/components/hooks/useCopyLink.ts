import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/device/DeviceServices';

import { useOverlays } from '../overlays/OverlayContext';

export function useCopyLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const deviceServices = useDeviceServices();
  return async (url) => {
    await deviceServices.copyText(url);
    showToast(t('common.linkCopied'));
  };
}
