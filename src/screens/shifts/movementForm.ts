/** The fields of a cash movement that staff enter by hand. */
import Big from 'big.js';
import { mixed, object } from 'yup';

import type { CashMovementContent, CashMovementKind } from '../../services/generated';
import { makeRequired, noteSchema, positiveAmountSchema } from '../../utils/validation';

export type ManualKind = CashMovementContent['kind'];

export const PAYOUT_KINDS: ManualKind[] = ['paid_out', 'bank_deposit'];
export const MANUAL_KINDS: ManualKind[] = ['paid_in', ...PAYOUT_KINDS];

export const movementSchema = object({
  kind: mixed<ManualKind>().defined(),
  amount: positiveAmountSchema,
  reason: makeRequired(noteSchema),
});

export function isManualKind(kind: CashMovementKind): kind is ManualKind {
  return MANUAL_KINDS.some(manualKind => manualKind === kind);
}

/** Returns the change to the drawer, or null while `amountText` is not a valid amount. */
export function parseSignedAmount(kind: ManualKind, amountText: string): Big | null {
  if (!positiveAmountSchema.isValidSync(amountText)) return null;
  const amount = new Big(positiveAmountSchema.cast(amountText));
  return kind === 'paid_in' ? amount : amount.neg();
}
