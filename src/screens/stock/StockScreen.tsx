import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { ChipGroup } from '../../components/Chip';
import { EmptyState, NoMatchesState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useMember } from '../../context/MemberContext';
import { searchCatalogue } from '../../domain/catalogue';
import { useCatalogue } from '../../hooks/catalogue';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ItemRow } from '../shared/ItemRow';
import { NoProductsState } from '../shared/NoProductsState';

const FILTERS = ['all', 'low'] as const;

type StockFilter = (typeof FILTERS)[number];

export function StockScreen({
  route,
}: StaticScreenProps<{ filter: StockFilter } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch } = useMember();
  const catalogue = useCatalogue();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const items = useMemo(() => {
    const matches = catalogue.data ? searchCatalogue(catalogue.data, search) : [];
    return filter === 'low' ? matches.filter(item => item.isLow) : matches;
  }, [catalogue.data, search, filter]);

  function renderEmpty(): ReactNode {
    if (!catalogue.data) return <QueryFallback query={catalogue} />;
    if (search) return <NoMatchesState />;
    if (filter === 'all') return <NoProductsState />;
    return (
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('stock.nothingLow')}
        message={t('stock.nothingLowHint')}
      />
    );
  }

  return (
    <Screen
      title={t('stock.title')}
      subtitle={branch.name}
      toolbar={
        <>
          <SearchField
            placeholder={t('common.searchItems')}
            value={search}
            onChangeText={setSearch}
          />
          <ChipGroup
            options={FILTERS.map(value => ({ value, label: t(`stock.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <CardList
        items={items}
        getKey={item => item.variantId}
        renderItem={item => (
          <ItemRow
            item={item}
            onPress={() =>
              navigation.navigate('StockItem', { variantId: item.variantId, branchId: branch.id })
            }
          />
        )}
        empty={renderEmpty()}
      />
    </Screen>
  );
}
