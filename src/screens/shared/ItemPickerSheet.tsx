import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { NoMatchesState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryScreen';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { findByCode, type MatchOptions } from '../../domain/catalogue';
import { rankSearchResults } from '../../domain/searchRanking';
import { useCatalogue } from '../../hooks/catalogue';
import type { CatalogueItem } from '../../services/generated';
import { ItemRow } from './ItemRow';
import { NoProductsState } from './NoProductsState';

const PAGE_SIZE = 30;

interface ItemPickerSheetProps extends MatchOptions {
  /** Whose stock the rows show; by default the current branch's. */
  branchId?: string;
  /** For a screen about costs, where the selling price would be read as one. */
  hidesPrice?: boolean;
  onPick: (item: CatalogueItem) => void;
  onClose: () => void;
}

export function ItemPickerSheet({
  branchId,
  hidesPrice,
  includesArchived,
  onPick,
  onClose,
}: ItemPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const catalogue = useCatalogue(branchId);
  const [search, setSearch] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function pickItem(item: CatalogueItem): void {
    onClose();
    onPick(item);
  }

  // A handheld scanner types into the search field while that has the focus.
  function submitSearch(text: string): void {
    const match = catalogue.data && findByCode(catalogue.data, text, { includesArchived });
    if (match) pickItem(match.item);
  }

  function renderResults(): ReactNode {
    if (!catalogue.data) return <QueryFallback query={catalogue} />;
    if (catalogue.data.items.length === 0) return <NoProductsState onNavigate={onClose} />;
    const items = rankSearchResults(catalogue.data, search, visibleCount + 1, { includesArchived });
    if (items.length === 0) return <NoMatchesState />;
    return (
      <>
        <RowGroup>
          {items.slice(0, visibleCount).map(item => (
            <ItemRow
              key={item.variantId}
              item={item}
              hidesPrice={hidesPrice}
              onPress={() => pickItem(item)}
            />
          ))}
        </RowGroup>
        {items.length > visibleCount && (
          <Button
            variant="text"
            label={t('common.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      title={t('common.chooseItem')}
      toolbar={
        <SearchField
          placeholder={t('common.searchItems')}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={event => submitSearch(event.nativeEvent.text)}
        />
      }
      onClose={onClose}
    >
      {renderResults()}
    </Sheet>
  );
}
