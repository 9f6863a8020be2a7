import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { usePurchaseOrder } from '../../hooks/purchaseOrders';
import { joinParts } from '../../utils/formatters';
import { GoodsReceiptForm } from './components/GoodsReceiptForm';
import { createDeliveryDraft } from './purchaseDraft';

export function ReceiveOrderScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('purchasing.receiveGoods')}
      query={usePurchaseOrder(route.params.orderId)}
    >
      {order => (
        <GoodsReceiptForm
          subtitle={joinParts(
            t('purchasing.orderNumber', { number: order.number }),
            order.supplier.name,
          )}
          branchId={order.branchId}
          poId={order.id}
          initialDraft={createDeliveryDraft(order)}
        />
      )}
    </QueryScreen>
  );
}
