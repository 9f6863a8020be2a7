/** What the cashier has entered on the payment screen. */
import Big from 'big.js';

import type { PaymentMethod, Tender } from '../services/generated';
import { clampToZero, sumDecimals } from '../utils/decimal';

/** The methods by which money changes hands. */
export const DIRECT_METHODS = ['cash', 'card', 'bank_transfer'] as const;
export const PAYMENT_METHODS: PaymentMethod[] = [...DIRECT_METHODS, 'ledger'];

const NOTE_VALUES = [100, 500, 1000, 5000];
const MAX_SUGGESTION_COUNT = 3;

export interface PaymentEntry {
  /** A refund that the customer spends on this slip. It counts as cash already tendered. */
  exchangeCredit: string;
  activeMethod: PaymentMethod;
  /** What was typed or chosen for each method. */
  typedAmounts: Partial<Record<PaymentMethod, string>>;
  references: Partial<Record<PaymentMethod, string>>;
}

export type PaymentBalance =
  | { status: 'covered'; change: Big }
  | { status: 'short'; missing: Big }
  | { status: 'overpaid'; excess: Big };

export function createPaymentEntry(exchangeCredit?: string | null): PaymentEntry {
  return {
    exchangeCredit: exchangeCredit ?? '0',
    activeMethod: 'cash',
    typedAmounts: {},
    references: {},
  };
}

/** Returns what is left of `total` after the exchange credit. */
export function computeAmountDue(entry: PaymentEntry, total: string): Big {
  return clampToZero(new Big(total).minus(entry.exchangeCredit));
}

/** Returns what is left of `total` for the active method after the other methods. */
export function computeRemainder(entry: PaymentEntry, total: string): Big {
  const others = PAYMENT_METHODS.filter(method => method !== entry.activeMethod);
  const paid = sumDecimals(others.map(method => entry.typedAmounts[method] || 0));
  return clampToZero(computeAmountDue(entry, total).minus(paid));
}

/** Until an amount is typed for it, the active method pays the remainder. */
export function getMethodAmount(entry: PaymentEntry, total: string, method: PaymentMethod): Big {
  const typedAmount = entry.typedAmounts[method];
  const paysRemainder = typedAmount === undefined && method === entry.activeMethod;
  return paysRemainder ? computeRemainder(entry, total) : new Big(typedAmount || 0);
}

export function listTenders(entry: PaymentEntry, total: string): Tender[] {
  return PAYMENT_METHODS.map(method => ({
    method,
    amount: getMethodAmount(entry, total, method)
      .plus(method === 'cash' ? entry.exchangeCredit : 0)
      .toFixed(2),
    cardRef: entry.references[method]?.trim() || null,
  })).filter(tender => tender.amount !== '0.00');
}

export function computePaymentBalance(tenders: Tender[], total: string): PaymentBalance {
  const nonCash = tenders.filter(tender => tender.method !== 'cash');
  const excess = sumDecimals(nonCash.map(tender => tender.amount)).minus(total);
  if (excess.gt(0)) return { status: 'overpaid', excess };
  const change = sumDecimals(tenders.map(tender => tender.amount)).minus(total);
  return change.lt(0) ? { status: 'short', missing: change.abs() } : { status: 'covered', change };
}

/** Returns the round sums above `due` that a customer is likely to hand over. */
export function suggestCashAmounts(due: Big): string[] {
  const amounts = NOTE_VALUES.map(note => due.div(note).round(0, Big.roundUp).times(note));
  const texts = amounts.filter(amount => amount.gt(due)).map(amount => amount.toFixed());
  return [...new Set(texts)].slice(0, MAX_SUGGESTION_COUNT);
}
