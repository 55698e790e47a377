import { createFormHookContexts } from '@tanstack/react-form';

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

/** Returns the enclosing `form.AppField`'s value, setter and first error message. */
export function useField<Value>(): { value: Value; setValue: (value: Value) => void; error: string | undefined } {
  const field = useFieldContext<Value>();
  return { value: field.state.value, setValue: field.handleChange, error: field.state.meta.errors[0] };
}
