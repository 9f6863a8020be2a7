import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useMember } from '../../context/MemberContext';
import { useCustomer } from '../../hooks/customers';
import { useLedger } from '../../hooks/ledger';
import { useSheet } from '../../hooks/useSheet';
import type { CustomerAccountRead } from '../../services/generated';
import { isPositive } from '../../utils/decimal';
import { CustomerFormSheet } from '../shared/CustomerFormSheet';
import { AccountCard } from './components/AccountCard';
import { AgingSection } from './components/AgingSection';
import { CustomerActions } from './components/CustomerActions';
import { LedgerRow } from './components/LedgerRow';
import { OpeningBalanceSheet } from './components/OpeningBalanceSheet';
import { StatementSheet } from './components/StatementSheet';

export function CustomerDetailScreen({
  route,
}: StaticScreenProps<{ customerId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('customers.customer')} query={useCustomer(route.params.customerId)}>
      {customer => <CustomerView customer={customer} />}
    </QueryScreen>
  );
}

function CustomerView({ customer }: { customer: CustomerAccountRead }): ReactNode {
  const { t } = useTranslation();
  const { hasPermission } = useMember();
  const ledger = useLedger(customer.id);
  const sheet = useSheet<'edit' | 'statement' | 'openingBalance'>();
  const sheetProps = { customer, onClose: sheet.close };
  const canSetOpeningBalance = hasPermission('manage_credit') && !customer.openingEntryId;
  return (
    <Screen
      title={customer.name}
      subtitle={customer.phone}
      actions={[
        {
          icon: 'create-outline',
          label: t('customers.editCustomer'),
          onPress: () => sheet.open('edit'),
        },
        {
          icon: 'share-outline',
          label: t('customers.statement.share'),
          onPress: () => sheet.open('statement'),
        },
      ]}
      footer={<CustomerActions customer={customer} />}
    >
      <PagedList
        query={ledger}
        header={
          <>
            <AccountCard customer={customer} />
            {isPositive(customer.balance) && <AgingSection customerId={customer.id} />}
            <SectionTitle
              title={t('customers.ledger')}
              action={
                canSetOpeningBalance && {
                  label: t('customers.setOpeningBalance'),
                  onPress: () => sheet.open('openingBalance'),
                }
              }
            />
          </>
        }
        renderItem={entry => <LedgerRow entry={entry} />}
        empty={{
          icon: 'book-outline',
          title: t('customers.noEntries'),
          message: t('customers.noEntriesHint'),
        }}
      />
      {sheet.name === 'edit' && <CustomerFormSheet {...sheetProps} />}
      {sheet.name === 'statement' && <StatementSheet {...sheetProps} />}
      {sheet.name === 'openingBalance' && <OpeningBalanceSheet {...sheetProps} />}
    </Screen>
  );
}
