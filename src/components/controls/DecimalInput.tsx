import { useState } from 'react';

import { useLocale } from '@/i18n';

import { Input, type InputProps } from './Input';

export type DecimalInputProps = Omit<InputProps, 'value' | 'onChange' | 'onChangeText'> & {
  /** The API's decimal string, or an empty string. Text that is not a number is passed on for the server to reject. */
  value: string;
  onChange: (value: string) => void;
  isMoney?: boolean;
};

/** Accepts the locale's digits and separators. */
export function DecimalInput({ value, onChange, isMoney, ...inputProps }: DecimalInputProps) {
  const { formatDecimalInput, padMinorUnits, parseDecimalInput } = useLocale();
  const [typedText, setTypedText] = useState('');
  const toValue = (text: string) => parseDecimalInput(text) ?? text.trim();
  return (
    <Input
      inputMode="decimal"
      selectTextOnFocus
      {...inputProps}
      value={toValue(typedText) === value ? typedText : formatDecimalInput(isMoney ? padMinorUnits(value) : value)}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(toValue(text));
      }}
    />
  );
}
