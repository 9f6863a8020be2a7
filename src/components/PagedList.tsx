import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPagedItems, type PagedQuery } from '../hooks/paging';
import { hasErrorCode } from '../services/apiErrors';
import { Button } from './Button';
import { CardList, type CardListProps } from './CardList';
import { EmptyState, type EmptyStateProps, NoMatchesState } from './EmptyState';
import { QueryFallback } from './QueryScreen';

interface PagedListProps<Item> extends Pick<
  CardListProps<Item>,
  'renderItem' | 'layout' | 'header'
> {
  query: PagedQuery<Item>;
  empty: EmptyStateProps;
  /** With a search or filter, an empty list reads "No matches". */
  isFiltered?: boolean;
}

/** A server list with its loading, empty, failed and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  isFiltered = false,
  header,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const isAllowed = !hasErrorCode(query.error, 'not_allowed');
  // Offline, the rows of the previous filter must not pass for those of the current one.
  const isUnavailable = (query.isPlaceholderData && query.isPaused) || !isAllowed;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderEmpty(): ReactNode {
    if (!query.data || query.isPlaceholderData || isUnavailable)
      return <QueryFallback query={query} />;
    return isFiltered ? <NoMatchesState /> : <EmptyState {...empty} />;
  }

  return (
    <CardList
      {...listProps}
      header={isAllowed && header}
      items={isUnavailable ? [] : listPagedItems(query)}
      getKey={item => item.id}
      empty={renderEmpty()}
      onEndReached={loadNextPage}
      footer={
        query.hasNextPage && (
          <Button
            variant="text"
            label={t('common.showMore')}
            isLoading={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        )
      }
    />
  );
}
