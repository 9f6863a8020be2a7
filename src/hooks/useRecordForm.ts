import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/**
 * A form over a server record. It can open on the phone's stored copy, so the fields that the user
 * has not changed follow `values`.
 */
export function useRecordForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  values: InferType<Schema>,
): UseFormReturn<InferType<Schema>> {
  return useForm({
    resolver: yupResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
}
