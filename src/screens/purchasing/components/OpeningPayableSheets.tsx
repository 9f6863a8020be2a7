import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { CorrectionEffects, RemoveOnlySwitch } from '../../../components/Corrections';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useCorrectOpeningPayable, useSetOpeningPayable } from '../../../hooks/suppliers';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type {
  OpeningPayableFields as OpeningPayable,
  SupplierEntryRead,
  SupplierRead,
} from '../../../services/generated';
import { parseTypedAmount, formatMoneyInput } from '../../../utils/numberInput';
import { makeRequired, noteSchema, positiveAmountSchema } from '../../../utils/validation';
import {
  buildOpeningBalance,
  OpeningBalanceFields,
  openingBalanceSchema,
} from '../../shared/OpeningBalanceFields';
import { usePayableEffects } from '../usePayableEffects';

const schema = openingBalanceSchema.shape({ amount: positiveAmountSchema });
const correctionSchema = schema.shape({ reason: makeRequired(noteSchema) });

export function buildOpeningPayable(values: InferType<typeof schema>): OpeningPayable {
  const { amount, businessDate } = buildOpeningBalance(values);
  return { openingPayable: amount, openingPayableDate: businessDate };
}

export function OpeningPayableFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <OpeningBalanceFields hint={t('suppliers.openingHint')} owedLabel={t('suppliers.youOwe')} />
  );
}

interface OpeningPayableSheetProps {
  supplier: SupplierRead;
  onClose: () => void;
}

export function OpeningPayableSheet({ supplier, onClose }: OpeningPayableSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const showToast = useShowToast();
  const setOpeningPayable = useSetOpeningPayable(supplier.id);
  const form = useValidatedForm(schema, { amount: '', isAdvance: false, businessDate: getToday() });
  return (
    <FormSheet
      title={t('suppliers.addOpening')}
      subtitle={supplier.name}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
      onSubmit={async values => {
        await setOpeningPayable.mutateAsync(buildOpeningPayable(values));
        showToast({ message: t('suppliers.openingSaved') });
      }}
    >
      <FormProvider {...form}>
        <OpeningPayableFields />
      </FormProvider>
    </FormSheet>
  );
}

export interface CorrectEntrySheetProps extends OpeningPayableSheetProps {
  entry: SupplierEntryRead;
  onSaved: () => void;
}

export function CorrectOpeningPayableSheet(props: CorrectEntrySheetProps): ReactNode {
  const { entry, supplier, onSaved, onClose } = props;
  const { t } = useTranslation();
  const correctEntry = useCorrectOpeningPayable(entry.id);
  const [isRemoval, setIsRemoval] = useState(false);
  const oldAmount = new Big(entry.payableChange);
  const form = useValidatedForm(correctionSchema, {
    amount: formatMoneyInput(oldAmount.abs().toFixed()),
    isAdvance: oldAmount.lt(0),
    businessDate: entry.businessDate,
    reason: '',
  });
  const [amountText, isAdvance] = useWatch({
    control: form.control,
    name: ['amount', 'isAdvance'],
  });
  const newAmount = parseTypedAmount(amountText).times(isAdvance ? -1 : 1);
  const effects = usePayableEffects(
    { supplier, amount: oldAmount },
    { supplier, amount: isRemoval ? 0 : newAmount },
  );
  return (
    <FormSheet
      title={t('suppliers.correctOpening')}
      subtitle={supplier.name}
      form={form}
      submitLabel={t('corrections.save')}
      onClose={onClose}
      onSubmit={async values => {
        const replacement = isRemoval ? null : buildOpeningPayable(values);
        await correctEntry.mutateAsync({ reason: values.reason, replacement });
        onSaved();
      }}
    >
      {!isRemoval && (
        <FormProvider {...form}>
          <OpeningPayableFields />
        </FormProvider>
      )}
      <FormField form={form} name="reason" label={t('corrections.reason')} />
      <RemoveOnlySwitch
        value={isRemoval}
        onChange={value => {
          // A hidden field must not fail validation.
          form.resetField('amount');
          setIsRemoval(value);
        }}
      />
      <CorrectionEffects effects={effects} />
    </FormSheet>
  );
}
