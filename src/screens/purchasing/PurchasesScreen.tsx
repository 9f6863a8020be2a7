import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { useMember } from '../../context/MemberContext';
import { usePayables } from '../../hooks/suppliers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSavedEntry } from '../../hooks/useSavedEntry';
import { convertToLatinDigits } from '../../utils/numberInput';
import { PayablesCard } from './components/PayablesCard';
import { OrderList, ReceiptList, SupplierList } from './components/PurchaseLists';
import { SupplierFormSheet } from './components/SupplierFormSheet';
import { getReceiptEntryName } from './usePurchaseDraft';

const TABS = ['suppliers', 'orders', 'receipts'] as const;

export function PurchasesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch } = useMember();
  const payables = usePayables();
  const hasUnfinishedReceipt = useSavedEntry(getReceiptEntryName(branch.id)).value !== undefined;
  const [tab, setTab] = useState<(typeof TABS)[number]>('suppliers');
  const [searchText, setSearchText] = useState('');
  const [isAddingSupplier, setIsAddingSupplier] = useState(false);
  const search = useDebouncedValue(convertToLatinDigits(searchText.trim()));

  const addSupplier = { label: t('suppliers.add'), onPress: () => setIsAddingSupplier(true) };
  const addOrder: ButtonProps = {
    label: t('purchasing.newOrder'),
    onPress: () => navigation.navigate('NewOrder'),
  };
  const addReceipt: ButtonProps = {
    label: t(hasUnfinishedReceipt ? 'purchasing.continueReceiving' : 'purchasing.receiveGoods'),
    onPress: () => navigation.navigate('ReceiveGoods'),
  };
  const summary = payables.data ? (
    <PayablesCard payables={payables.data} />
  ) : (
    payables.isLoading && <Skeleton cardHeights={[120]} rowCount={0} />
  );
  const toolbar = (
    <>
      <ChipGroup
        options={TABS.map(value => ({ value, label: t(`purchasing.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <SearchField
        placeholder={t(tab === 'suppliers' ? 'suppliers.search' : 'purchasing.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
    </>
  );
  return (
    <Screen
      title={t('purchasing.title')}
      subtitle={branch.name}
      actions={[{ ...addSupplier, icon: 'person-add-outline' }]}
      query={payables}
      toolbar={toolbar}
      footer={
        // Above the keyboard, the bar would cover the results of a search.
        searchText === '' && (
          <Row gap="sm">
            <Button {...addOrder} fills variant="secondary" />
            <Button {...addReceipt} fills />
          </Row>
        )
      }
    >
      {tab === 'suppliers' && (
        <SupplierList summary={summary} search={search} addAction={addSupplier} />
      )}
      {tab === 'orders' && <OrderList search={search} addAction={addOrder} />}
      {tab === 'receipts' && <ReceiptList search={search} addAction={addReceipt} />}
      {isAddingSupplier && <SupplierFormSheet onClose={() => setIsAddingSupplier(false)} />}
    </Screen>
  );
}
