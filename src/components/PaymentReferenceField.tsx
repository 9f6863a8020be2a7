import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../utils/validation';
import { TextField } from './TextField';

interface PaymentReferenceFieldProps {
  method: 'card' | 'bank_transfer';
  value: string;
  onChangeText: (text: string) => void;
}

/** The terminal's or the bank's reference, for a screen with a number pad. */
export function PaymentReferenceField({ method, ...props }: PaymentReferenceFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`common.references.${method}`);
  return (
    <TextField
      hidesLabel
      label={label}
      placeholder={label}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      {...props}
    />
  );
}
