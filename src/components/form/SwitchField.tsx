import { Switch } from '../controls/Switch';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { type FieldProps } from './FieldFrame';
import { useField } from './formContext';

export function SwitchField({ label, help, fill }: FieldProps) {
  const { value, setValue, error } = useField<boolean>();
  return (
    <Row fill={fill}>
      <Column gap="xxs" fill>
        <Text variant="title">{label}</Text>
        {Boolean(error ?? help) && (
          <Text variant="bodySmall" color={error ? 'danger' : 'textSecondary'}>
            {error ?? help}
          </Text>
        )}
      </Column>
      <Switch label={label} value={value} onChange={setValue} />
    </Row>
  );
}
