import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useApproveShift } from '../../../hooks/shifts';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Approval, ApproverRead, ShiftRead } from '../../../services/generated';
import { ApprovalSheet } from '../../shared/ApprovalSheet';

/** Only an owner may approve a shift that they worked or counted. */
function canApproveShift({ id, role }: ApproverRead, shift: ShiftRead): boolean {
  return role === 'owner' || (id !== shift.cashierUid && id !== shift.closedBy);
}

/** Approves as the signed-in member if they may, and otherwise asks for a manager's PIN. */
export function ApproveShiftAction({ shift }: { shift: ShiftRead }): ReactNode {
  const { t } = useTranslation();
  const { member, hasPermission } = useMember();
  const { formatMoney } = useFormatters();
  const showToast = useShowToast();
  const approveShift = useApproveShift(shift.id);
  const [isAskingPin, setIsAskingPin] = useState(false);
  const ownApproval = useAsyncAction(() => sendApproval());
  const canApprove = hasPermission('approve') && canApproveShift(member, shift);

  async function sendApproval(approval?: Approval): Promise<void> {
    await approveShift.mutateAsync({ approval });
    showToast({ message: t('shifts.approved') });
  }

  return (
    <>
      <ErrorBanner error={ownApproval.error} />
      <Button
        icon="shield-checkmark-outline"
        label={t(canApprove ? 'shifts.approve' : 'shifts.approveWithPin')}
        isLoading={ownApproval.isRunning}
        onPress={canApprove ? ownApproval.run : () => setIsAskingPin(true)}
      />
      {isAskingPin && (
        <ApprovalSheet
          branchId={shift.branchId}
          reason={t('shifts.approvalReason', { amount: formatMoney(shift.cashDifference ?? 0) })}
          canApprove={approver => canApproveShift(approver, shift)}
          onApprove={sendApproval}
          onClose={() => setIsAskingPin(false)}
        />
      )}
    </>
  );
}
