import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Layout';
import { MenuSheet } from '../../components/MenuSheet';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { useDependencies } from '../../context/DependenciesContext';
import { useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { useOrderTransition, usePurchaseOrder } from '../../hooks/purchaseOrders';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { type SheetState, useSheet } from '../../hooks/useSheet';
import type { PurchaseOrderRead } from '../../services/generated';
import { OrderDetails } from './components/OrderDetails';
import { buildOrderPdf } from './orderPdf';

type OrderSheetName = 'menu' | 'cancel' | 'close';

interface OrderProps {
  order: PurchaseOrderRead;
}

export function PurchaseOrderScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const sheet = useSheet<OrderSheetName>();
  return (
    <QueryScreen title={t('purchasing.order')} query={usePurchaseOrder(route.params.orderId)}>
      {order => (
        <Screen
          title={t('purchasing.orderNumber', { number: order.number })}
          subtitle={getBranch(order.branchId).name}
          actions={[
            order.status !== 'received' &&
              order.status !== 'cancelled' && {
                icon: 'ellipsis-horizontal',
                label: t('common.more'),
                onPress: () => sheet.open('menu'),
              },
          ]}
          footer={<OrderFooter order={order} />}
        >
          <OrderDetails order={order} />
          <OrderSheets order={order} sheet={sheet} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function OrderFooter({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sharing } = useDependencies();
  const { business, getBranch } = useMember();
  const showToast = useShowToast();
  const transition = useOrderTransition(order.id);
  const sharePdf = useAsyncAction(() =>
    sharing.sharePdf(buildOrderPdf(order, business, getBranch(order.branchId))),
  );
  const markSent = useAsyncAction(async () => {
    await transition.mutateAsync('send');
    showToast({ message: t('purchasing.markedSent') });
  });
  return (
    <>
      <ErrorBanner error={markSent.error ?? sharePdf.error} />
      <Row gap="sm">
        <Button
          fills
          variant="secondary"
          icon="share-outline"
          label={t('purchasing.sharePdf')}
          isLoading={sharePdf.isRunning}
          onPress={sharePdf.run}
        />
        {order.status === 'draft' && (
          <Button
            fills
            label={t('purchasing.markSent')}
            isLoading={markSent.isRunning}
            onPress={markSent.run}
          />
        )}
        {(order.status === 'sent' || order.status === 'partial') && (
          <Button
            fills
            label={t('purchasing.receiveGoods')}
            onPress={() => navigation.navigate('ReceiveOrder', { orderId: order.id })}
          />
        )}
      </Row>
    </>
  );
}

function OrderSheets({
  order,
  sheet,
}: OrderProps & { sheet: SheetState<OrderSheetName> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const transition = useOrderTransition(order.id);
  const { name } = sheet;
  if (!name) return null;
  if (name !== 'menu') {
    return (
      <ConfirmSheet
        isDestructive={name === 'cancel'}
        title={t(`purchasing.${name}.title`)}
        message={t(`purchasing.${name}.message`)}
        confirmLabel={t(`purchasing.${name}.action`)}
        cancelLabel={t('purchasing.keepOpen')}
        onClose={sheet.close}
        onConfirm={async () => {
          await transition.mutateAsync(name);
          showToast({ message: t(`purchasing.${name}.done`) });
        }}
      />
    );
  }
  const params = { orderId: order.id };
  const finalTransition = order.status === 'partial' ? 'close' : 'cancel';
  return (
    <MenuSheet
      title={t('purchasing.orderNumber', { number: order.number })}
      onClose={sheet.close}
      items={[
        order.status !== 'partial' && {
          icon: 'create-outline',
          title: t('purchasing.editOrder'),
          onPress: () => navigation.navigate('EditOrder', params),
        },
        order.status === 'draft' && {
          icon: 'cube-outline',
          title: t('purchasing.receiveGoods'),
          onPress: () => navigation.navigate('ReceiveOrder', params),
        },
        {
          icon: 'close-circle-outline',
          tone: 'danger',
          title: t(`purchasing.${finalTransition}.action`),
          onPress: () => sheet.open(finalTransition),
        },
      ]}
    />
  );
}
