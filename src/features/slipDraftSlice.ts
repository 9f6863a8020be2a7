import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isDraftEmpty, type SlipDraft } from '../domain/slipDraft';

export interface DraftEntry {
  memberId: string;
  draft: SlipDraft;
  /** A member has at most one draft in a branch that is not held. */
  isHeld: boolean;
}

const initialState: { entries: DraftEntry[] } = { entries: [] };

export const slipDraftSlice = createSlice({
  name: 'slipDraft',
  initialState,
  reducers: {
    /** Stores `draft` as the open one. Another open draft is held, or dropped if it is empty. */
    openDraft(state, { payload }: PayloadAction<Omit<DraftEntry, 'isHeld'>>) {
      const { memberId, draft } = payload;
      for (const entry of state.entries) {
        entry.isHeld ||= entry.memberId === memberId && entry.draft.branchId === draft.branchId;
      }
      state.entries = state.entries.filter(
        entry => entry.draft.id !== draft.id && !(entry.isHeld && isDraftEmpty(entry.draft)),
      );
      state.entries.push({ memberId, draft, isHeld: false });
    },
    markDraftStored(
      state,
      { payload }: PayloadAction<Pick<SlipDraft, 'id' | 'number' | 'revision'>>,
    ) {
      const entry = state.entries.find(({ draft }) => draft.id === payload.id);
      if (entry) Object.assign(entry.draft, payload);
    },
    holdDraft(state, { payload: draftId }: PayloadAction<string>) {
      const entry = state.entries.find(({ draft }) => draft.id === draftId);
      if (entry) entry.isHeld = true;
    },
    removeDraft(state, { payload: draftId }: PayloadAction<string>) {
      state.entries = state.entries.filter(({ draft }) => draft.id !== draftId);
    },
  },
});

export const { openDraft, markDraftStored, holdDraft, removeDraft } = slipDraftSlice.actions;
