import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SlipDraft } from '../domain/slipDraft';
import type { ErrorResponse } from '../services/generated';

type OutboxResult =
  | { status: 'queued' }
  | { status: 'rejected'; error: ErrorResponse }
  /** Stored by the server at another total than the customer was told. */
  | { status: 'repriced'; number: number; total: string };

export interface OutboxEntry {
  idempotencyKey: string;
  memberId: string;
  draft: SlipDraft;
  quotedTotal: string;
  result: OutboxResult;
}

const initialState: { entries: OutboxEntry[] } = { entries: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    enqueueSlip(state, { payload }: PayloadAction<Omit<OutboxEntry, 'result'>>) {
      state.entries.push({ ...payload, result: { status: 'queued' } });
    },
    setOutboxResult(
      state,
      { payload }: PayloadAction<Pick<OutboxEntry, 'idempotencyKey' | 'result'>>,
    ) {
      const entry = state.entries.find(other => other.idempotencyKey === payload.idempotencyKey);
      if (entry) entry.result = payload.result;
    },
    removeOutboxEntry(state, { payload: idempotencyKey }: PayloadAction<string>) {
      state.entries = state.entries.filter(entry => entry.idempotencyKey !== idempotencyKey);
    },
  },
});

export const { enqueueSlip, setOutboxResult, removeOutboxEntry } = outboxSlice.actions;
