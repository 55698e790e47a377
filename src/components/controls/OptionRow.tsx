import type { ComponentProps } from 'react';

import { CheckMark } from '../display/CheckMark';
import { ListRow } from '../display/ListRow';
import { Touchable } from '../primitives/Touchable';

type OptionRowProps = Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'leading' | 'children'> & {
  role?: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
};

export function OptionRow({ role = 'radio', isChecked, onPress, ...rowProps }: OptionRowProps) {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <ListRow {...rowProps} trailing={<CheckMark isChecked={isChecked} />} />
    </Touchable>
  );
}
