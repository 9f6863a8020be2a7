import { useDispatch, useStore } from 'react-redux';
import { v4 as generateUuid } from 'uuid';

import { useMember } from '../context/MemberContext';
import { createDraft, type SlipDraft } from '../domain/slipDraft';
import {
  type DraftEntry,
  holdDraft,
  markDraftStored,
  openDraft,
  removeDraft,
} from '../features/slipDraftSlice';
import { type RootState, useAppSelector } from '../features/store';
import type { SlipRead } from '../services/generated';

export interface SlipDrafts {
  /** Null until something is put on a new slip. */
  draft: SlipDraft | null;
  heldDrafts: SlipDraft[];
  /** Returns the draft that is open now, which after an `await` can differ from `draft`. */
  getOpenDraft: () => SlipDraft | undefined;
  /** Changes the open draft, starting one if there is none. */
  update: (getChanges: (draft: SlipDraft) => Partial<SlipDraft>) => void;
  /** Starts a new draft with `fields`. The one that was open is held. */
  start: (fields: Partial<SlipDraft>) => void;
  /** Opens `draft`. The one that was open is held. */
  open: (draft: SlipDraft) => void;
  hold: (draftId: string) => void;
  remove: (draftId: string) => void;
  /** Turns the draft that `slip` was stored from into an edit of `slip`. */
  markStored: (slip: SlipRead) => void;
  /**
   * Removes the draft of `slip`. If it is open, its lines that `slip` lacks start a new draft.
   * Returns whether there were any.
   */
  finish: (slip: SlipDraft | SlipRead) => boolean;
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
  const start = (fields: Partial<SlipDraft>): void =>
    open({ ...createDraft(generateUuid(), branch.id), ...fields });
  const getOpenDraft = (): SlipDraft | undefined =>
    listDrafts(store.getState().slipDraft.entries, false)[0];

  function finishDraft(slip: SlipDraft | SlipRead): boolean {
    const draft = getOpenDraft();
    dispatch(removeDraft(slip.id));
    if (draft?.id !== slip.id) return false;
    const lines = draft.lines.filter(line => !slip.lines.some(({ id }) => id === line.id));
    if (lines.length > 0) start({ lines, customer: draft.customer });
    return lines.length > 0;
  }

  return {
    draft: listDrafts(entries, false)[0] ?? null,
    heldDrafts: listDrafts(entries, true),
    getOpenDraft,
    open,
    start,
    update: getChanges => {
      const draft = getOpenDraft() ?? createDraft(generateUuid(), branch.id);
      open({ ...draft, ...getChanges(draft) });
    },
    hold: draftId => dispatch(holdDraft(draftId)),
    remove: draftId => dispatch(removeDraft(draftId)),
    markStored: ({ id, number, revision }) => dispatch(markDraftStored({ id, number, revision })),
    finish: finishDraft,
  };
}
