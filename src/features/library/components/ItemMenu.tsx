import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { MenuButton, useDestructiveConfirmations, useOverlays } from '@/components';

import { useCloseEditor } from '../hooks/useCloseEditor';

type ItemMenuProps = {
  item: { name: string; isArchived: boolean };
  onDuplicate: () => Promise<unknown>;
  onSetArchived: (isArchived: boolean) => Promise<unknown>;
  onDelete: () => Promise<unknown>;
};

/** Duplicates, archives, restores or deletes a stored ingredient, recipe or package. */
export function ItemMenu({ item, onDuplicate, onSetArchived, onDelete }: ItemMenuProps) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { confirmDeletion } = useDestructiveConfirmations();
  const closeEditor = useCloseEditor();

  async function duplicateItem(): Promise<void> {
    await onDuplicate();
    showToast(t('library.duplicated'));
  }

  async function toggleArchived(): Promise<void> {
    await onSetArchived(!item.isArchived);
    closeEditor(t(item.isArchived ? 'library.restored' : 'library.archived'));
  }

  async function deleteItem(): Promise<void> {
    if (await confirmDeletion(t('library.deleteTitle', { name: item.name }), t('library.deleteMessage'))) {
      await onDelete();
      closeEditor(t('library.deleted'));
    }
  }

  return (
    <MenuButton
      title={item.name}
      actions={[
        { label: t('library.duplicate'), icon: Copy, onPress: duplicateItem },
        item.isArchived
          ? { label: t('library.restore'), icon: ArchiveRestore, onPress: toggleArchived }
          : {
              label: t('library.archive'),
              description: t('library.archiveHelp'),
              icon: Archive,
              onPress: toggleArchived,
            },
        {
          label: t('common.delete'),
          description: t('library.deleteHelp'),
          icon: Trash,
          isDestructive: true,
          onPress: deleteItem,
        },
      ]}
    />
  );
}
