import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';

/** The actions that the shared RSVP link and a personal one have in common. */
export function useLinkActions() {
  const { t } = useTranslation();
  const { confirm, showToast } = useOverlays();
  const deviceServices = useDeviceServices();

  async function copyLink(url: string): Promise<void> {
    await deviceServices.copyText(url);
    showToast(t('common.linkCopied'));
  }

  async function replaceLink(sendRequest: () => Promise<unknown>): Promise<void> {
    const label = t('guests.link.replace');
    const message = t('guests.link.replaceMessage');
    if (await confirm({ title: label, message, confirmLabel: label, isDestructive: true })) {
      await sendRequest();
      showToast(t('guests.link.replaced'));
    }
  }

  return { copyLink, replaceLink };
}
