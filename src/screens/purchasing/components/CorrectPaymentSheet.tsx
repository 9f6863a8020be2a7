import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CorrectionEffects, RemoveOnlySwitch } from '../../../components/Corrections';
import { FormField } from '../../../components/FormField';
import { useFormatters } from '../../../context/MemberContext';
import { useCorrectSupplierPayment } from '../../../hooks/suppliers';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { SupplierRead } from '../../../services/generated';
import { ZERO } from '../../../utils/decimal';
import { parseTypedAmount, formatMoneyInput } from '../../../utils/numberInput';
import { makeRequired, noteSchema } from '../../../utils/validation';
import { usePayableEffects } from '../usePayableEffects';
import type { CorrectEntrySheetProps } from './OpeningPayableSheets';
import { buildPayment, PaymentFields, paymentSchema } from './PaymentFields';
import { PaymentFormSheet } from './PaymentFormSheet';
import { SupplierField } from './SupplierField';
import { SupplierPickerSheet } from './SupplierPickerSheet';

const schema = paymentSchema.shape({ reason: makeRequired(noteSchema) });

export function CorrectPaymentSheet(props: CorrectEntrySheetProps): ReactNode {
  const { entry, supplier, onSaved, onClose } = props;
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const correctPayment = useCorrectSupplierPayment(entry.id);
  const [pickedSupplier, setPickedSupplier] = useState<SupplierRead | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [isRemoval, setIsRemoval] = useState(false);
  const payee = pickedSupplier ?? supplier;
  const oldAmount = new Big(entry.payableChange).neg();
  const form = useValidatedForm(schema, {
    amount: formatMoneyInput(oldAmount.toFixed()),
    method: entry.method ?? 'cash',
    reference: entry.reference,
    fromDrawer: entry.shiftId !== null,
    reason: '',
  });
  const [amountText, method, fromDrawer] = useWatch({
    control: form.control,
    name: ['amount', 'method', 'fromDrawer'],
  });
  const newAmount = isRemoval ? ZERO : parseTypedAmount(amountText);
  const payableEffects = usePayableEffects(
    { supplier, amount: oldAmount.neg() },
    { supplier: payee, amount: newAmount.neg() },
  );
  const drawerEffect = {
    label: t('suppliers.drawerPayout'),
    before: formatShortMoney(entry.shiftId ? oldAmount : 0),
    after: formatShortMoney(method === 'cash' && fromDrawer ? newAmount : 0),
  };
  return (
    <PaymentFormSheet
      title={t('suppliers.correctPayment')}
      submitLabel={t('corrections.save')}
      form={form}
      payable={
        isRemoval ? null : new Big(payee.payable).plus(payee.id === supplier.id ? oldAmount : 0)
      }
      onClose={onClose}
      onSave={async values => {
        const replacement = isRemoval ? null : { ...buildPayment(values), supplierId: payee.id };
        await correctPayment.mutateAsync({ reason: values.reason, replacement });
        onSaved();
      }}
    >
      {!isRemoval && (
        <>
          <SupplierField supplier={payee} onPress={() => setIsPicking(true)} />
          <PaymentFields />
        </>
      )}
      <FormField form={form} name="reason" label={t('corrections.reason')} />
      <RemoveOnlySwitch
        value={isRemoval}
        onChange={value => {
          // A hidden field must not fail validation.
          form.resetField('amount');
          form.resetField('reference');
          setIsRemoval(value);
        }}
      />
      <CorrectionEffects effects={[...payableEffects, drawerEffect]} />
      {isPicking && (
        <SupplierPickerSheet onPick={setPickedSupplier} onClose={() => setIsPicking(false)} />
      )}
    </PaymentFormSheet>
  );
}
