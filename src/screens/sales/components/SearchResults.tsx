import { type ReactNode, useMemo } from 'react';

import { CardList } from '../../../components/CardList';
import { NoMatchesState } from '../../../components/EmptyState';
import type { Catalogue, CodeMatch } from '../../../domain/catalogue';
import { rankSearchResults } from '../../../domain/searchRanking';
import type { CatalogueItem } from '../../../services/generated';
import { ItemRow } from '../../shared/ItemRow';

const MAX_RESULT_COUNT = 200;

interface SearchResultsProps {
  catalogue: Catalogue;
  search: string;
  onPick: (match: CodeMatch) => void;
}

export function SearchResults({ catalogue, search, onPick }: SearchResultsProps): ReactNode {
  const items = useMemo(
    () => rankSearchResults(catalogue, search, MAX_RESULT_COUNT),
    [catalogue, search],
  );

  // Searching for a roll's number picks that roll.
  function pickItem(item: CatalogueItem): void {
    const text = search.trim().toLowerCase();
    onPick({ item, roll: item.rolls.find(roll => roll.rollNo.toLowerCase().endsWith(text)) });
  }

  return (
    <CardList
      items={items}
      getKey={item => item.variantId}
      renderItem={item => <ItemRow item={item} onPress={() => pickItem(item)} />}
      empty={<NoMatchesState />}
    />
  );
}
