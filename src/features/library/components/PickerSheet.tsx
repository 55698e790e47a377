import { type ReactNode, useState } from 'react';

import { Sheet, useAsyncAction } from '@/components';

export type PickerProps<Item> = {
  /** Called after the sheet has closed, so it may open another. A rejection shows a toast. */
  onSelect: (item: Item) => unknown;
  onClose: () => void;
  excludedIds?: readonly string[];
};

type PickerSheetProps<Item> = Omit<PickerProps<Item>, 'excludedIds'> & {
  title: string;
  children: (selectItem: (item: Item) => void) => ReactNode;
};

export function PickerSheet<Item>({ title, onSelect, onClose, children }: PickerSheetProps<Item>) {
  const [selectedItem, setSelectedItem] = useState<Item | null>(null);
  const [finishSelection] = useAsyncAction(() => {
    onClose();
    return selectedItem && onSelect(selectedItem);
  });
  return (
    <Sheet title={title} isDismissed={selectedItem !== null} onClose={finishSelection} hasList>
      {children(setSelectedItem)}
    </Sheet>
  );
}
