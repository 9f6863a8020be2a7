/** The shift report and the daily reconciliation, laid out for receipt paper. */
import {
  buildReceipt,
  DIVIDER,
  type OptionalBlocks,
  type Receipt,
  type ReceiptBlock,
  type ReceiptLocale,
} from '../../domain/receipt';
import type {
  BranchRead,
  BusinessRead,
  ReconciliationRead,
  ShiftDetailRead,
} from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import {
  describeApproval,
  describeMovementState,
  getCountOutcome,
  listCashLines,
  listNonCashLines,
  type StatementLine,
  sumRemovedCash,
} from './statement';

export function buildShiftReport(
  shift: ShiftDetailRead,
  business: BusinessRead,
  branch: BranchRead,
): Receipt {
  return buildReceipt(business, omitCustomerFooter(branch), locale => {
    const { t, format, buildAmountRow } = locale;
    const { closedAt, closedByName } = shift;
    return [
      { kind: 'heading', text: t('shifts.report') },
      buildTextRow(t('shifts.workedBy'), shift.cashierName),
      closedByName !== null && buildTextRow(t('shifts.countedBy'), closedByName),
      buildTextRow(t('shifts.openedAt'), format.formatFullDateTime(shift.openedAt)),
      closedAt !== null && buildTextRow(t('shifts.closedAt'), format.formatFullDateTime(closedAt)),
      ...buildCashBlocks(shift, locale),
      { kind: 'text', text: describeApproval(shift, t) },
      DIVIDER,
      buildAmountRow(t('shifts.retainedCash'), shift.retainedCash ?? 0),
      buildAmountRow(t('shifts.removedCash'), sumRemovedCash([shift])),
      ...buildNonCashSection(shift, locale),
      ...buildMovementSections(shift, locale),
    ];
  });
}

export function buildReconciliationReport(
  report: ReconciliationRead,
  business: BusinessRead,
  branch: BranchRead,
): Receipt {
  return buildReceipt(business, omitCustomerFooter(branch), locale => {
    const { t, format, buildAmountRow } = locale;
    const shiftRows = report.shifts.map(shift => {
      const label = joinParts(shift.cashierName, format.formatTime(shift.openedAt));
      return shift.cashDifference === null
        ? buildTextRow(label, t('shifts.statuses.open'), t('shifts.reconciliation.openHint'))
        : buildAmountRow(label, shift.cashDifference, describeApproval(shift, t));
    });
    return [
      { kind: 'heading', text: t('shifts.reconciliation.daily') },
      { kind: 'text', text: format.formatFullDate(report.businessDate) },
      ...buildCashBlocks(report, locale),
      DIVIDER,
      buildAmountRow(t('shifts.removedCash'), sumRemovedCash(report.shifts)),
      ...buildNonCashSection(report, locale),
      ...buildSection(t('shifts.title'), shiftRows),
    ];
  });
}

function omitCustomerFooter(branch: BranchRead): BranchRead {
  return { ...branch, receiptFooter: '' };
}

function buildCashBlocks(
  figures: ShiftDetailRead | ReconciliationRead,
  locale: ReceiptLocale,
): OptionalBlocks {
  const { t, format } = locale;
  const difference = figures.cashDifference ?? 0;
  const differenceLine = { label: t('shifts.difference'), amount: difference, isTotal: true };
  return [
    buildTextRow(t('shifts.slipsPaid'), format.formatNumber(figures.slipCount)),
    DIVIDER,
    ...buildLineRows([...listCashLines(figures, t), differenceLine], locale),
    { kind: 'heading', text: t(`shifts.outcomes.${getCountOutcome(difference)}`) },
  ];
}

function buildNonCashSection(
  { nonCashTotals }: ShiftDetailRead | ReconciliationRead,
  locale: ReceiptLocale,
): ReceiptBlock[] {
  const rows = buildLineRows(listNonCashLines(nonCashTotals, locale.t), locale);
  return buildSection(locale.t('shifts.notInDrawer'), rows);
}

function buildMovementSections(
  shift: ShiftDetailRead,
  { t, format, buildAmountRow }: ReceiptLocale,
): ReceiptBlock[] {
  const movementRows = shift.cashMovements.map(movement =>
    buildAmountRow(
      t(`shifts.movements.kinds.${movement.kind}`),
      movement.amount,
      joinParts(describeMovementState(movement, t), movement.reason),
    ),
  );
  const correctionRows = shift.corrections.map(({ subject, newAmount, oldAmount, reason }) =>
    buildAmountRow(
      subject,
      newAmount ?? 0,
      joinParts(t('corrections.was', { value: format.formatAmount(oldAmount) }), reason),
    ),
  );
  return [
    ...buildSection(t('shifts.movements.title'), movementRows),
    ...buildSection(t('shifts.corrections'), correctionRows),
  ];
}

function buildSection(title: string, rows: ReceiptBlock[]): ReceiptBlock[] {
  return rows.length === 0 ? [] : [DIVIDER, { kind: 'heading', text: title }, ...rows];
}

function buildLineRows(lines: StatementLine[], { format }: ReceiptLocale): ReceiptBlock[] {
  return lines.map(({ label, amount, isTotal }) => ({
    kind: 'row',
    label,
    value: format.formatAmount(amount),
    isBold: isTotal,
  }));
}

function buildTextRow(label: string, value: string, detail?: string): ReceiptBlock {
  return { kind: 'row', label, value, detail };
}
