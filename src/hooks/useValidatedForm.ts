import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

import { i18n } from '../locales/i18n';

export function useValidatedForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: InferType<Schema>,
): UseFormReturn<InferType<Schema>> {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });

  // An error holds translated text, which would stay in the previous language.
  useEffect(() => {
    const clearErrors = (): void => form.clearErrors();
    i18n.on('languageChanged', clearErrors);
    return () => i18n.off('languageChanged', clearErrors);
  }, [form]);

  return form;
}
