import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters, useMember } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { usePaySupplier } from '../../../hooks/suppliers';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { SupplierRead } from '../../../services/generated';
import { clampToZero } from '../../../utils/decimal';
import { formatMoneyInput } from '../../../utils/numberInput';
import { buildPayment, PaymentFields, paymentSchema } from './PaymentFields';
import { PaymentFormSheet } from './PaymentFormSheet';

interface PaySupplierSheetProps {
  supplier: SupplierRead;
  onClose: () => void;
}

export function PaySupplierSheet({ supplier, onClose }: PaySupplierSheetProps): ReactNode {
  const { t } = useTranslation();
  const { branch } = useMember();
  const { formatShortMoney } = useFormatters();
  const showToast = useShowToast();
  const paySupplier = usePaySupplier(supplier.id);
  const payable = clampToZero(new Big(supplier.payable));
  const form = useValidatedForm(paymentSchema, {
    amount: payable.gt(0) ? formatMoneyInput(payable.toFixed()) : '',
    method: 'cash',
    reference: '',
    fromDrawer: false,
  });
  return (
    <PaymentFormSheet
      title={t('suppliers.pay')}
      subtitle={supplier.name}
      submitLabel={t('suppliers.savePayment')}
      form={form}
      payable={payable}
      onClose={onClose}
      onSave={async values => {
        await paySupplier.mutateAsync({ ...buildPayment(values), branchId: branch.id });
        showToast({ message: t('suppliers.paymentSaved') });
      }}
    >
      <PaymentFields
        amountHint={t('suppliers.youOweAmount', { amount: formatShortMoney(payable) })}
      />
    </PaymentFormSheet>
  );
}
