import { useMember } from '../../context/MemberContext';
import { summarizeItem } from '../../domain/items';
import { getTargetId, type StockQuantity, type StockTarget } from '../../domain/stockTargets';
import { useSavedEntry } from '../../hooks/useSavedEntry';
import type { BranchRead, TransferRead } from '../../services/generated';

interface TransferDraft {
  toBranch?: string;
  note: string;
  lines: StockQuantity[];
}

export interface TransferDraftState extends TransferDraft {
  destinations: BranchRead[];
  hasChanges: boolean;
  update: (fields: Partial<TransferDraft>) => void;
  findLine: (target: StockTarget) => StockQuantity | undefined;
  /** Sets the quantity of `target`, and moves its line to the top. */
  saveLine: (target: StockTarget, qty: string) => void;
  removeLine: (target: StockTarget) => void;
  clear: () => void;
}

/** The unsaved content of a new transfer or of the stored `transfer`. It survives a restart. */
export function useTransferDraft(fromBranch: string, transfer?: TransferRead): TransferDraftState {
  const entry = useSavedEntry<TransferDraft>(`transfer:${transfer?.id ?? fromBranch}`);
  const destinations = useMember().activeBranches.filter(({ id }) => id !== fromBranch);
  const { toBranch, note = '', lines = [] } = entry.value ?? transfer ?? {};
  const draft = {
    toBranch: destinations.length === 1 ? destinations[0]?.id : toBranch,
    note,
    lines,
  };

  const update = (fields: Partial<TransferDraft>): void => entry.save({ ...draft, ...fields });
  const listOtherLines = (target: StockTarget): StockQuantity[] =>
    lines.filter(line => getTargetId(line) !== getTargetId(target));

  return {
    ...draft,
    destinations,
    hasChanges: entry.value !== undefined,
    update,
    findLine: target => lines.find(line => getTargetId(line) === getTargetId(target)),
    saveLine: (target, qty) => {
      const line = { item: summarizeItem(target.item), roll: target.roll, qty };
      update({ lines: [line, ...listOtherLines(target)] });
    },
    removeLine: target => update({ lines: listOtherLines(target) }),
    clear: entry.clear,
  };
}
