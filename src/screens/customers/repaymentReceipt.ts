import Big from 'big.js';

import { buildReceipt, DIVIDER, type Receipt } from '../../domain/receipt';
import type { BranchRead, BusinessRead, LedgerEntryDetailRead } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { formatBalance, getEntryTitle } from './ledgerText';

export function buildRepaymentReceipt(
  entry: LedgerEntryDetailRead,
  business: BusinessRead,
  branch: BranchRead,
): Receipt {
  const previousBalance = new Big(entry.balanceAfter).plus(entry.amount);
  return buildReceipt(business, branch, ({ t, format, buildAmountRow }) => [
    entry.correction !== null && { kind: 'stamp', text: t('corrections.corrected') },
    { kind: 'heading', text: t('customers.receiptTitle') },
    {
      kind: 'text',
      text: joinParts(
        t('customers.receiptNumber', { number: entry.receiptNumber }),
        format.formatFullDateTime(entry.at),
      ),
    },
    { kind: 'text', text: entry.customerName },
    DIVIDER,
    {
      kind: 'row',
      label: t('customers.previousBalance'),
      value: formatBalance(previousBalance, t, format.formatAmount),
    },
    buildAmountRow(getEntryTitle(entry, t), entry.amount, entry.cardRef ?? undefined),
    {
      kind: 'row',
      label: t('customers.newBalance'),
      value: formatBalance(entry.balanceAfter, t, format.formatMoney),
      isBold: true,
    },
    DIVIDER,
    { kind: 'text', text: t('customers.receivedBy', { name: entry.createdByName }) },
  ]);
}
