import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { useAsyncAction } from '../hooks/useAsyncAction';
import type { SheetAction } from '../overlays/ActionSheet';

/** A `ListCard` row that, like a `Button`, ignores presses while `onPress` is pending and shows its rejection. */
export function ActionRow({ label, description, icon, isDestructive, onPress }: SheetAction) {
  const [runAction] = useAsyncAction(onPress);
  const tone = isDestructive ? 'danger' : undefined;
  return (
    <ListRow
      title={label}
      titleColor={tone}
      subtitle={description}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={runAction}
    />
  );
}
