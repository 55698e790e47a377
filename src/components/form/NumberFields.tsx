import { useLocale } from '@/i18n';

import { DecimalInput, type DecimalInputProps } from '../controls/DecimalInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './formContext';

type NumberFieldProps = FieldProps & Omit<DecimalInputProps, 'value' | 'onChange'>;

/** For a decimal string. An empty field is an empty string. */
export function DecimalField({ help, fill, ...inputProps }: NumberFieldProps) {
  const { value, setValue, error } = useField<string>();
  return (
    <FieldFrame label={inputProps.label} help={help} fill={fill} error={error}>
      <DecimalInput {...inputProps} value={value} onChange={setValue} hasError={Boolean(error)} />
    </FieldFrame>
  );
}

export function MoneyField(props: NumberFieldProps) {
  return <DecimalField prefix={useLocale().getCurrencySymbol()} isMoney {...props} />;
}

/** For a whole number. An empty field is NaN, which JSON encodes as null. Characters other than digits are ignored. */
export function IntegerField({ help, fill, ...inputProps }: NumberFieldProps) {
  const { value, setValue, error } = useField<number>();
  function updateValue(text: string): void {
    if (/^\d{0,9}$/.test(text)) {
      setValue(Number.parseInt(text, 10));
    }
  }
  return (
    <FieldFrame label={inputProps.label} help={help} fill={fill} error={error}>
      <DecimalInput
        inputMode="numeric"
        {...inputProps}
        value={Number.isNaN(value) ? '' : String(value)}
        onChange={updateValue}
        hasError={Boolean(error)}
      />
    </FieldFrame>
  );
}
