import type { StaticScreenProps } from '@react-navigation/native';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters, useMember } from '../../context/MemberContext';
import { listPagedItems } from '../../hooks/paging';
import { useOpenOrders } from '../../hooks/purchaseOrders';
import { useSupplier, useSupplierEntries } from '../../hooks/suppliers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheet } from '../../hooks/useSheet';
import type { SupplierRead } from '../../services/generated';
import { ActionRow } from '../shared/ActionRow';
import { AmountCard } from '../shared/AmountCard';
import { OrderRow } from './components/DocumentRows';
import { EntryRow } from './components/EntryRow';
import { OpeningPayableSheet } from './components/OpeningPayableSheets';
import { PaySupplierSheet } from './components/PaySupplierSheet';
import { SupplierFormSheet } from './components/SupplierFormSheet';

export function SupplierDetailScreen({
  route,
}: StaticScreenProps<{ supplierId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('suppliers.supplier')} query={useSupplier(route.params.supplierId)}>
      {supplier => <SupplierView supplier={supplier} />}
    </QueryScreen>
  );
}

function SupplierView({ supplier }: { supplier: SupplierRead }): ReactNode {
  const { t } = useTranslation();
  const { hasPermission } = useMember();
  const entries = useSupplierEntries(supplier.id);
  const sheet = useSheet<'edit' | 'opening' | 'payment'>();
  const canAddOpening =
    hasPermission('manage_credit') &&
    entries.isSuccess &&
    !entries.hasNextPage &&
    !listPagedItems(entries).some(entry => entry.type === 'opening' && !entry.correction);
  const openingAction = { label: t('suppliers.addOpening'), onPress: () => sheet.open('opening') };
  return (
    <Screen
      title={supplier.name}
      subtitle={supplier.phone}
      actions={[
        { icon: 'create-outline', label: t('suppliers.edit'), onPress: () => sheet.open('edit') },
      ]}
      footer={<Button label={t('suppliers.pay')} onPress={() => sheet.open('payment')} />}
    >
      <PagedList
        query={entries}
        header={
          <>
            <SupplierSummary supplier={supplier} />
            <SectionTitle title={t('common.history')} action={canAddOpening && openingAction} />
          </>
        }
        renderItem={entry => <EntryRow entry={entry} />}
        empty={{
          icon: 'book-outline',
          title: t('suppliers.noEntries'),
          message: t('suppliers.noEntriesHint'),
        }}
      />
      {sheet.name === 'edit' && <SupplierFormSheet supplier={supplier} onClose={sheet.close} />}
      {sheet.name === 'opening' && (
        <OpeningPayableSheet supplier={supplier} onClose={sheet.close} />
      )}
      {sheet.name === 'payment' && <PaySupplierSheet supplier={supplier} onClose={sheet.close} />}
    </Screen>
  );
}

function SupplierSummary({ supplier }: { supplier: SupplierRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatShortMoney } = useFormatters();
  const orders = listPagedItems(useOpenOrders(supplier.id));
  const payable = new Big(supplier.payable);
  return (
    <>
      <AmountCard
        label={t(payable.lt(0) ? 'suppliers.paidInAdvance' : 'suppliers.youOwe')}
        amount={formatShortMoney(payable.abs())}
        caption={supplier.note}
      />
      <ActionRow
        actions={[
          {
            icon: 'document-text-outline',
            label: t('purchasing.newOrder'),
            onPress: () => navigation.navigate('NewOrder', { supplier }),
          },
          {
            icon: 'cube-outline',
            label: t('purchasing.receiveGoods'),
            onPress: () => navigation.navigate('ReceiveGoods', { supplier }),
          },
        ]}
      />
      {orders.length > 0 && (
        <>
          <SectionTitle title={t('purchasing.openOrders')} />
          <RowGroup>
            {orders.map(order => (
              <OrderRow key={order.id} order={order} hidesSupplier />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
