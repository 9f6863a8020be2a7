import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

export function useValidatedForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: InferType<Schema>,
): UseFormReturn<InferType<Schema>> {
  return useForm({ resolver: yupResolver(schema), defaultValues });
}
