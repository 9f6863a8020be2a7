import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/Chip';
import { FormField } from '../../../components/FormField';
import { PaymentMethodChips } from '../../../components/PaymentMethodChips';
import { FieldFrame } from '../../../components/TextField';
import { DIRECT_METHODS, PAYMENT_METHODS } from '../../../domain/payments';
import type { ReturnValues } from '../returnForm';

interface RefundFieldsProps {
  form: UseFormReturn<ReturnValues>;
  hasCustomer: boolean;
  /** Whether the whole refund comes off the customer's debt, so that no method applies. */
  onlyReducesDebt: boolean;
}

/** Asks whether a return is a refund or an exchange, and for a refund's method. */
export function RefundFields({ form, hasCustomer, onlyReducesDebt }: RefundFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isExchange = useController({ control: form.control, name: 'isExchange' }).field;
  const method = useController({ control: form.control, name: 'refundMethod' }).field;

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
      {!isExchange.value && !onlyReducesDebt && (
        <>
          <FieldFrame label={t('returns.refundMethod')}>
            <PaymentMethodChips
              methods={hasCustomer ? PAYMENT_METHODS : DIRECT_METHODS}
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
