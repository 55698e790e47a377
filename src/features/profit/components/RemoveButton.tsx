import { useTranslation } from 'react-i18next';

import { Button, useDestructiveConfirmations, useOverlays } from '@/components';

/** Asks before it removes one of an event's dishes, charges or supply costs. */
export function RemoveButton({ name, onRemove }: { name: string; onRemove: () => Promise<void> }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { confirmRemoval } = useDestructiveConfirmations();

  async function removeItem(): Promise<void> {
    if (await confirmRemoval(t('profit.confirmRemoval', { name }))) {
      await onRemove();
      showToast(t('profit.removed'));
    }
  }

  return <Button variant="danger" label={t('common.remove')} onPress={removeItem} />;
}
