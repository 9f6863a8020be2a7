/** The rows that link to an order, a goods receipt and their supplier. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import type { BadgeProps } from '../../../components/Badge';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { useFormatters } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type {
  GoodsReceiptSummary,
  PurchaseOrderStatus,
  PurchaseOrderSummary,
  SupplierRead,
} from '../../../services/generated';
import type { Tone } from '../../../theme';
import { joinParts } from '../../../utils/formatters';
import { useCorrectionBadge } from '../useCorrectionBadge';

const STATUS_TONES: Record<PurchaseOrderStatus, Tone> = {
  draft: 'neutral',
  sent: 'brand',
  partial: 'warning',
  received: 'success',
  cancelled: 'danger',
};

export function useOrderBadge({ status }: PurchaseOrderSummary): BadgeProps {
  const { t } = useTranslation();
  return { tone: STATUS_TONES[status], label: t(`purchasing.statuses.${status}`) };
}

export function useReceiptBadge(receipt: GoodsReceiptSummary): BadgeProps | false {
  const { t } = useTranslation();
  const correctionBadge = useCorrectionBadge(receipt.correction);
  if (correctionBadge) return correctionBadge;
  return receipt.revision > 0 && { label: t('corrections.replacement') };
}

interface DocumentRowOptions {
  /** For a screen that already names the supplier. */
  hidesSupplier?: boolean;
}

interface DocumentRowProps extends DocumentRowOptions, ListRowProps {
  summary: PurchaseOrderSummary | GoodsReceiptSummary;
  timestamp: string;
}

function DocumentRow({
  title,
  summary,
  timestamp,
  hidesSupplier,
  ...rowProps
}: DocumentRowProps): ReactNode {
  const { formatDay, formatShortAmount, getBusinessDate } = useFormatters();
  return (
    <ListRow
      title={hidesSupplier ? title : summary.supplier.name}
      subtitle={joinParts(!hidesSupplier && title, formatDay(getBusinessDate(timestamp)))}
      value={formatShortAmount(summary.total)}
      {...rowProps}
    />
  );
}

export function OrderRow({
  order,
  ...options
}: DocumentRowOptions & { order: PurchaseOrderSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const badge = useOrderBadge(order);
  return (
    <DocumentRow
      icon="document-text-outline"
      tone={badge.tone}
      title={t('purchasing.orderNumber', { number: order.number })}
      summary={order}
      timestamp={order.createdAt}
      badge={badge}
      onPress={() => navigation.push('PurchaseOrder', { orderId: order.id })}
      {...options}
    />
  );
}

export function ReceiptRow({
  receipt,
  ...options
}: DocumentRowOptions & { receipt: GoodsReceiptSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <DocumentRow
      icon="cube-outline"
      tone={receipt.correction ? 'neutral' : 'success'}
      title={t('purchasing.receiptNumber', { number: receipt.number })}
      summary={receipt}
      timestamp={receipt.at}
      badge={useReceiptBadge(receipt)}
      onPress={() => navigation.push('GoodsReceipt', { receiptId: receipt.id })}
      {...options}
    />
  );
}

export function SupplierLinkRow({ supplier }: { supplier: SupplierRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<Avatar name={supplier.name} />}
      title={supplier.name}
      subtitle={t('suppliers.supplier')}
      onPress={() => navigation.push('SupplierDetail', { supplierId: supplier.id })}
    />
  );
}
