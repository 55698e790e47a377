import type { ComponentProps } from 'react';

import { CheckMark, ListRow, Touchable } from '@/components';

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
