import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { EmptyState, NoMatchesState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryScreen';
import { searchContacts } from '../../domain/contacts';
import { useCustomerDirectory } from '../../hooks/customerDirectory';
import type { CustomerContact } from '../../services/generated';
import { CustomerRow } from './CustomerRow';

const MAX_ROW_COUNT = 50;

interface OfflineCustomerListProps {
  search: string;
  onPick: (customer: CustomerContact) => void;
}

/** Searches the phone's copy of the customers' names and phones. */
export function OfflineCustomerList({ search, onPick }: OfflineCustomerListProps): ReactNode {
  const { t } = useTranslation();
  const directory = useCustomerDirectory();
  if (!directory.data) return <QueryFallback query={directory} />;
  const contacts = searchContacts(directory.data, search).slice(0, MAX_ROW_COUNT);
  if (contacts.length === 0) {
    return search ? (
      <NoMatchesState />
    ) : (
      <EmptyState icon="people-outline" title={t('customers.empty')} />
    );
  }
  return (
    <RowGroup>
      {contacts.map(contact => (
        <CustomerRow key={contact.id} customer={contact} onPress={() => onPick(contact)} />
      ))}
    </RowGroup>
  );
}
