import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/components';

type ReplacementTexts = { title: string; message: string; successMessage: string };

/** Returns a function that asks before `sendRequest` revokes a public link and creates another. */
export function useReplaceLink({ title, message, successMessage }: ReplacementTexts) {
  const { t } = useTranslation();
  const { confirm, showToast } = useOverlays();
  return async (sendRequest: () => Promise<unknown>): Promise<void> => {
    if (await confirm({ title, message, confirmLabel: t('documents.link.replace'), isDestructive: true })) {
      await sendRequest();
      showToast(successMessage);
    }
  };
}
