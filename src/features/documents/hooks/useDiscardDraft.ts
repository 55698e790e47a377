import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/components';
import { useAppNavigation } from '@/navigation';

/** Returns a function that asks before it calls `deleteDraft` and leaves the draft's screen. */
export function useDiscardDraft(deleteDraft: () => Promise<unknown>, message?: string): () => Promise<void> {
  const { t } = useTranslation();
  const { confirm } = useOverlays();
  const navigation = useAppNavigation();
  return async () => {
    const title = t('documents.discardTitle');
    if (await confirm({ title, message, confirmLabel: t('discard.confirm'), isDestructive: true })) {
      await deleteDraft();
      navigation.goBack();
    }
  };
}
