import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { MoneyField } from '../../../components/MoneyField';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useCreateCashMovement } from '../../../hooks/shifts';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { CashMovementCreate, ShiftRead } from '../../../services/generated';
import { ApprovalSheet } from '../../shared/ApprovalSheet';
import { movementSchema, PAYOUT_KINDS } from '../movementForm';
import { MovementKindChips } from './MovementKindChips';

interface CashMovementSheetProps {
  shift: ShiftRead;
  isPayout: boolean;
  onClose: () => void;
}

export function CashMovementSheet({ shift, isPayout, onClose }: CashMovementSheetProps): ReactNode {
  const { t } = useTranslation();
  const { hasPermission } = useMember();
  const { formatMoney } = useFormatters();
  const showToast = useShowToast();
  const createMovement = useCreateCashMovement(shift.id);
  const [unapprovedPayout, setUnapprovedPayout] = useState<CashMovementCreate | null>(null);
  const form = useValidatedForm(movementSchema, {
    kind: isPayout ? 'paid_out' : 'paid_in',
    amount: '',
    reason: '',
  });
  const kind = useController({ control: form.control, name: 'kind' }).field;

  async function saveMovement(movement: CashMovementCreate): Promise<void> {
    await createMovement.mutateAsync(movement);
    showToast({ message: t('shifts.movements.saved') });
  }

  function requestApproval(payout: CashMovementCreate): false {
    setUnapprovedPayout(payout);
    return false;
  }

  return (
    <FormSheet
      title={t(isPayout ? 'shifts.movements.cashOut' : 'shifts.movements.cashIn')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={isPayout && !hasPermission('approve') ? requestApproval : saveMovement}
      onClose={onClose}
    >
      {isPayout && (
        <MovementKindChips kinds={PAYOUT_KINDS} value={kind.value} onChange={kind.onChange} />
      )}
      <MoneyField form={form} name="amount" next="reason" autoFocus label={t('common.amount')} />
      <FormField
        form={form}
        name="reason"
        label={t('common.reason')}
        placeholder={t(`shifts.movements.reasonExamples.${kind.value}`)}
        hint={kind.value === 'paid_out' ? t('shifts.movements.paidOutHint') : undefined}
      />
      {unapprovedPayout && (
        <ApprovalSheet
          branchId={shift.branchId}
          reason={t('shifts.movements.approvalReason', {
            amount: formatMoney(unapprovedPayout.amount),
          })}
          onApprove={approval => saveMovement({ ...unapprovedPayout, approval }).then(onClose)}
          onClose={() => setUnapprovedPayout(null)}
        />
      )}
    </FormSheet>
  );
}
