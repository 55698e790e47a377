import { type AnyFormApi, createFormHook, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FieldError, isApiError } from '@/api';

import { useDescribeError } from '../hooks/useDescribeError';
import { useOverlays } from '../overlays/OverlayContext';
import { DateField } from './DateField';
import { hasSameJson } from './formChanges';
import { fieldContext, formContext } from './formContext';
import { DecimalField, IntegerField, MoneyField } from './NumberFields';
import { waitForUploads } from './pendingUploads';
import { PhotoField } from './PhotoField';
import { ChipField, SelectField } from './SelectionFields';
import { SwitchField } from './SwitchField';
import { TextField } from './TextField';
import { TimeField } from './TimeField';

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    ChipField,
    DateField,
    DecimalField,
    IntegerField,
    MoneyField,
    PhotoField,
    SelectField,
    SwitchField,
    TextField,
    TimeField,
  },
  formComponents: {},
});

/** Replaces every field's error. Returns the errors that have no field in the form. */
function setFieldErrors(form: AnyFormApi, fieldErrors: FieldError[]): FieldError[] {
  const fieldNames = Object.keys(form.state.fieldMeta);
  for (const fieldName of fieldNames) {
    const message = fieldErrors.find(({ field }) => field === fieldName)?.message;
    form.setFieldMeta(fieldName, (meta) => ({ ...meta, errorMap: { onSubmit: message } }));
  }
  return fieldErrors.filter(({ field }) => !fieldNames.includes(field));
}

type ApiFormOptions<Values> = {
  /** Read once. Name the values after the request body, so that the server's errors find their fields. */
  defaultValues: Values;
  /** Call the mutation with `.unwrap()`. `savedValues` are `defaultValues`, or those of the last successful call. */
  onSubmit: (values: Values, savedValues: Values) => unknown;
};

/** A form whose rules are the server's. A rejected submission keeps the input and shows each error at its field. */
export function useApiForm<Values>({ defaultValues, onSubmit }: ApiFormOptions<Values>) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const describeError = useDescribeError();
  const [savedValues, setSavedValues] = useState(defaultValues);

  const form = useAppForm({
    defaultValues: savedValues,
    async onSubmit({ value, formApi }) {
      try {
        await onSubmit(value, savedValues);
        setSavedValues(value);
      } catch (error) {
        const fieldErrors = isApiError(error) ? error.fieldErrors : [];
        const [errorWithoutField] = setFieldErrors(formApi, fieldErrors);
        const summary = fieldErrors.length > 0 ? t('errors.checkFields') : describeError(error);
        showToast(errorWithoutField?.message ?? summary, { isError: true });
      }
    },
  });

  async function submit(): Promise<void> {
    await waitForUploads(form);
    if (!form.state.isSubmitting) {
      setFieldErrors(form, []);
      await form.handleSubmit();
    }
  }

  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const isChanged = useStore(form.store, (state) => !hasSameJson(state.values, savedValues));
  return { form, submit, isSubmitting, hasUnsavedChanges: isChanged && !isSubmitting };
}

export type ApiForm<Values> = ReturnType<typeof useApiForm<Values>>['form'];

/** Subscribes to a value of `form`. */
export function useFormValue<Values, Selected>(form: ApiForm<Values>, select: (values: Values) => Selected): Selected {
  return useStore(form.store, (state) => select(state.values));
}
