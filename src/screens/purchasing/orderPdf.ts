import { buildTableDocumentHtml } from '../../domain/html';
import { getItemName } from '../../domain/items';
import { i18n } from '../../locales/i18n';
import type { SharedPdf } from '../../services/devices/files';
import type { BranchRead, BusinessRead, PurchaseOrderRead } from '../../services/generated';
import { createFormatters, joinParts } from '../../utils/formatters';

/** The order as its supplier receives it, in the branch's receipt language. */
export function buildOrderPdf(
  order: PurchaseOrderRead,
  business: BusinessRead,
  branch: BranchRead,
): SharedPdf {
  const language = branch.receiptLanguage;
  const t = i18n.getFixedT(language);
  const format = createFormatters(business, language);
  const { supplier, number } = order;
  const html = buildTableDocumentHtml({
    language,
    title: t('purchasing.order'),
    subtitle: joinParts(
      t('purchasing.orderNumber', { number }),
      format.formatFullDate(format.getBusinessDate(order.createdAt)),
      order.status === 'cancelled' && t('purchasing.statuses.cancelled'),
    ),
    issuer: { name: business.name, lines: [branch.name, branch.receiptHeader] },
    party: { label: t('suppliers.supplier'), name: supplier.name, lines: [supplier.phone] },
    columns: [
      { label: t('purchasing.columns.item') },
      { label: t('purchasing.columns.qty'), isNumeric: true },
      { label: t('purchasing.columns.cost'), isNumeric: true },
      { label: t('common.amount'), isNumeric: true },
    ],
    rows: order.lines.map(({ item, qty, cost, lineTotal }) => [
      getItemName(item),
      format.formatQty(qty, item.unit),
      format.formatAmount(cost),
      format.formatAmount(lineTotal),
    ]),
    totals: [{ label: t('common.total'), value: format.formatMoney(order.total), isBold: true }],
    note: order.note,
  });
  return { fileName: `purchase-order-${number}`, html };
}
