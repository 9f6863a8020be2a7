import { buildReceipt, DIVIDER, type Receipt } from '../../domain/receipt';
import type { BranchRead, BusinessRead } from '../../services/generated';

const SAMPLE_METERS = 3.5;
const SAMPLE_PRICE = 1800;
const SAMPLE_TOTAL = SAMPLE_METERS * SAMPLE_PRICE;

export function buildTestPage(business: BusinessRead, branch: BranchRead): Receipt {
  return buildReceipt(business, branch, ({ t, format }) => [
    { kind: 'heading', text: t('printing.testPrint') },
    { kind: 'text', text: format.formatFullDateTime(new Date().toISOString()) },
    DIVIDER,
    { kind: 'text', text: t('printing.testPrintHint') },
    { kind: 'row', label: t('common.amount'), value: format.formatMoney(SAMPLE_TOTAL) },
    { kind: 'qr', text: t('printing.testPrint') },
  ]);
}

/** A one-line sale, which shows how the branch's letterhead and footer will look. */
export function buildPreviewReceipt(business: BusinessRead, branch: BranchRead): Receipt {
  return buildReceipt(business, branch, ({ t, format, buildAmountRow }) => [
    buildAmountRow(
      t('printing.sampleItem'),
      SAMPLE_TOTAL,
      `${format.formatMeters(SAMPLE_METERS)} × ${format.formatShortAmount(SAMPLE_PRICE)}`,
    ),
    {
      kind: 'row',
      label: t('common.total'),
      value: format.formatMoney(SAMPLE_TOTAL),
      isBold: true,
    },
  ]);
}
