import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useMember } from '../context/MemberContext';
import { getCurrency } from '../utils/currencies';
import { FormField, type FormFieldProps } from './FormField';

/** A form field for an amount in the business's currency. */
export function MoneyField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'kind' | 'prefix'>,
): ReactNode {
  const { prefix } = getCurrency(useMember().business.currency);
  return <FormField {...props} kind="decimal" prefix={prefix.trim()} />;
}
