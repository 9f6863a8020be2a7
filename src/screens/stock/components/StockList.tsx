import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../../components/CardList';
import { EmptyState, NoMatchesState } from '../../../components/EmptyState';
import { QueryFallback } from '../../../components/QueryScreen';
import { useFormatters } from '../../../context/MemberContext';
import { type CodeMatch, searchCatalogue } from '../../../domain/catalogue';
import { getTargetId } from '../../../domain/stockTargets';
import { useCatalogue } from '../../../hooks/catalogue';
import type { CatalogueItem } from '../../../services/generated';
import { ItemRow } from '../../shared/ItemRow';
import { NoProductsState } from '../../shared/NoProductsState';
import { StockLineRow } from '../../shared/StockLineRow';
import { createItemSorter } from '../../../domain/itemOrder';

interface StockListProps {
  branchId: string;
  filter: 'all' | 'low' | 'remnants';
  search: string;
  onOpen: (match: CodeMatch) => void;
}

function filterItems(items: CatalogueItem[], filter: StockListProps['filter']): CodeMatch[] {
  if (filter === 'remnants') {
    return items.flatMap(item =>
      item.rolls.filter(roll => roll.isRemnant).map(roll => ({ item, roll })),
    );
  }
  return items.filter(item => filter === 'all' || item.isLow).map(item => ({ item }));
}

/** A branch's items or remnants, from the phone's copy of the catalogue. */
export function StockList({ branchId, filter, search, onOpen }: StockListProps): ReactNode {
  const { t } = useTranslation();
  const { formatMeters } = useFormatters();
  const query = useCatalogue(branchId);
  const catalogue = query.data;
  const [sortItems] = useState(createItemSorter);
  const sortedItems = useMemo(() => sortItems(catalogue?.items ?? []), [sortItems, catalogue]);
  const matches = useMemo(() => {
    const foundItems = new Set(catalogue && searchCatalogue(catalogue, search));
    return filterItems(
      sortedItems.filter(item => foundItems.has(item)),
      filter,
    );
  }, [catalogue, sortedItems, search, filter]);

  function renderMatch(match: CodeMatch): ReactNode {
    const { item, roll } = match;
    if (!roll) return <ItemRow item={item} onPress={() => onOpen(match)} />;
    return (
      <StockLineRow
        target={match}
        value={formatMeters(roll.remainingMeters)}
        onPress={() => onOpen(match)}
      />
    );
  }

  function renderEmpty(): ReactNode {
    if (!catalogue) return <QueryFallback query={query} />;
    if (search) return <NoMatchesState />;
    if (filter === 'all') return <NoProductsState />;
    return (
      <EmptyState
        icon={filter === 'low' ? 'checkmark' : 'cut-outline'}
        tone={filter === 'low' ? 'success' : 'brand'}
        title={t(`stock.empty.${filter}.title`)}
        message={t(`stock.empty.${filter}.message`)}
      />
    );
  }

  return (
    <CardList
      key={filter}
      items={matches}
      getKey={getTargetId}
      renderItem={renderMatch}
      empty={renderEmpty()}
    />
  );
}
