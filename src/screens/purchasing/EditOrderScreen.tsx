import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { usePurchaseOrder, useUpdateOrder } from '../../hooks/purchaseOrders';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PurchaseOrderRead } from '../../services/generated';
import { OrderForm } from './components/OrderForm';
import { createOrderDraft } from './purchaseDraft';
import { usePurchaseDraft } from './usePurchaseDraft';

export function EditOrderScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('purchasing.editOrder')} query={usePurchaseOrder(route.params.orderId)}>
      {order => <OrderEditor order={order} />}
    </QueryScreen>
  );
}

function OrderEditor({ order }: { order: PurchaseOrderRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateOrder = useUpdateOrder(order.id);
  return (
    <OrderForm
      title={t('purchasing.editOrder')}
      subtitle={t('purchasing.orderNumber', { number: order.number })}
      branchId={order.branchId}
      state={usePurchaseDraft(`purchaseOrder:${order.id}`, createOrderDraft(order))}
      onSave={async content => {
        await updateOrder.mutateAsync(content);
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}
