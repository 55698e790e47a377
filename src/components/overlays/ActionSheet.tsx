import { useState } from 'react';

import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { useAsyncAction } from '../hooks/useAsyncAction';
import type { LucideIcon } from '../primitives/Icon';
import { Column } from '../primitives/Stack';
import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => unknown;
};
export type ActionSheetProps = Pick<SheetProps, 'title' | 'message' | 'onClose' | 'children'> & {
  actions: (SheetAction | false)[];
};

/** Runs the chosen action after the sheet has closed, because iOS cannot present a picker during a dismissal. */
export function ActionSheet({ title, message, actions, onClose, children }: ActionSheetProps) {
  const [selectedAction, setSelectedAction] = useState<SheetAction | null>(null);
  const [finishAction] = useAsyncAction(() => {
    onClose();
    return selectedAction?.onPress();
  });
  return (
    <Sheet title={title} message={message} isDismissed={selectedAction !== null} onClose={finishAction}>
      {children}
      <Column gap="none">
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={action.isDestructive ? 'danger' : undefined}
              subtitle={action.description}
              leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'success'} />}
              hasChevron={false}
              onPress={() => setSelectedAction(action)}
            />
          ))}
      </Column>
    </Sheet>
  );
}
