import { type ComponentProps, Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPagedListEmpty, listPagedItems, type PagedQuery } from '../hooks/paging';
import { Button, type ButtonProps } from './Button';
import { RowGroup } from './Card';
import { EmptyState, type EmptyStateProps, NoMatchesState } from './EmptyState';
import { QueryFallback } from './QueryScreen';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

interface PagedPickerSheetProps<Item> {
  title: string;
  searchField: ComponentProps<typeof SearchField>;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: EmptyStateProps;
  addAction: ButtonProps;
  onClose: () => void;
  /** The sheet that `addAction` opens. */
  children?: ReactNode;
}

/** Searches a server list for one record, and offers to add a new one. */
export function PagedPickerSheet<Item extends { id: string }>(
  props: PagedPickerSheetProps<Item>,
): ReactNode {
  const { title, searchField, query, renderItem, empty, addAction, onClose, children } = props;
  const { t } = useTranslation();

  function renderResults(): ReactNode {
    if (isPagedListEmpty(query)) {
      return searchField.value ? <NoMatchesState /> : <EmptyState {...empty} />;
    }
    const items = listPagedItems(query);
    if (items.length === 0 || (query.isPlaceholderData && query.isPaused)) {
      return <QueryFallback query={query} />;
    }
    return (
      <RowGroup>
        {items.map(item => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t('common.showMore')}
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </RowGroup>
    );
  }

  return (
    <Sheet
      title={title}
      toolbar={<SearchField {...searchField} />}
      footer={<Button variant="secondary" {...addAction} />}
      onClose={onClose}
    >
      {renderResults()}
      {children}
    </Sheet>
  );
}
