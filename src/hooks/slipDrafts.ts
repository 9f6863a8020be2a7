import { useDispatch, useStore } from 'react-redux';
import { v4 as generateUuid } from 'uuid';

import { useMember } from '../context/MemberContext';
import { createDraft, type SlipDraft } from '../domain/slipDraft';
import { type DraftEntry, holdDraft, openDraft, removeDraft } from '../features/slipDraftSlice';
import { type RootState, useAppSelector } from '../features/store';

export interface SlipDrafts {
  /** Null until something is put on a new slip. */
  draft: SlipDraft | null;
  heldDrafts: SlipDraft[];
  /** Changes the open draft, starting one if there is none. */
  update: (getChanges: (draft: SlipDraft) => Partial<SlipDraft>) => void;
  /** Starts a new draft with `fields`. The one that was open is held. */
  start: (fields: Partial<SlipDraft>) => void;
  /** Opens `draft`. The one that was open is held. */
  open: (draft: SlipDraft) => void;
  hold: (draftId: string) => void;
  remove: (draftId: string) => void;
}

/** The member's drafts in the current branch. */
export function useSlipDrafts(): SlipDrafts {
  const store = useStore<RootState>();
  const dispatch = useDispatch();
  const { member, branch } = useMember();
  const entries = useAppSelector(state => state.slipDraft.entries);

  const listDrafts = (candidates: DraftEntry[], isHeld: boolean): SlipDraft[] =>
    candidates
      .filter(entry => entry.memberId === member.id && entry.isHeld === isHeld)
      .map(entry => entry.draft)
      .filter(draft => draft.branchId === branch.id);
  const open = (draft: SlipDraft): void => void dispatch(openDraft({ memberId: member.id, draft }));

  return {
    draft: listDrafts(entries, false)[0] ?? null,
    heldDrafts: listDrafts(entries, true),
    open,
    start: fields => open({ ...createDraft(generateUuid(), branch.id), ...fields }),
    update: getChanges => {
      const [current] = listDrafts(store.getState().slipDraft.entries, false);
      const draft = current ?? createDraft(generateUuid(), branch.id);
      open({ ...draft, ...getChanges(draft) });
    },
    hold: draftId => dispatch(holdDraft(draftId)),
    remove: draftId => dispatch(removeDraft(draftId)),
  };
}
