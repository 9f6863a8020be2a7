import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { describeError, getApiError } from '../services/apiErrors';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';

/** Validates `form` and runs `onSubmit`. A refusal that names a field is shown beside it. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => unknown,
): AsyncAction {
  return useAsyncAction(async () => {
    try {
      await form.handleSubmit(values => onSubmit(values))();
    } catch (error) {
      const field = getApiError(error)?.field as Path<Values> | undefined;
      if (!field || typeof form.getValues(field) !== 'string') throw error;
      form.setError(field, { message: describeError(error) }, { shouldFocus: true });
    }
  });
}
