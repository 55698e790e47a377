import { Text, useField } from '@/components';

/** The error of the enclosing `form.AppField`, for a field that has no `FieldFrame`. */
export function FieldErrorText() {
  const { error } = useField();
  return (
    Boolean(error) && (
      <Text variant="label" color="danger" role="alert">
        {error}
      </Text>
    )
  );
}
