import type { ReactNode } from 'react';

import { hasErrorCode } from '../../services/apiErrors';
import type { Approval } from '../../services/generated';
import { ApprovalSheet } from './ApprovalSheet';
import { OpenShiftSheet } from './OpenShiftSheet';

/** Whether a write was refused only for the lack of an open shift or a manager PIN. */
export function needsShiftOrApproval(error: unknown): boolean {
  return hasErrorCode(
    error,
    'no_open_shift',
    'approval_required',
    'credit_limit_exceeded',
    'discount_cap_exceeded',
  );
}

interface ShiftOrApprovalSheetProps {
  /** A refusal for which `needsShiftOrApproval` holds. */
  error: unknown;
  branchId: string;
  approvalReason: string;
  onShiftOpened: () => void;
  onApprove: (approval: Approval) => Promise<unknown>;
  onClose: () => void;
}

/** Asks in place for what a refused write needs, so that it can be sent again. */
export function ShiftOrApprovalSheet(props: ShiftOrApprovalSheetProps): ReactNode {
  const { error, approvalReason, onShiftOpened, onApprove, ...sheetProps } = props;
  return hasErrorCode(error, 'no_open_shift') ? (
    <OpenShiftSheet {...sheetProps} onOpened={onShiftOpened} />
  ) : (
    <ApprovalSheet {...sheetProps} reason={approvalReason} onApprove={onApprove} />
  );
}
