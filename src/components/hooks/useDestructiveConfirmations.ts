import { useTranslation } from 'react-i18next';

import { useOverlays } from '../overlays/OverlayContext';

/** Each function resolves to true if the user presses the dialog's Delete or Remove button. */
export function useDestructiveConfirmations() {
  const { t } = useTranslation();
  const { confirm } = useOverlays();
  const createConfirmation = (confirmLabel: string) => (title: string, message?: string) =>
    confirm({ title, message, confirmLabel, isDestructive: true });
  return {
    confirmDeletion: createConfirmation(t('common.delete')),
    confirmRemoval: createConfirmation(t('common.remove')),
  };
}
