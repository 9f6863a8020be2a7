import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../../components/Button';
import { PagedList } from '../../../components/PagedList';
import { useMember } from '../../../context/MemberContext';
import { useGoodsReceipts } from '../../../hooks/goodsReceipts';
import { isPagedListEmpty } from '../../../hooks/paging';
import { usePurchaseOrders } from '../../../hooks/purchaseOrders';
import { useSuppliers } from '../../../hooks/suppliers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { OrderRow, ReceiptRow } from './DocumentRows';
import { SupplierRow } from './SupplierRow';

interface PurchaseListProps {
  search: string;
  addAction: ButtonProps;
}

export function SupplierList({
  summary,
  search,
  addAction,
}: PurchaseListProps & { summary: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const suppliers = useSuppliers(search);
  return (
    <PagedList
      query={suppliers}
      header={search === '' && !isPagedListEmpty(suppliers) && summary}
      isFiltered={search !== ''}
      renderItem={supplier => (
        <SupplierRow
          supplier={supplier}
          onPress={() => navigation.navigate('SupplierDetail', { supplierId: supplier.id })}
        />
      )}
      empty={{
        icon: 'business-outline',
        title: t('suppliers.empty'),
        message: t('suppliers.emptyHint'),
        actions: [{ ...addAction, icon: 'add', variant: 'secondary' }],
      }}
    />
  );
}

export function OrderList({ search, addAction }: PurchaseListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePurchaseOrders({ branchId: useMember().branch.id, search })}
      isFiltered={search !== ''}
      renderItem={order => <OrderRow order={order} />}
      empty={{
        icon: 'document-text-outline',
        title: t('purchasing.noOrders'),
        message: t('purchasing.noOrdersHint'),
        actions: [{ ...addAction, icon: 'add', variant: 'secondary' }],
      }}
    />
  );
}

export function ReceiptList({ search, addAction }: PurchaseListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useGoodsReceipts({ branchId: useMember().branch.id, search })}
      isFiltered={search !== ''}
      renderItem={receipt => <ReceiptRow receipt={receipt} />}
      empty={{
        icon: 'cube-outline',
        title: t('purchasing.noReceipts'),
        message: t('purchasing.noReceiptsHint'),
        actions: [{ ...addAction, icon: 'add', variant: 'secondary' }],
      }}
    />
  );
}
