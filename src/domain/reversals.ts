import Big from 'big.js';

import type { RefundRead, ReversalRead, SlipLineRead, SlipRead } from '../services/generated';

export function computeReturnableQty(line: SlipLineRead): Big {
  return new Big(line.qty).minus(line.returnedQty);
}

/** Whether `slip` has anything left to return or void. */
export function isReversible(slip: SlipRead): boolean {
  return slip.status === 'settled' && slip.lines.some(line => computeReturnableQty(line).gt(0));
}

/** Returns the method of the largest payment. Debt is reduced first anyway, so never the ledger. */
export function chooseRefundMethod(payments: RefundRead[]): RefundRead['method'] {
  const [largest] = payments
    .filter(({ method }) => method !== 'ledger')
    .sort((first, second) => new Big(second.amount).cmp(first.amount));
  return largest?.method ?? 'cash';
}

export function findCashRefund({ refunds }: ReversalRead): string | null {
  return refunds.find(({ method }) => method === 'cash')?.amount ?? null;
}

export function listRemnantIds({ lines }: ReversalRead): string[] {
  return lines.flatMap(line => line.remnantRollId ?? []);
}
