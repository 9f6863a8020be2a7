import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type CorrectionEffect,
  CorrectionEffects,
  RemoveOnlySwitch,
} from '../../../components/Corrections';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { MoneyField } from '../../../components/MoneyField';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useCorrectCashMovement, useShift } from '../../../hooks/shifts';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { CashMovementRead } from '../../../services/generated';
import { ZERO } from '../../../utils/decimal';
import { formatMoneyInput } from '../../../utils/numberInput';
import { makeRequired, noteSchema } from '../../../utils/validation';
import { ClosedShiftNotice } from '../../shared/ClosedShiftNotice';
import { MANUAL_KINDS, type ManualKind, movementSchema, parseSignedAmount } from '../movementForm';
import { MovementKindChips } from './MovementKindChips';

const schema = movementSchema.shape({ correctionReason: makeRequired(noteSchema) });

interface CorrectCashMovementSheetProps {
  movement: CashMovementRead & { kind: ManualKind };
  onClose: () => void;
}

export function CorrectCashMovementSheet({
  movement,
  onClose,
}: CorrectCashMovementSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const correctMovement = useCorrectCashMovement(movement.id);
  const [isRemoveOnly, setIsRemoveOnly] = useState(false);
  const form = useValidatedForm(schema, {
    kind: movement.kind,
    amount: formatMoneyInput(new Big(movement.amount).abs().toFixed()),
    reason: movement.reason,
    correctionReason: '',
  });
  const kind = useController({ control: form.control, name: 'kind' }).field;
  const amountText = useWatch({ control: form.control, name: 'amount' });
  const newAmount = isRemoveOnly ? ZERO : parseSignedAmount(kind.value, amountText);

  function changeRemoveOnly(value: boolean): void {
    // A hidden field must not keep a value that fails validation.
    form.resetField('amount');
    form.resetField('reason');
    setIsRemoveOnly(value);
  }

  return (
    <FormSheet
      title={t('shifts.movements.correctTitle')}
      form={form}
      submitLabel={t('corrections.save')}
      onClose={onClose}
      onSubmit={async ({ correctionReason, ...content }) => {
        const replacement = isRemoveOnly ? null : content;
        await correctMovement.mutateAsync({ reason: correctionReason, replacement });
        showToast({ message: t('corrections.saved') });
      }}
    >
      {!isRemoveOnly && (
        <>
          <MovementKindChips kinds={MANUAL_KINDS} value={kind.value} onChange={kind.onChange} />
          <MoneyField form={form} name="amount" next="reason" label={t('common.amount')} />
          <FormField form={form} name="reason" next="correctionReason" label={t('common.reason')} />
        </>
      )}
      <FormField form={form} name="correctionReason" label={t('corrections.reason')} />
      <RemoveOnlySwitch value={isRemoveOnly} onChange={changeRemoveOnly} />
      {newAmount && <MovementEffects movement={movement} newAmount={newAmount} />}
    </FormSheet>
  );
}

interface MovementEffectsProps {
  movement: CashMovementRead;
  newAmount: Big;
}

function MovementEffects({ movement, newAmount }: MovementEffectsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const expectedCash = useShift(movement.shiftId).data?.expectedCash;
  const isShiftOpen = movement.shiftStatus === 'open';
  const effects: CorrectionEffect[] = [
    {
      label: t('common.amount'),
      before: formatMoney(movement.amount),
      after: formatMoney(newAmount),
    },
  ];
  if (isShiftOpen && expectedCash) {
    effects.push({
      label: t('shifts.expectedCash'),
      before: formatMoney(expectedCash),
      after: formatMoney(newAmount.minus(movement.amount).plus(expectedCash)),
    });
  }
  return (
    <>
      <CorrectionEffects effects={effects} />
      {!isShiftOpen && <ClosedShiftNotice />}
    </>
  );
}
