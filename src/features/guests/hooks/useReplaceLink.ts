import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/components';

/** Returns a function that asks before `sendRequest` replaces the shared RSVP link or a personal one. */
export function useReplaceLink(): (sendRequest: () => Promise<unknown>) => Promise<void> {
  const { t } = useTranslation();
  const { confirm, showToast } = useOverlays();
  return async (sendRequest) => {
    const label = t('guests.link.replace');
    const message = t('guests.link.replaceMessage');
    if (await confirm({ title: label, message, confirmLabel: label, isDestructive: true })) {
      await sendRequest();
      showToast(t('guests.link.replaced'));
    }
  };
}
