import { ScrollingRow } from '../layout/ScrollingRow';
import { Row } from '../primitives/Stack';
import { Chip } from './Chip';
import type { SelectionProps } from './selection';

function RadioChips<Value>({ options, value, onChange }: SelectionProps<Value>) {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      {...option}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A single choice on one line that scrolls, for filters and suggestions. */
export function ChipRow<Value>(props: SelectionProps<Value>) {
  return (
    <ScrollingRow role="radiogroup" gap="sm">
      <RadioChips {...props} />
    </ScrollingRow>
  );
}

/** A single choice that shows every option. `label` is its accessible name. */
export function WrappingChipRow<Value>({ label, ...props }: SelectionProps<Value> & { label: string }) {
  return (
    <Row gap="sm" wrap role="radiogroup" aria-label={label}>
      <RadioChips {...props} />
    </Row>
  );
}
