import { useMember } from '../../context/MemberContext';
import type { Receipt } from '../../domain/receipt';
import type { LedgerEntryDetailRead } from '../../services/generated';
import { buildRepaymentReceipt } from './repaymentReceipt';

export function useRepaymentReceipt(entry: LedgerEntryDetailRead): {
  receipt: Receipt;
  fileName: string;
} {
  const { business, branch, getBranch } = useMember();
  return {
    receipt: buildRepaymentReceipt(entry, business, getBranch(entry.branchId ?? branch.id)),
    fileName: `payment-${entry.receiptNumber}`,
  };
}
