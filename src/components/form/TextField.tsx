import { Input, type InputProps } from '../controls/Input';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './formContext';

/** Set `inputMode` to `email`, `tel` or `url` for the matching keyboard. */
export function TextField({ help, fill, ...inputProps }: FieldProps & InputProps) {
  const { value, setValue, error } = useField<string>();
  const verbatimProps = inputProps.inputMode ? ({ autoCapitalize: 'none', autoCorrect: false } as const) : {};
  return (
    <FieldFrame label={inputProps.label} help={help} fill={fill} error={error}>
      <Input {...verbatimProps} {...inputProps} value={value} onChangeText={setValue} hasError={Boolean(error)} />
    </FieldFrame>
  );
}
