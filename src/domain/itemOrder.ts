import type { CatalogueItem } from '../services/generated';

const LETTER_SIZES = ['xxs', 'xs', 's', 'm', 'l', 'xl', 'xxl', 'xxxl'];
const NUMBER_WIDTH = 8;

/** A key that sorts with `<`, since `localeCompare` is too slow for a large catalogue. */
function buildSortKey({ productName, color, size }: CatalogueItem): string {
  const sizeIndex = LETTER_SIZES.indexOf(size?.toLowerCase() ?? '');
  return [productName, color, sizeIndex < 0 ? size : sizeIndex]
    .join('\t')
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
}

function computeOrder(items: CatalogueItem[]): number[] {
  return items
    .map((item, index) => ({ key: buildSortKey(item), index }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ index }) => index);
}

function hasSameSortKey(item: CatalogueItem, other: CatalogueItem | undefined): boolean {
  return item === other || (other !== undefined && buildSortKey(item) === buildSortKey(other));
}

/**
 * Returns a function that sorts items by name, colour and size. It reuses its last order while
 * no name changes, so that a sale on another phone does not sort the catalogue again.
 */
export function createItemSorter(): (items: CatalogueItem[]) => CatalogueItem[] {
  let previousItems: CatalogueItem[] = [];
  let order: number[] = [];
  return items => {
    const isOrderValid =
      items.length === order.length &&
      items.every((item, index) => hasSameSortKey(item, previousItems[index]));
    if (!isOrderValid) order = computeOrder(items);
    previousItems = items;
    return order.map(index => items[index]).filter(item => item !== undefined);
  };
}

export function sortItems(items: CatalogueItem[]): CatalogueItem[] {
  return createItemSorter()(items);
}
