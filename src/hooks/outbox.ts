import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { v4 as generateUuid } from 'uuid';

import { useMember } from '../context/MemberContext';
import type { SlipDraft } from '../domain/slipDraft';
import { enqueueSlip } from '../features/outboxSlice';
import { type RootState, selectUnsentSlips, useAppSelector } from '../features/store';
import { isRefusal } from '../services/apiErrors';
import type { SlipRead } from '../services/generated';
import { invalidateTopic } from '../services/queries';
import { flushOutbox, sendSlip } from '../sync/outbox';
import { useApiMutation } from './useApiMutation';
import { useIsOnline } from './useIsOnline';

const RETRY_INTERVAL_MS = 10_000;

/** Sends the member's queued slips whenever the server can be reached. */
export function useOutboxReplay(): void {
  const store = useStore<RootState>();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasUnsentSlips = useAppSelector(selectUnsentSlips).length > 0;
  const isFlushing = useRef(false);

  useEffect(() => {
    if (!isOnline || !hasUnsentSlips) return undefined;

    async function replayOutbox(): Promise<void> {
      if (isFlushing.current) return;
      isFlushing.current = true;
      await flushOutbox(store);
      isFlushing.current = false;
      await invalidateTopic(queryClient, 'slips');
    }

    void replayOutbox();
    const timer = setInterval(() => void replayOutbox(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, queryClient, isOnline, hasUnsentSlips]);
}

/** Returns a function that sends a draft or, if no answer comes, queues it and yields null. */
export function useSendDraft(): (
  draft: SlipDraft,
  quotedTotal: string,
) => Promise<SlipRead | null> {
  const store = useStore<RootState>();
  const memberId = useMember().member.id;
  const isOnline = useIsOnline();
  const sending = useApiMutation(sendSlip);
  return async (draft, quotedTotal) => {
    const entry = { idempotencyKey: generateUuid(), memberId, draft, quotedTotal };
    try {
      if (isOnline) return await sending.mutateAsync(entry);
    } catch (error) {
      if (isRefusal(error)) throw error;
    }
    store.dispatch(enqueueSlip(entry));
    return null;
  };
}
