import type { StaticScreenProps } from '@react-navigation/native';
import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type InferType, object, string } from 'yup';

import type { CorrectionEffect } from '../../components/Corrections';
import { FormField } from '../../components/FormField';
import { MoneyField } from '../../components/MoneyField';
import { PaymentMethodChips } from '../../components/PaymentMethodChips';
import { QueryScreen } from '../../components/QueryScreen';
import { PickerField } from '../../components/TextField';
import { useFormatters } from '../../context/MemberContext';
import { DIRECT_METHODS } from '../../domain/payments';
import { useCorrectRepayment, useLedgerEntry } from '../../hooks/ledger';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { LedgerEntryDetailRead, RepaymentMethod } from '../../services/generated';
import { ZERO } from '../../utils/decimal';
import { formatMoneyInput, parseTypedAmount } from '../../utils/numberInput';
import { shortTextSchema } from '../../utils/validation';
import { ClosedShiftNotice } from '../shared/ClosedShiftNotice';
import { CustomerPickerSheet } from '../shared/CustomerPickerSheet';
import { CorrectionForm } from './components/CorrectionForm';
import { CORRECTION_FIELDS } from './correctionFields';
import { useBalanceEffects } from './useBalanceEffects';

const schema = object({
  ...CORRECTION_FIELDS,
  customer: object({ id: string().defined(), name: string().defined() }),
  method: string<RepaymentMethod>().defined(),
  cardRef: shortTextSchema,
});

type RepaymentForm = UseFormReturn<InferType<typeof schema>>;

export function CorrectRepaymentScreen({
  route,
}: StaticScreenProps<{ entryId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('customers.correctPayment')} query={useLedgerEntry(route.params.entryId)}>
      {entry => <CorrectRepaymentView entry={entry} />}
    </QueryScreen>
  );
}

function CorrectRepaymentView({ entry }: { entry: LedgerEntryDetailRead }): ReactNode {
  const { t } = useTranslation();
  const correctRepayment = useCorrectRepayment(entry.id);
  const form = useValidatedForm(schema, {
    isRemoval: false,
    reason: '',
    customer: { id: entry.customerId, name: entry.customerName },
    method: entry.method ?? 'cash',
    amount: formatMoneyInput(entry.amount),
    cardRef: entry.cardRef ?? '',
  });
  return (
    <CorrectionForm
      title={t('customers.correctPayment')}
      subtitle={t('customers.receiptNumber', { number: entry.receiptNumber })}
      form={form}
      effects={useRepaymentEffects(entry, form)}
      notice={!entry.isShiftOpen && <ClosedShiftNotice />}
      onSubmit={({ isRemoval, reason, customer, method, amount, cardRef }) =>
        correctRepayment.mutateAsync({
          reason,
          replacement: isRemoval
            ? null
            : {
                customerId: customer.id,
                method,
                amount,
                cardRef: method === 'cash' ? null : cardRef,
              },
        })
      }
    >
      <ReplacementFields form={form} />
    </CorrectionForm>
  );
}

function useRepaymentEffects(
  entry: LedgerEntryDetailRead,
  form: RepaymentForm,
): CorrectionEffect[] {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const [isRemoval, payer, method, amountText] = useWatch({
    control: form.control,
    name: ['isRemoval', 'customer', 'method', 'amount'],
  });
  const newAmount = isRemoval ? ZERO : parseTypedAmount(amountText);
  const keptAmount = payer.id === entry.customerId ? newAmount : ZERO;
  const cashEffect = {
    label: t('customers.cashInShift'),
    before: formatShortMoney(entry.method === 'cash' ? entry.amount : ZERO),
    after: formatShortMoney(method === 'cash' ? newAmount : ZERO),
  };
  return [
    ...useBalanceEffects(entry.customerId, new Big(entry.amount).minus(keptAmount)),
    ...useBalanceEffects(payer.id, keptAmount.minus(newAmount)),
    ...(entry.isShiftOpen ? [cashEffect] : []),
  ];
}

function ReplacementFields({ form }: { form: RepaymentForm }): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const customer = useController({ control: form.control, name: 'customer' }).field;
  const method = useController({ control: form.control, name: 'method' }).field;
  return (
    <>
      <PickerField
        icon="person-outline"
        label={t('customers.customer')}
        text={customer.value.name}
        onPress={() => setIsPicking(true)}
      />
      <MoneyField form={form} name="amount" next="reason" label={t('common.amount')} />
      <PaymentMethodChips
        methods={DIRECT_METHODS}
        value={method.value}
        onChange={method.onChange}
      />
      {method.value !== 'cash' && (
        <FormField
          form={form}
          name="cardRef"
          kind="code"
          next="reason"
          label={t(`common.references.${method.value}`)}
        />
      )}
      {isPicking && (
        <CustomerPickerSheet onPick={customer.onChange} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
