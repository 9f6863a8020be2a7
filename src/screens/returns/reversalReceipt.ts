import { getItemName } from '../../domain/items';
import { buildReceipt, DIVIDER, type Receipt } from '../../domain/receipt';
import { listTaxTotals } from '../../domain/taxTotals';
import type { BranchRead, BusinessRead, ReversalRead } from '../../services/generated';
import { joinParts } from '../../utils/formatters';

export function buildReversalReceipt(
  reversal: ReversalRead,
  business: BusinessRead,
  getBranch: (branchId: string) => BranchRead,
): Receipt {
  const { kind, branchId, sellingBranchId, lines, customerName, customerBalance } = reversal;
  const { reason, createdByName, approvedByName } = reversal;
  return buildReceipt(business, getBranch(branchId), ({ t, format, buildAmountRow }) => [
    { kind: 'heading', text: t('returns.receipt') },
    {
      kind: 'text',
      text: joinParts(
        t(`returns.numbers.${kind}`, { number: reversal.number }),
        t(sellingBranchId === branchId ? 'returns.forSlip' : 'returns.forSlipOfBranch', {
          number: reversal.slipNumber,
          branch: getBranch(sellingBranchId).name,
        }),
      ),
    },
    { kind: 'text', text: format.formatFullDateTime(reversal.at) },
    customerName !== null && { kind: 'text', text: customerName },
    DIVIDER,
    ...lines.map(line =>
      buildAmountRow(getItemName(line), line.total, format.formatQty(line.qty, line.unit)),
    ),
    DIVIDER,
    {
      kind: 'row',
      label: t('returns.refunded'),
      value: format.formatMoney(reversal.total),
      isBold: true,
    },
    // A line's refund includes its tax, also where the sale added the tax on top.
    ...listTaxTotals(lines).map(({ name, percent, tax }) =>
      buildAmountRow(t('sales.includedTax', { name, percent: format.formatPercent(percent) }), tax),
    ),
    ...reversal.refunds.map(({ method, amount, cardRef }) =>
      buildAmountRow(t(`common.methods.${method}`), amount, cardRef ?? undefined),
    ),
    customerBalance !== null && buildAmountRow(t('sales.ledgerBalance'), customerBalance),
    DIVIDER,
    reason !== '' && { kind: 'text', text: reason },
    { kind: 'text', text: t('returns.refundedBy', { name: createdByName }) },
    approvedByName !== null && {
      kind: 'text',
      text: t('returns.approvedBy', { name: approvedByName }),
    },
  ]);
}
