import { useState } from 'react';

import { WrappingChipRow } from '../controls/ChipRow';
import { PickerButton } from '../controls/PickerButton';
import type { Option } from '../controls/selection';
import { SelectSheet } from '../overlays/SelectSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './formContext';

type OptionFieldProps<Value> = FieldProps & { options: readonly Option<Value>[] };

/** One of many options, chosen in a sheet. */
export function SelectField<Value>({ options, ...frameProps }: OptionFieldProps<Value>) {
  const { value, setValue, error } = useField<Value>();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <FieldFrame {...frameProps} error={error}>
      <PickerButton
        label={frameProps.label}
        valueText={selectedOption?.label}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={frameProps.label}
          options={options}
          value={value}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

/** One of a few options, all visible. */
export function ChipField<Value>({ options, ...frameProps }: OptionFieldProps<Value>) {
  const { value, setValue, error } = useField<Value>();
  return (
    <FieldFrame {...frameProps} error={error}>
      <WrappingChipRow label={frameProps.label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
