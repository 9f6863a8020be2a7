import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import type { EmptyStateProps } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useMember } from '../../context/MemberContext';
import { useAgingTotals } from '../../hooks/aging';
import { useCustomers } from '../../hooks/customers';
import { isPagedListEmpty } from '../../hooks/paging';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { BalanceFilter, CustomerRead } from '../../services/generated';
import { CustomerFormSheet } from '../shared/CustomerFormSheet';
import { CustomerRow } from '../shared/CustomerRow';
import { TotalOwedCard } from './components/TotalOwedCard';

const BALANCE_FILTERS = [undefined, 'owing', 'overdue'] as const;

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasPermission } = useMember();
  const [searchText, setSearchText] = useState('');
  const [balanceFilter, setBalanceFilter] = useState<BalanceFilter>();
  const [isAdding, setIsAdding] = useState(false);
  const search = useDebouncedValue(searchText);
  const customers = useCustomers({ search, balanceFilter });
  const totals = useAgingTotals('charge_date');
  const hasNoCustomers = isPagedListEmpty(customers) && !search && !balanceFilter;
  const addButton: ButtonProps = {
    icon: 'person-add-outline',
    label: t('customers.addCustomer'),
    onPress: () => setIsAdding(true),
  };
  const importButton: ButtonProps = {
    variant: 'secondary',
    icon: 'document-text-outline',
    label: t('imports.importSpreadsheet'),
    onPress: () => navigation.navigate('Import', { kind: 'customers' }),
  };
  const empty: EmptyStateProps = balanceFilter
    ? { icon: 'checkmark', tone: 'success', title: t(`customers.noneMatching.${balanceFilter}`) }
    : {
        icon: 'people-outline',
        title: t('customers.empty'),
        message: t('customers.emptyHint'),
        actions: [addButton, hasPermission('manage_catalogue') && importButton],
      };

  function openCustomer(customer: CustomerRead): void {
    navigation.navigate('CustomerDetail', { customerId: customer.id });
  }

  const toolbar = (
    <>
      <SearchField
        placeholder={t('customers.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipGroup
        options={BALANCE_FILTERS.map(value => ({
          value,
          label: value ? t(`customers.filters.${value}`) : t('common.all'),
        }))}
        value={balanceFilter}
        onChange={setBalanceFilter}
      />
    </>
  );
  return (
    <Screen
      title={t('customers.title')}
      actions={[
        hasPermission('view_reports') && {
          icon: 'hourglass-outline',
          label: t('customers.aging.report'),
          onPress: () => navigation.navigate('AgingReport'),
        },
      ]}
      query={customers}
      toolbar={!hasNoCustomers && toolbar}
      footer={!hasNoCustomers && <Button {...addButton} />}
    >
      <PagedList
        query={customers}
        header={!hasNoCustomers && !search && <TotalOwedCard query={totals} />}
        renderItem={customer => (
          <CustomerRow customer={customer} onPress={() => openCustomer(customer)} />
        )}
        isFiltered={search !== ''}
        empty={empty}
      />
      {isAdding && (
        <CustomerFormSheet
          search={searchText}
          onSaved={openCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
