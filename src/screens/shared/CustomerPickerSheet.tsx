import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedPickerSheet } from '../../components/PagedPickerSheet';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import type { SlipCustomer } from '../../domain/slipDraft';
import { useCustomers } from '../../hooks/customers';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CustomerFormSheet } from './CustomerFormSheet';
import { CustomerRow } from './CustomerRow';
import { OfflineCustomerList } from './OfflineCustomerList';

interface CustomerPickerSheetProps {
  onPick: (customer: SlipCustomer) => void;
  onClose: () => void;
}

export function CustomerPickerSheet({ onPick, onClose }: CustomerPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const query = useCustomers({ search: useDebouncedValue(search) });
  const searchField = {
    placeholder: t('customers.search'),
    value: search,
    onChangeText: setSearch,
  };

  function pickCustomer({ id, name }: SlipCustomer): void {
    onClose();
    onPick({ id, name });
  }

  if (!isOnline && !isAdding) {
    return (
      <Sheet
        title={t('customers.chooseCustomer')}
        subtitle={t('customers.addingNeedsConnection')}
        toolbar={<SearchField {...searchField} />}
        onClose={onClose}
      >
        <OfflineCustomerList search={search} onPick={pickCustomer} />
      </Sheet>
    );
  }
  return (
    <PagedPickerSheet
      title={t('customers.chooseCustomer')}
      searchField={searchField}
      query={query}
      renderItem={customer => (
        <CustomerRow customer={customer} onPress={() => pickCustomer(customer)} />
      )}
      empty={{
        icon: 'people-outline',
        title: t('customers.empty'),
        message: t('customers.emptyHint'),
      }}
      addAction={{
        icon: 'person-add-outline',
        label: t('customers.newCustomer'),
        onPress: () => setIsAdding(true),
      }}
      onClose={onClose}
    >
      {isAdding && (
        <CustomerFormSheet
          search={search}
          onSaved={pickCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </PagedPickerSheet>
  );
}
