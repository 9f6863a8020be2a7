import Big from 'big.js';

import type { SlipLineRead, SlipRead, SlipUpdate } from '../services/generated';
import type { LineDiscount, SlipDiscount } from './pricing';

export interface DraftLine extends LineDiscount {
  id: string;
  variantId: string;
  rollId: string | null;
  /** Kept on the line, since a roll leaves the phone's catalogue when it is used up. */
  rollNo: string | null;
  qty: string;
}

export interface SlipCustomer {
  id: string;
  name: string;
}

export interface SlipDraft {
  id: string;
  branchId: string;
  /** Set once the server has stored the slip; the draft then edits that pending slip. */
  number: number | null;
  /** The stored slip's revision that this draft replaces. */
  revision?: number;
  customer: SlipCustomer | null;
  lines: DraftLine[];
  slipDiscount: SlipDiscount;
  /** The cash refund of the return that this slip is an exchange for. */
  exchangeCredit: string | null;
}

export function createDraft(id: string, branchId: string): SlipDraft {
  return {
    id,
    branchId,
    number: null,
    customer: null,
    lines: [],
    slipDiscount: {},
    exchangeCredit: null,
  };
}

/** An exchange is never empty: it records the refund that the customer has yet to spend. */
export function isDraftEmpty({ lines, exchangeCredit }: SlipDraft): boolean {
  return lines.length === 0 && exchangeCredit === null;
}

export function getSlipCustomer({ customerId, customerName }: SlipRead): SlipCustomer | null {
  return customerId && customerName ? { id: customerId, name: customerName } : null;
}

export function convertSlipToDraft(slip: SlipRead): SlipDraft {
  const { discount, discountPercent, targetTotal } = slip;
  return {
    ...createDraft(slip.id, slip.branchId),
    number: slip.number,
    revision: slip.revision,
    customer: getSlipCustomer(slip),
    lines: slip.lines.map(convertToDraftLine),
    slipDiscount: { discount, discountPercent, targetTotal },
  };
}

function convertToDraftLine(line: SlipLineRead): DraftLine {
  const { id, variantId, rollId, rollNo, qty, discountPercent } = line;
  const ownDiscount = new Big(line.discount).minus(line.allocatedDiscount);
  const discount = discountPercent || ownDiscount.eq(0) ? null : ownDiscount.toFixed();
  return { id, variantId, rollId, rollNo, qty, discount, discountPercent };
}

export function buildSlipContent(draft: SlipDraft): SlipUpdate {
  return {
    expectedRevision: draft.revision,
    branchId: draft.branchId,
    customerId: draft.customer?.id,
    lines: draft.lines.map(({ id, variantId, rollId, qty, discount, discountPercent }) => ({
      id,
      variantId,
      rollId,
      qty,
      discount,
      discountPercent,
    })),
    ...draft.slipDiscount,
  };
}

/** Replaces the line that has the id of `line`, or appends `line`. */
export function upsertLine(lines: DraftLine[], line: DraftLine): DraftLine[] {
  return lines.some(({ id }) => id === line.id)
    ? lines.map(existing => (existing.id === line.id ? line : existing))
    : [...lines, line];
}
