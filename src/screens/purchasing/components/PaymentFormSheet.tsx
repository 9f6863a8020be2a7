import type Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormSheet } from '../../../components/FormSheet';
import { useFormatters } from '../../../context/MemberContext';
import { clampToZero } from '../../../utils/decimal';
import type { PaymentValues } from './PaymentFields';

interface PaymentFormSheetProps<Values extends PaymentValues> {
  title: string;
  subtitle?: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  /** What the supplier is owed before this payment, or null if nothing will be paid. */
  payable: Big | null;
  onSave: (values: Values) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A payment form that asks before it pays more than `payable`. */
export function PaymentFormSheet<Values extends PaymentValues>(
  props: PaymentFormSheetProps<Values>,
): ReactNode {
  const { payable, onSave, children, ...sheetProps } = props;
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const [overpayment, setOverpayment] = useState<Values | null>(null);
  return (
    <FormSheet
      {...sheetProps}
      onSubmit={values => {
        if (!payable?.lt(values.amount)) return onSave(values);
        setOverpayment(values);
        return false;
      }}
    >
      <FormProvider {...props.form}>{children}</FormProvider>
      {overpayment && payable && (
        <ConfirmSheet
          title={t('suppliers.overpayTitle')}
          message={t('suppliers.overpayMessage', {
            amount: formatShortMoney(overpayment.amount),
            payable: formatShortMoney(clampToZero(payable)),
          })}
          confirmLabel={t('suppliers.overpayConfirm')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={() => onSave(overpayment).then(props.onClose)}
          onClose={() => setOverpayment(null)}
        />
      )}
    </FormSheet>
  );
}
