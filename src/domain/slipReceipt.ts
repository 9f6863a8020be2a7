import { i18n } from '../locales/i18n';
import type { BranchRead, BusinessRead, SlipRead } from '../services/generated';
import { isPositive } from '../utils/decimal';
import { createFormatters, joinParts } from '../utils/formatters';
import { getItemName } from './items';
import type { Receipt, ReceiptBlock } from './receipt';
import { listTaxTotals } from './taxTotals';

export function buildSlipReceipt(
  slip: SlipRead,
  business: BusinessRead,
  branch: BranchRead,
): Receipt {
  const language = branch.receiptLanguage;
  const t = i18n.getFixedT(language);
  const format = createFormatters(business, language);
  const buildRow = (label: string, amount: string, detail?: string): ReceiptBlock => ({
    kind: 'row',
    label,
    value: format.formatAmount(amount),
    detail,
  });

  const blocks: (ReceiptBlock | false)[] = [
    { kind: 'title', text: business.name },
    { kind: 'text', text: joinParts(branch.name, t('sales.slipNumber', { number: slip.number })) },
    { kind: 'text', text: format.formatFullDateTime(slip.settledAt ?? slip.createdAt) },
    { kind: 'divider' },
    ...slip.lines.map(line =>
      buildRow(
        getItemName(line),
        line.lineTotal,
        joinParts(
          `${format.formatQty(line.qty, line.unit)} × ${format.formatShortAmount(line.unitPrice)}`,
          isPositive(line.discount) &&
            t('sales.amountOff', { amount: format.formatShortAmount(line.discount) }),
        ),
      ),
    ),
    { kind: 'divider' },
    ...listTaxTotals(slip.lines).map(({ name, percent, inclusive, tax }) =>
      buildRow(
        t(inclusive ? 'sales.includedTax' : 'sales.addedTax', {
          name,
          percent: format.formatPercent(percent),
        }),
        tax,
      ),
    ),
    { kind: 'row', label: t('common.total'), value: format.formatMoney(slip.total), isBold: true },
    ...slip.payments.map(payment =>
      buildRow(
        t(`common.methods.${payment.method}`),
        payment.tendered,
        payment.cardRef ?? undefined,
      ),
    ),
    isPositive(slip.changeDue) && buildRow(t('sales.change'), slip.changeDue),
    slip.customerBalance !== null && buildRow(t('sales.ledgerBalance'), slip.customerBalance),
  ];
  return { language, blocks: blocks.filter(block => block !== false) };
}
