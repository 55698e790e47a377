import { useTranslation } from 'react-i18next';

import { Button, useOverlays } from '@/components';

/** Asks before it removes one of an event's dishes, charges or supply costs. */
export function RemoveButton({ name, onRemove }: { name: string; onRemove: () => Promise<void> }) {
  const { t } = useTranslation();
  const { confirm, showToast } = useOverlays();

  async function confirmRemoval(): Promise<void> {
    const title = t('profit.confirmRemoval', { name });
    if (await confirm({ title, confirmLabel: t('common.remove'), isDestructive: true })) {
      await onRemove();
      showToast(t('profit.removed'));
    }
  }

  return <Button variant="danger" label={t('common.remove')} onPress={confirmRemoval} />;
}
