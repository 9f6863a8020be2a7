/** The rows that link to an order, a goods receipt and their supplier. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import type { BadgeProps } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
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
  if (receipt.correction) return { tone: 'warning', label: t('corrections.corrected') };
  return receipt.revision > 0 && { label: t('corrections.replacement') };
}

export function OrderRow({ order }: { order: PurchaseOrderSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay, formatShortAmount, getBusinessDate } = useFormatters();
  return (
    <ListRow
      icon="document-text-outline"
      title={order.supplier.name}
      subtitle={joinParts(
        t('purchasing.orderNumber', { number: order.number }),
        formatDay(getBusinessDate(order.createdAt)),
      )}
      value={formatShortAmount(order.total)}
      badge={useOrderBadge(order)}
      onPress={() => navigation.push('PurchaseOrder', { orderId: order.id })}
    />
  );
}

export function ReceiptRow({ receipt }: { receipt: GoodsReceiptSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay, formatShortAmount, getBusinessDate } = useFormatters();
  return (
    <ListRow
      icon="cube-outline"
      tone={receipt.correction ? 'neutral' : 'success'}
      title={receipt.supplier.name}
      subtitle={joinParts(
        t('purchasing.receiptNumber', { number: receipt.number }),
        formatDay(getBusinessDate(receipt.at)),
      )}
      value={formatShortAmount(receipt.total)}
      badge={useReceiptBadge(receipt)}
      onPress={() => navigation.push('GoodsReceipt', { receiptId: receipt.id })}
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
