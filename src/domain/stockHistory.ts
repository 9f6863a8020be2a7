import type { StockMovementRead } from '../services/generated';

/**
 * Whether `movement` writes off pieces or unrolled meters that a transfer had already deducted.
 * The server pairs it with a `transfer_return` of the same quantity, so the stock is unchanged.
 */
export function isOffsetShortage({ kind, rollId }: StockMovementRead): boolean {
  return kind === 'transfer_shortage' && !rollId;
}

/** Returns the pages of one item's history without the returns that only offset a shortage. */
export function omitOffsettingReturns<Page extends { items: StockMovementRead[] }>(
  pages: Page[],
): Page[] {
  const shortages = pages.flatMap(page => page.items).filter(isOffsetShortage);
  const shortTransferIds = new Set(shortages.map(shortage => shortage.documentId));
  return pages.map(page => ({
    ...page,
    items: page.items.filter(
      ({ kind, documentId }) => kind !== 'transfer_return' || !shortTransferIds.has(documentId),
    ),
  }));
}
