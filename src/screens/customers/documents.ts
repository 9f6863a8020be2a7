/** What goes out through the share sheet. A customer gets the branch's receipt language. */
import Big from 'big.js';

import type { TableDocument } from '../../domain/html';
import { createReceiptLocale, type ReceiptLocale } from '../../domain/receipt';
import { isolateDigitGroups } from '../../locales/bidi';
import type {
  AgingBasis,
  AgingRowRead,
  BranchRead,
  BusinessRead,
  CustomerAccountRead,
  CustomerStatementRead,
  Language,
  LedgerRowRead,
} from '../../services/generated';
import { isPositive, sumDecimals } from '../../utils/decimal';
import { joinParts } from '../../utils/formatters';
import { AGING_BUCKETS, type AgingBucket } from './agingBuckets';
import { formatBalance, getCorrectionLabel, getEntryTitle } from './ledgerText';

export function buildReminder(
  customer: CustomerAccountRead,
  business: BusinessRead,
  branch: BranchRead,
): string {
  const { t, format } = createReceiptLocale(business, branch.receiptLanguage);
  return t(
    isPositive(customer.overdueAmount) ? 'customers.overdueReminder' : 'customers.reminder',
    {
      name: customer.name,
      business: business.name,
      balance: format.formatShortMoney(customer.balance),
      overdue: format.formatShortMoney(customer.overdueAmount),
      date: format.formatFullDate(format.getToday()),
    },
  );
}

export function buildStatementDocument(
  statement: CustomerStatementRead,
  business: BusinessRead,
  branch: BranchRead,
): TableDocument {
  const { customer } = statement;
  const locale = createReceiptLocale(business, branch.receiptLanguage);
  const { t, format } = locale;
  const startDate = format.formatFullDate(statement.startDate);
  const startBalance = formatBalance(statement.startBalance, t, format.formatAmount);
  return {
    language: branch.receiptLanguage,
    title: t('customers.statement.title'),
    subtitle: `${startDate} – ${format.formatFullDate(statement.endDate)}`,
    issuer: { name: business.name, lines: [branch.name, branch.receiptHeader] },
    party: { label: t('customers.customer'), name: customer.name, lines: [customer.phone] },
    columns: [
      { label: t('common.date') },
      { label: t('common.details') },
      { label: t('customers.statement.charged'), isNumeric: true },
      { label: t('customers.statement.credited'), isNumeric: true },
      { label: t('customers.statement.balance'), isNumeric: true },
    ],
    rows: [
      [startDate, t('customers.statement.startBalance'), '', '', startBalance],
      ...statement.entries.map(entry => buildStatementRow(entry, locale)),
    ],
    totals: [
      {
        label: t('customers.statement.endBalance'),
        value: formatBalance(statement.endBalance, t, format.formatMoney),
        isBold: true,
      },
      {
        label: t('customers.statement.overdueToday', {
          date: format.formatFullDate(format.getToday()),
        }),
        value: format.formatMoney(customer.overdueAmount),
      },
    ],
  };
}

function buildStatementRow(entry: LedgerRowRead, { t, format }: ReceiptLocale): string[] {
  const change = new Big(entry.balanceChange);
  const amount = format.formatAmount(change.abs());
  return [
    format.formatFullDate(entry.businessDate),
    joinParts(
      getEntryTitle(entry, t),
      entry.method && t('customers.receiptNumber', { number: entry.receiptNumber }),
      entry.cardRef,
      getCorrectionLabel(entry, t),
    ),
    change.gt(0) ? amount : '',
    change.lt(0) ? amount : '',
    formatBalance(entry.runningBalance, t, format.formatAmount),
  ];
}

export function buildAgingDocument(
  { basis, rows }: { basis: AgingBasis; rows: AgingRowRead[] },
  business: BusinessRead,
  language: Language,
): TableDocument {
  const { t, format } = createReceiptLocale(business, language);
  const fields = [...AGING_BUCKETS[basis], 'total' as const];
  const sumField = (field: AgingBucket | 'total' | 'overdueAmount'): Big =>
    sumDecimals(rows.map(row => row[field]));
  return {
    language,
    title: t('customers.aging.report'),
    subtitle: joinParts(
      format.formatFullDate(format.getToday()),
      t(`customers.aging.basisHints.${basis}`),
    ),
    issuer: { name: business.name },
    columns: [
      { label: t('customers.customer') },
      ...fields.map(field => ({
        label: field === 'total' ? t('common.total') : t(`customers.aging.buckets.${field}`),
        isNumeric: true,
      })),
    ],
    rows: [
      ...rows.map(row => [
        `${row.name}\n${isolateDigitGroups(row.phone)}`,
        ...fields.map(field => format.formatShortAmount(row[field])),
      ]),
      [t('common.total'), ...fields.map(field => format.formatShortAmount(sumField(field)))],
    ],
    totals: [
      {
        label: t('customers.totalOwed'),
        value: format.formatMoney(sumField('total')),
        isBold: true,
      },
      { label: t('customers.overdue'), value: format.formatMoney(sumField('overdueAmount')) },
    ],
  };
}
