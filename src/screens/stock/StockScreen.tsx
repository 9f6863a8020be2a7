import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/Chip';
import { ScannerInput } from '../../components/ScannerInput';
import { ScannerModal } from '../../components/ScannerModal';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SelectSheet } from '../../components/SelectField';
import { useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { listBranchOptions } from '../../domain/branches';
import { type CodeMatch, findByCode } from '../../domain/catalogue';
import { useCatalogue } from '../../hooks/catalogue';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCodeLookup } from '../../hooks/useCodeLookup';
import { useFieldFocus } from '../../hooks/useFieldFocus';
import { useSheet } from '../../hooks/useSheet';
import { StockList } from './components/StockList';
import { TransitList } from './components/TransitList';

const FILTERS = ['all', 'low', 'remnants', 'inTransit'] as const;

type StockFilter = (typeof FILTERS)[number];

export function StockScreen({
  route,
}: StaticScreenProps<{ filter: StockFilter; branchId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch, activeBranches, hasSeveralBranches, getBranch } = useMember();
  const showToast = useShowToast();
  const [branchId, setBranchId] = useState(route.params?.branchId ?? branch.id);
  const catalogue = useCatalogue(branchId);
  const lookUpCode = useCodeLookup(branchId, { includesArchived: true });
  const sheet = useSheet<'branch' | 'camera'>();
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const [searchText, setSearchText] = useState('');
  const searchFocus = useFieldFocus();
  const search = useDeferredValue(searchText.trim());

  function openMatch({ item, roll }: CodeMatch): void {
    if (roll) navigation.navigate('RollDetail', { rollId: roll.id });
    else navigation.navigate('StockItem', { variantId: item.variantId, branchId });
  }

  async function openCode(code: string): Promise<void> {
    const lookup = await lookUpCode(code);
    if (lookup.match) openMatch(lookup.match);
    else if (lookup.roll) navigation.navigate('RollDetail', { rollId: lookup.roll.id });
    else showToast({ tone: 'danger', message: lookup.message });
  }

  // A handheld scanner types into the search field while that has the focus.
  function submitSearch(text: string): void {
    const match = catalogue.data && findByCode(catalogue.data, text, { includesArchived: true });
    if (!match) return;
    setSearchText('');
    openMatch(match);
  }

  const toolbar = (
    <>
      <SearchField
        placeholder={t('common.searchItems')}
        value={searchText}
        onChangeText={setSearchText}
        onSubmitEditing={event => submitSearch(event.nativeEvent.text)}
        {...searchFocus.fieldProps}
      />
      <ChipGroup
        options={FILTERS.filter(value => value !== 'inTransit' || hasSeveralBranches).map(
          value => ({ value, label: t(`stock.filters.${value}`) }),
        )}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <Screen
      title={t('stock.title')}
      subtitle={getBranch(branchId).name}
      onSubtitlePress={hasSeveralBranches ? () => sheet.open('branch') : undefined}
      actions={[
        { icon: 'barcode-outline', label: t('common.scan'), onPress: () => sheet.open('camera') },
      ]}
      query={catalogue}
      toolbar={toolbar}
    >
      {filter === 'inTransit' ? (
        <TransitList branchId={branchId} search={search} />
      ) : (
        <StockList branchId={branchId} filter={filter} search={search} onOpen={openMatch} />
      )}
      <ScannerInput
        isActive={!searchFocus.isFocused && !sheet.name}
        onCode={code => void openCode(code)}
      />
      {sheet.name === 'camera' && (
        <ScannerModal onCode={code => void openCode(code)} onClose={sheet.close} />
      )}
      {sheet.name === 'branch' && (
        <SelectSheet
          title={t('common.branch')}
          options={listBranchOptions(activeBranches)}
          value={branchId}
          onChange={setBranchId}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
