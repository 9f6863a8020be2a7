import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/Chip';
import { FormField } from '../../../components/FormField';
import { FieldFrame } from '../../../components/TextField';
import type { PaymentMethod } from '../../../services/generated';
import type { ReturnValues } from '../returnForm';

const REFUND_METHODS: PaymentMethod[] = ['cash', 'card', 'bank_transfer', 'ledger'];

interface RefundFieldsProps {
  form: UseFormReturn<ReturnValues>;
  hasCustomer: boolean;
}

/** Asks whether a return is a refund or an exchange, and for a refund's method. */
export function RefundFields({ form, hasCustomer }: RefundFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isExchange = useController({ control: form.control, name: 'isExchange' }).field;
  const method = useController({ control: form.control, name: 'refundMethod' }).field;
  const methods = REFUND_METHODS.filter(value => hasCustomer || value !== 'ledger');
  return (
    <>
      <ChipGroup
        options={[
          { value: false, label: t('returns.refund') },
          { value: true, label: t('sales.exchange') },
        ]}
        value={isExchange.value}
        onChange={isExchange.onChange}
      />
      {!isExchange.value && (
        <>
          <FieldFrame label={t('returns.refundMethod')}>
            <ChipGroup
              options={methods.map(value => ({ value, label: t(`common.methods.${value}`) }))}
              value={method.value}
              onChange={method.onChange}
            />
          </FieldFrame>
          {(method.value === 'card' || method.value === 'bank_transfer') && (
            <FormField
              form={form}
              name="cardRef"
              kind="code"
              label={t(`common.references.${method.value}`)}
              placeholder={t('common.optional')}
            />
          )}
        </>
      )}
    </>
  );
}
