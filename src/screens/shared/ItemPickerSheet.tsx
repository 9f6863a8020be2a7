import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { NoMatchesState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryScreen';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { rankSearchResults } from '../../domain/searchRanking';
import { useCatalogue } from '../../hooks/catalogue';
import type { CatalogueItem } from '../../services/generated';
import { ItemRow } from './ItemRow';

const MAX_RESULT_COUNT = 30;

interface ItemPickerSheetProps {
  /** Whose stock the rows show; by default the current branch's. */
  branchId?: string;
  onPick: (item: CatalogueItem) => void;
  onClose: () => void;
}

export function ItemPickerSheet({ branchId, onPick, onClose }: ItemPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const catalogue = useCatalogue(branchId);
  const [search, setSearch] = useState('');

  function renderResults(): ReactNode {
    if (!catalogue.data) return <QueryFallback query={catalogue} />;
    const items = rankSearchResults(catalogue.data, search, MAX_RESULT_COUNT);
    if (items.length === 0) return <NoMatchesState />;
    return (
      <RowGroup>
        {items.map(item => (
          <ItemRow
            key={item.variantId}
            item={item}
            onPress={() => {
              onClose();
              onPick(item);
            }}
          />
        ))}
      </RowGroup>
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
        />
      }
      onClose={onClose}
    >
      {renderResults()}
    </Sheet>
  );
}
