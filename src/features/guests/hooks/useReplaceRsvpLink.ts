import { useTranslation } from 'react-i18next';

import { useReplaceLink } from '@/features/documents';

/** For the event's shared link or a guest's personal one. */
export function useReplaceRsvpLink(): ReturnType<typeof useReplaceLink> {
  const { t } = useTranslation();
  return useReplaceLink({
    title: t('documents.link.replace'),
    message: t('guests.link.replaceMessage'),
    successMessage: t('guests.link.replaced'),
  });
}
