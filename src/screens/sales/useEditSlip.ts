import { useDispatch } from 'react-redux';

import type { SlipDraft } from '../../domain/slipDraft';
import { selectBranch } from '../../features/sessionSlice';
import { useSlipDrafts } from '../../hooks/slipDrafts';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns the function that opens `draft` in the Slip builder, in the draft's branch. */
export function useEditSlip(): (draft: SlipDraft) => void {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const drafts = useSlipDrafts();
  return draft => {
    dispatch(selectBranch(draft.branchId));
    drafts.open(draft);
    navigation.navigate('SlipBuilder', undefined, { pop: true });
  };
}
