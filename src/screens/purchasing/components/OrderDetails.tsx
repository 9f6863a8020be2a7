import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Swatch } from '../../../components/Swatch';
import { useFormatters } from '../../../context/MemberContext';
import { getItemName } from '../../../domain/items';
import { useOrderReceipts } from '../../../hooks/goodsReceipts';
import { listPagedItems } from '../../../hooks/paging';
import type {
  PurchaseOrderLineRead,
  PurchaseOrderRead,
  PurchaseOrderStatus,
} from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { AmountCard } from '../../shared/AmountCard';
import { useDescribeDifference } from '../../shared/useDescribeDifference';
import { ReceiptRow, SupplierLinkRow, useOrderBadge } from './DocumentRows';

export function OrderDetails({ order }: { order: PurchaseOrderRead }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatShortMoney } = useFormatters();
  const receipts = listPagedItems(useOrderReceipts(order.id));
  const header = (
    <>
      <AmountCard
        label={t('common.total')}
        amount={formatShortMoney(order.total)}
        badge={useOrderBadge(order)}
        caption={joinParts(
          formatDateTime(order.createdAt),
          t('common.byName', { name: order.createdByName }),
        )}
      />
      <RowGroup>
        <SupplierLinkRow supplier={order.supplier} />
        {order.note !== '' && (
          <ListRow
            icon="chatbox-outline"
            tone="neutral"
            title={t('common.note')}
            subtitle={order.note}
          />
        )}
      </RowGroup>
      <SectionTitle title={t('common.itemCount', { count: order.lineCount })} />
    </>
  );
  return (
    <CardList
      items={order.lines}
      getKey={line => line.id}
      renderItem={line => <OrderLineRow line={line} status={order.status} />}
      header={header}
      footer={
        receipts.length > 0 && (
          <>
            <SectionTitle title={t('purchasing.tabs.receipts')} />
            <RowGroup>
              {receipts.map(receipt => (
                <ReceiptRow key={receipt.id} receipt={receipt} hidesSupplier />
              ))}
            </RowGroup>
          </>
        )
      }
    />
  );
}

interface OrderLineRowProps {
  line: PurchaseOrderLineRead;
  status: PurchaseOrderStatus;
}

function OrderLineRow({ line, status }: OrderLineRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatQty, formatShortAmount } = useFormatters();
  const { item, qty, receivedQty } = line;
  const describeDifference = useDescribeDifference(item.unit);

  function getProgressBadge(): BadgeProps | null {
    if (status !== 'partial' && status !== 'received') return null;
    const difference = new Big(receivedQty).minus(qty);
    if (difference.eq(0)) return { tone: 'success', label: t('purchasing.statuses.received') };
    const isDue = status === 'partial' && difference.lt(0);
    return {
      tone: 'warning',
      label: isDue
        ? t('purchasing.qtyDue', { qty: formatQty(difference.abs(), item.unit) })
        : describeDifference(difference),
    };
  }

  return (
    <ListRow
      leading={<Swatch item={item} />}
      title={getItemName(item)}
      subtitle={`${formatQty(qty, item.unit)} × ${formatShortAmount(line.cost)}`}
      value={formatShortAmount(line.lineTotal)}
      badge={getProgressBadge()}
    />
  );
}
