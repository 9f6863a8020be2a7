import Big from 'big.js';

import { buildSlipContent } from '../domain/slipDraft';
import { type OutboxEntry, removeOutboxEntry, setOutboxResult } from '../features/outboxSlice';
import { type AppStore, selectUnsentSlips } from '../features/store';
import { getApiError, isRefusal } from '../services/apiErrors';
import { saveSlip, type SlipRead } from '../services/generated';

export function sendSlip({
  draft,
  idempotencyKey,
}: Pick<OutboxEntry, 'draft' | 'idempotencyKey'>): Promise<{ data: SlipRead }> {
  return saveSlip({
    path: { id: draft.id },
    body: buildSlipContent(draft),
    headers: { 'Idempotency-Key': idempotencyKey },
  });
}

/** Takes `entry` out of the outbox, or keeps it as a notice if `slip` has another total. */
function recordDelivery(store: AppStore, entry: OutboxEntry, slip: SlipRead): void {
  const { idempotencyKey } = entry;
  if (new Big(slip.total).eq(entry.quotedTotal)) {
    store.dispatch(removeOutboxEntry(idempotencyKey));
  } else {
    const result = { status: 'repriced', number: slip.number, total: slip.total } as const;
    store.dispatch(setOutboxResult({ idempotencyKey, result }));
  }
}

/** Sends the member's queued slips in order, and stops at the first that gets no answer. */
export async function flushOutbox(store: AppStore): Promise<void> {
  const getNextEntry = (): OutboxEntry | undefined => selectUnsentSlips(store.getState())[0];
  for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
    try {
      recordDelivery(store, entry, (await sendSlip(entry)).data);
    } catch (cause) {
      const error = getApiError(cause);
      if (!error || !isRefusal(cause) || error.code === 'not_authenticated') return;
      const { idempotencyKey } = entry;
      store.dispatch(setOutboxResult({ idempotencyKey, result: { status: 'rejected', error } }));
    }
  }
}
