import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from './FormField';

interface ContactFieldsProps {
  autoFocus: boolean;
  /** The field that follows `phone`. */
  next?: string;
}

/** Edits `name` and `phone` in the enclosing `FormProvider`. */
export function ContactFields({ autoFocus, next }: ContactFieldsProps): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext();
  return (
    <>
      <FormField
        form={form}
        name="name"
        kind="name"
        next="phone"
        autoFocus={autoFocus}
        label={t('common.name')}
      />
      <FormField
        form={form}
        name="phone"
        kind="phone"
        next={next}
        label={t('common.phone')}
        placeholder={t('common.optional')}
      />
    </>
  );
}
