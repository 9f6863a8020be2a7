import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentMethod } from '../services/generated';
import { ChipGroup } from './Chip';

interface PaymentMethodChipsProps<Method> {
  methods: readonly Method[];
  value: Method;
  onChange: (method: Method) => void;
}

export function PaymentMethodChips<Method extends PaymentMethod>({
  methods,
  ...props
}: PaymentMethodChipsProps<Method>): ReactNode {
  const { t } = useTranslation();
  const getLabel = (method: PaymentMethod): string => t(`common.methods.${method}`);
  return (
    <ChipGroup options={methods.map(value => ({ value, label: getLabel(value) }))} {...props} />
  );
}
