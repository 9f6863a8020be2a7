import type { TFunction } from 'i18next';

import type { IconName } from '../../components/Icon';
import type { AppNavigation } from '../../hooks/useAppNavigation';
import type {
  CashMovementKind,
  CorrectionKind,
  ExceptionKind,
  ExceptionRow,
  PaymentMethod,
  WriteOffCause,
} from '../../services/generated';
import type { Tone } from '../../theme';

export const EXCEPTION_ICONS: Record<ExceptionKind, { icon: IconName; tone: Tone }> = {
  void: { icon: 'ban-outline', tone: 'danger' },
  return: { icon: 'arrow-undo-outline', tone: 'warning' },
  large_discount: { icon: 'pricetag-outline', tone: 'warning' },
  pin_override: { icon: 'key-outline', tone: 'warning' },
  cancelled_slip: { icon: 'close-circle-outline', tone: 'neutral' },
  write_off: { icon: 'trash-outline', tone: 'danger' },
  cash_difference: { icon: 'cash-outline', tone: 'danger' },
  float_difference: { icon: 'time-outline', tone: 'warning' },
  cash_paid_out: { icon: 'wallet-outline', tone: 'brand' },
  non_cash_repayment: { icon: 'card-outline', tone: 'brand' },
  correction: { icon: 'create-outline', tone: 'warning' },
};

export function getDetailLabel({ kind, detail }: ExceptionRow, t: TFunction): string | null {
  switch (kind) {
    case 'write_off':
      return t(`reports.causes.${detail as WriteOffCause}`);
    case 'cash_paid_out':
      return t(`shifts.movements.kinds.${detail as CashMovementKind}`);
    case 'non_cash_repayment':
      return t(`common.methods.${detail as PaymentMethod}`);
    case 'correction':
      return t(`reports.correctionKinds.${detail as CorrectionKind}`);
    default:
      return null;
  }
}

/** Opens the record behind `row`. That of a correction is the entry that it corrected. */
export function openExceptionRecord(navigation: AppNavigation, row: ExceptionRow): void {
  const { kind, detail, recordId, rollId, variantId, branchId } = row;
  switch (kind === 'correction' ? (detail as CorrectionKind) : kind) {
    case 'void':
    case 'return':
      return navigation.navigate('Reversal', { reversalId: recordId });
    case 'large_discount':
    case 'pin_override':
    case 'cancelled_slip':
      return navigation.navigate('SlipDetail', { slipId: recordId });
    case 'cash_difference':
    case 'float_difference':
      return navigation.navigate('ShiftDetail', { shiftId: recordId });
    case 'cash_paid_out':
    case 'cash_movement':
      return navigation.navigate('CashMovement', { movementId: recordId });
    case 'non_cash_repayment':
    case 'repayment':
    case 'opening_balance':
      return navigation.navigate('LedgerEntry', { entryId: recordId });
    case 'opening_payable':
    case 'supplier_payment':
      return navigation.navigate('SupplierEntry', { entryId: recordId });
    case 'goods_receipt':
      return navigation.navigate('GoodsReceipt', { receiptId: recordId });
    case 'write_off':
      if (rollId) navigation.navigate('RollDetail', { rollId });
      else if (variantId && branchId) navigation.navigate('StockItem', { variantId, branchId });
  }
}
