import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/MemberContext';
import { useCreateOrder } from '../../hooks/purchaseOrders';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { OrderForm } from './components/OrderForm';
import { createPurchaseDraft, type DraftSupplier } from './purchaseDraft';
import { usePurchaseDraft } from './usePurchaseDraft';

export function NewOrderScreen({
  route,
}: StaticScreenProps<{ supplier: DraftSupplier } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch } = useMember();
  const createOrder = useCreateOrder();
  return (
    <OrderForm
      title={t('purchasing.newOrder')}
      subtitle={branch.name}
      branchId={branch.id}
      state={usePurchaseDraft(
        `purchaseOrder:${branch.id}`,
        createPurchaseDraft(route.params?.supplier),
      )}
      onSave={async content => {
        const order = await createOrder.mutateAsync({ ...content, branchId: branch.id });
        if (navigation.isFocused()) navigation.replace('PurchaseOrder', { orderId: order.id });
      }}
    />
  );
}
