import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components';

export type RowActions = {
  index: number;
  rowCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => unknown;
};

type RowActionSheetProps = RowActions & { title: string; editLabel: string; onEdit: () => void; onClose: () => void };

/** Edits, moves or removes a row of an ordered list: a recipe line, a course or a dish. */
export function RowActionSheet({
  index,
  rowCount,
  editLabel,
  onEdit,
  onMove,
  onRemove,
  ...props
}: RowActionSheetProps) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      {...props}
      actions={[
        { label: editLabel, icon: Pencil, onPress: onEdit },
        index > 0 && { label: t('library.moveUp'), icon: ArrowUp, onPress: () => onMove(index - 1) },
        index < rowCount - 1 && { label: t('library.moveDown'), icon: ArrowDown, onPress: () => onMove(index + 1) },
        { label: t('common.remove'), icon: Trash, isDestructive: true, onPress: onRemove },
      ]}
    />
  );
}
