/** The words for entries and balances, which screens, receipts and statements share. */
import Big, { type BigSource } from 'big.js';
import type { TFunction } from 'i18next';

import type { BadgeProps } from '../../components/Badge';
import type { LedgerEntryDetailRead, LedgerRowRead } from '../../services/generated';

type LedgerEntry = LedgerEntryDetailRead | LedgerRowRead;

export function getEntryTitle(entry: LedgerEntry, t: TFunction): string {
  const { type, method, slipNumber, receiptNumber } = entry;
  if (method) return t(`customers.entries.${method}`);
  if (slipNumber) {
    return t(`customers.entries.${type === 'charge' ? 'charge' : 'refund'}`, {
      number: slipNumber,
    });
  }
  if (receiptNumber) return t('customers.entries.repaymentReversal', { number: receiptNumber });
  return t(type === 'charge' ? 'customers.openingBalance' : 'customers.entries.openingReversal');
}

/** Returns "Corrected" or "Replacement", or null for an entry that is neither. */
export function getCorrectionLabel(entry: LedgerEntry, t: TFunction): string | null {
  if (entry.correction) return t('corrections.corrected');
  return entry.originalId && entry.type !== 'reversal' ? t('corrections.replacement') : null;
}

/** Formats a negative `balance` as an advance. */
export function formatBalance(
  balance: BigSource,
  t: TFunction,
  formatAmount: (amount: Big) => string,
): string {
  const value = new Big(balance);
  const amount = formatAmount(value.abs());
  return value.lt(0) ? t('customers.amountInAdvance', { amount }) : amount;
}

/** Returns false if nothing is overdue. */
export function buildOverdueBadge(
  overdueAmount: BigSource,
  t: TFunction,
  formatAmount: (amount: Big) => string,
): BadgeProps | false {
  const value = new Big(overdueAmount);
  const label = t('customers.amountOverdue', { amount: formatAmount(value) });
  return value.gt(0) && { tone: 'danger', label };
}
