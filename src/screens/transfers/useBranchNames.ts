import { useMember } from '../../context/MemberContext';
import type { TransferSummary } from '../../services/generated';

/** Returns the values of the `from` and `to` placeholders in the messages about `transfer`. */
export function useBranchNames(transfer: TransferSummary): { from: string; to: string } {
  const { getBranch } = useMember();
  return { from: getBranch(transfer.fromBranch).name, to: getBranch(transfer.toBranch).name };
}
