/** The lines of a shift's or a day's cash statement, which the screens and the printouts share. */
import Big, { type BigSource } from 'big.js';
import type { TFunction } from 'i18next';

import type {
  CashMovementRead,
  CashTotals,
  NonCashTotal,
  ShiftRead,
} from '../../services/generated';
import { sumDecimals } from '../../utils/decimal';
import { type Formatters, joinParts } from '../../utils/formatters';

export interface StatementLine {
  label: string;
  amount: BigSource;
  isTotal?: boolean;
}

export type CashFigures = Pick<ShiftRead, 'cashTotals' | 'expectedCash' | 'countedCash'>;
export type CountOutcome = 'short' | 'over' | 'balanced';

const MAIN_TERMS: (keyof CashTotals)[] = ['openingFloat', 'sales'];
const TERMS_HIDDEN_AT_ZERO: (keyof CashTotals)[] = [
  'repayments',
  'paidIn',
  'refunds',
  'paidOut',
  'expenses',
  'supplierPayments',
  'bankDeposits',
];

export const OUTCOME_TONES = { short: 'danger', over: 'warning', balanced: 'success' } as const;

export function getCountOutcome(cashDifference: BigSource): CountOutcome {
  const difference = new Big(cashDifference);
  if (difference.eq(0)) return 'balanced';
  return difference.lt(0) ? 'short' : 'over';
}

export function listCashLines(figures: CashFigures, t: TFunction): StatementLine[] {
  const { cashTotals, expectedCash, countedCash } = figures;
  if (!cashTotals || !expectedCash) return [];
  const otherTerms = TERMS_HIDDEN_AT_ZERO.filter(term => !new Big(cashTotals[term]).eq(0));
  const lines: StatementLine[] = [...MAIN_TERMS, ...otherTerms].map(term => ({
    label: t(`shifts.cashLines.${term}`),
    amount: cashTotals[term],
  }));
  lines.push({ label: t('shifts.expected'), amount: expectedCash, isTotal: true });
  if (countedCash) lines.push({ label: t('shifts.counted'), amount: countedCash, isTotal: true });
  return lines;
}

export function listNonCashLines(totals: NonCashTotal[], t: TFunction): StatementLine[] {
  return totals.map(({ method, paymentCount: count, amount }) => ({
    label:
      method === 'ledger'
        ? joinParts(t('shifts.putOnLedger'), t('shifts.slipCount', { count }))
        : joinParts(t(`common.methods.${method}`), t('shifts.paymentCount', { count })),
    amount,
  }));
}

/** Sums the counted cash that `shifts` did not leave in the drawer. */
export function sumRemovedCash(shifts: ShiftRead[]): Big {
  return sumDecimals(
    shifts.map(shift => new Big(shift.countedCash ?? 0).minus(shift.retainedCash ?? 0)),
  );
}

export function describeApproval(closedShift: ShiftRead, t: TFunction): string {
  const { status, approvedByName } = closedShift;
  if (approvedByName) return t('shifts.approvedByName', { name: approvedByName });
  return t(status === 'closed' ? 'shifts.awaitingApproval' : 'shifts.noApprovalNeeded');
}

/** Today, 10:02 am to 9:14 pm */
export function describeTimeSpan(shift: ShiftRead, t: TFunction, format: Formatters): string {
  const { openedAt, closedAt } = shift;
  const start = format.formatDateTime(openedAt);
  if (!closedAt) return start;
  const isSameDay = format.getBusinessDate(closedAt) === shift.businessDate;
  const end = isSameDay ? format.formatTime(closedAt) : format.formatDateTime(closedAt);
  return t('shifts.timeSpan', { start, end });
}

/** Returns the label of a corrected, reversed or late movement, and null for any other. */
export function describeMovementState(movement: CashMovementRead, t: TFunction): string | null {
  if (movement.correction) return t('corrections.corrected');
  if (movement.isReversed) return t('shifts.reversed');
  return movement.isAfterClose ? t('shifts.correctedAfterClose') : null;
}
