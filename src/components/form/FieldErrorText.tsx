import { ErrorMessage } from './ErrorScroller';
import { useField } from './formContext';

/** The error of the enclosing `form.AppField`, for a field that has no `FieldFrame`. */
export function FieldErrorText() {
  const { error } = useField();
  return error ? <ErrorMessage message={error} /> : null;
}
