import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, type InferType, mixed, object } from 'yup';

import { RowGroup } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { MoneyField } from '../../../components/MoneyField';
import { PaymentMethodChips } from '../../../components/PaymentMethodChips';
import { SwitchRow } from '../../../components/SwitchRow';
import { DIRECT_METHODS } from '../../../domain/payments';
import type { SupplierPaymentCreate, SupplierPaymentMethod } from '../../../services/generated';
import { positiveAmountSchema, shortTextSchema } from '../../../utils/validation';

export const paymentSchema = object({
  amount: positiveAmountSchema,
  method: mixed<SupplierPaymentMethod>().defined(),
  reference: shortTextSchema,
  fromDrawer: boolean().defined(),
});

export type PaymentValues = InferType<typeof paymentSchema>;

/** Drops the values of the fields that `method` hides. */
export function buildPayment(values: PaymentValues): Omit<SupplierPaymentCreate, 'branchId'> {
  const { amount, method, reference, fromDrawer } = values;
  return method === 'cash' ? { amount, method, fromDrawer } : { amount, method, reference };
}

/** Edits the fields of `paymentSchema` in the enclosing `FormProvider`. */
export function PaymentFields({ amountHint }: { amountHint?: string }): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<PaymentValues>();
  const method = useController({ control: form.control, name: 'method' }).field;
  const fromDrawer = useController({ control: form.control, name: 'fromDrawer' }).field;
  return (
    <>
      <MoneyField form={form} name="amount" label={t('common.amount')} hint={amountHint} />
      <PaymentMethodChips
        methods={DIRECT_METHODS}
        value={method.value}
        onChange={method.onChange}
      />
      {method.value === 'cash' ? (
        <RowGroup>
          <SwitchRow
            title={t('suppliers.fromDrawer')}
            subtitle={t('suppliers.fromDrawerHint')}
            value={fromDrawer.value}
            onChange={fromDrawer.onChange}
          />
        </RowGroup>
      ) : (
        <FormField
          form={form}
          name="reference"
          kind="code"
          label={t('suppliers.reference')}
          placeholder={t('common.optional')}
        />
      )}
    </>
  );
}
