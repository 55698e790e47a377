import { ScrollingRow } from '../layout/ScrollingRow';
import { Chip } from './Chip';
import type { SelectionProps } from './selection';

/** A single-choice filter. */
export function ChipRow<Value>({ options, value, onChange }: SelectionProps<Value>) {
  return (
    <ScrollingRow role="radiogroup" gap="sm">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollingRow>
  );
}
