import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  memberId: string | null;
  /** Whether the server ended the last sign-in, which the sign-in screen then explains. */
  hasExpired: boolean;
  branchIdByMember: Record<string, string | undefined>;
}

const initialState: SessionState = { memberId: null, hasExpired: false, branchIdByMember: {} };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession(state, { payload }: PayloadAction<{ memberId: string; branchId?: string }>) {
      state.memberId = payload.memberId;
      state.hasExpired = false;
      state.branchIdByMember[payload.memberId] ??= payload.branchId;
    },
    endSession(state) {
      state.memberId = null;
      state.hasExpired = false;
    },
    expireSession(state) {
      state.hasExpired ||= state.memberId !== null;
      state.memberId = null;
    },
    selectBranch(state, { payload: branchId }: PayloadAction<string>) {
      if (state.memberId) state.branchIdByMember[state.memberId] = branchId;
    },
  },
});

export const { startSession, endSession, expireSession, selectBranch } = sessionSlice.actions;
