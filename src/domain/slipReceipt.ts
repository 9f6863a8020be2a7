import type { BranchRead, BusinessRead, SlipLineRead, SlipRead } from '../services/generated';
import { isPositive, sumDecimals } from '../utils/decimal';
import { joinParts } from '../utils/formatters';
import { getItemName } from './items';
import {
  buildReceipt,
  DIVIDER,
  type OptionalBlocks,
  type Receipt,
  type ReceiptBlock,
  type ReceiptLocale,
} from './receipt';
import { buildSlipCode } from './slipCodes';
import { listTaxTotals } from './taxTotals';

export function buildSlipReceipt(
  slip: SlipRead,
  business: BusinessRead,
  branch: BranchRead,
): Receipt {
  return buildReceipt(business, branch, locale => [
    ...buildHeading(slip, locale),
    DIVIDER,
    ...slip.lines.map(line => buildLineRow(line, locale)),
    DIVIDER,
    ...buildTotals(slip, locale),
    ...buildPayments(slip, locale),
    { kind: 'qr', text: buildSlipCode(slip.id) },
  ]);
}

function buildHeading(slip: SlipRead, { t, format }: ReceiptLocale): OptionalBlocks {
  const { status, customerName, createdByName, settledByName } = slip;
  const hasOtherCashier = settledByName !== null && slip.settledBy !== slip.createdBy;
  return [
    status !== 'settled' && { kind: 'stamp', text: t(`printing.${status}Stamp`) },
    { kind: 'heading', text: t('sales.slipNumber', { number: slip.number }) },
    { kind: 'text', text: format.formatFullDateTime(slip.settledAt ?? slip.createdAt) },
    customerName !== null && { kind: 'row', label: t('printing.customer'), value: customerName },
    { kind: 'row', label: t('printing.servedBy'), value: createdByName },
    hasOtherCashier && { kind: 'row', label: t('common.roles.cashier'), value: settledByName },
  ];
}

function buildLineRow(line: SlipLineRead, locale: ReceiptLocale): ReceiptBlock {
  const { t, format, buildAmountRow } = locale;
  const detail = joinParts(
    `${format.formatQty(line.qty, line.unit)} × ${format.formatShortAmount(line.unitPrice)}`,
    isPositive(line.discount) &&
      t('sales.amountOff', { amount: format.formatShortAmount(line.discount) }),
  );
  return buildAmountRow(getItemName(line), line.lineTotal, detail);
}

/** Added taxes stand above the total and included ones below it, so that the column adds up. */
function buildTotals(slip: SlipRead, { t, format, buildAmountRow }: ReceiptLocale): OptionalBlocks {
  const buildTaxRows = (isInclusive: boolean): ReceiptBlock[] =>
    listTaxTotals(slip.lines)
      .filter(({ inclusive }) => inclusive === isInclusive)
      .map(({ name, percent, tax }) => {
        const key = isInclusive ? 'sales.includedTax' : 'sales.addedTax';
        return buildAmountRow(t(key, { name, percent: format.formatPercent(percent) }), tax);
      });
  const addedTaxRows = buildTaxRows(false);
  const subtotal = sumDecimals(slip.lines.map(line => line.lineTotal));
  return [
    addedTaxRows.length > 0 && buildAmountRow(t('printing.subtotal'), subtotal),
    ...addedTaxRows,
    { kind: 'row', label: t('common.total'), value: format.formatMoney(slip.total), isBold: true },
    ...buildTaxRows(true),
  ];
}

function buildPayments(slip: SlipRead, { t, buildAmountRow }: ReceiptLocale): OptionalBlocks {
  const { payments, changeDue, discountTotal, customerBalance } = slip;
  return [
    ...payments.map(({ method, tendered, cardRef }) =>
      buildAmountRow(t(`common.methods.${method}`), tendered, cardRef ?? undefined),
    ),
    isPositive(changeDue) && buildAmountRow(t('sales.change'), changeDue),
    (isPositive(discountTotal) || customerBalance !== null) && DIVIDER,
    isPositive(discountTotal) && buildAmountRow(t('printing.saved'), discountTotal),
    customerBalance !== null && buildAmountRow(t('sales.ledgerBalance'), customerBalance),
  ];
}
