import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState, NoMatchesState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryScreen';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import type { SlipCustomer } from '../../domain/slipDraft';
import { useCustomers } from '../../hooks/customers';
import { isPagedListEmpty, listPagedItems } from '../../hooks/paging';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { CustomerFormSheet } from './CustomerFormSheet';
import { CustomerRow } from './CustomerRow';

interface CustomerPickerSheetProps {
  onPick: (customer: SlipCustomer) => void;
  onClose: () => void;
}

export function CustomerPickerSheet({ onPick, onClose }: CustomerPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const query = useCustomers({ search: useDebouncedValue(search) });

  function pickCustomer({ id, name }: SlipCustomer): void {
    onClose();
    onPick({ id, name });
  }

  function renderResults(): ReactNode {
    if (isPagedListEmpty(query)) {
      return search ? (
        <NoMatchesState />
      ) : (
        <EmptyState icon="people-outline" title={t('customers.empty')} />
      );
    }
    const customers = listPagedItems(query);
    if (customers.length === 0 || (query.isPlaceholderData && query.isPaused)) {
      return <QueryFallback query={query} />;
    }
    return (
      <RowGroup>
        {customers.map(customer => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            onPress={() => pickCustomer(customer)}
          />
        ))}
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t('common.showMore')}
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </RowGroup>
    );
  }

  return (
    <Sheet
      title={t('customers.chooseCustomer')}
      toolbar={
        <SearchField placeholder={t('customers.search')} value={search} onChangeText={setSearch} />
      }
      footer={
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('customers.newCustomer')}
          onPress={() => setIsAdding(true)}
        />
      }
      onClose={onClose}
    >
      {renderResults()}
      {isAdding && (
        <CustomerFormSheet
          search={search}
          onSaved={pickCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Sheet>
  );
}
