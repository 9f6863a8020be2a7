/** One branch's catalogue as the phone holds it, indexed for search and scanning. */
import type { CatalogueItem, CatalogueRoll } from '../services/generated';
import { convertToLatinDigits } from '../utils/numberInput';
import { splitSearchWords } from '../utils/splitSearchWords';

export interface Catalogue {
  revision: number;
  /** Archived items stay, so that an item's index never changes. */
  items: CatalogueItem[];
  searchTexts: string[];
  indexByVariantId: Map<string, number>;
  indexByCode: Map<string, number>;
}

export interface CodeMatch {
  item: CatalogueItem;
  roll?: CatalogueRoll;
}

export interface MatchOptions {
  /** An archived item is not on sale, but may still have stock. */
  includesArchived?: boolean;
}

export function createCatalogue(): Catalogue {
  return {
    revision: 0,
    items: [],
    searchTexts: [],
    indexByVariantId: new Map(),
    indexByCode: new Map(),
  };
}

/** A 12-digit UPC-A code and its 13-digit form with a leading zero are the same code. */
export function normalizeBarcode(code: string): string {
  return /^\d{12}$/.test(code) ? `0${code}` : code;
}

/**
 * Returns `catalogue` with `changedItems` added or replaced. The result shares the two index
 * maps with `catalogue`, because copying them after every sale is slow in a large shop.
 */
export function mergeItems(
  catalogue: Catalogue,
  changedItems: CatalogueItem[],
  revision: number,
): Catalogue {
  const { indexByVariantId, indexByCode } = catalogue;
  const items = catalogue.items.slice();
  const searchTexts = catalogue.searchTexts.slice();
  for (const item of changedItems) {
    // The map is ahead of `items` after a merge whose query was cancelled.
    const index = indexByVariantId.get(item.variantId) ?? indexByVariantId.size;
    items[index] = item;
    searchTexts[index] = buildSearchText(item);
    indexByVariantId.set(item.variantId, index);
    for (const { barcode } of [item, ...item.rolls]) {
      indexByCode.set(normalizeBarcode(barcode), index);
    }
  }
  return { revision, items, searchTexts, indexByVariantId, indexByCode };
}

function buildSearchText(item: CatalogueItem): string {
  const { productName, color, size, fabricType, brand, barcode, rolls } = item;
  const rollNumbers = rolls.map(roll => roll.rollNo).join(' ');
  return [productName, color, size, fabricType, brand, barcode, rollNumbers]
    .join(' ')
    .toLowerCase();
}

export function findItem(catalogue: Catalogue, variantId: string): CatalogueItem | undefined {
  return catalogue.items[catalogue.indexByVariantId.get(variantId) ?? -1];
}

/** Returns the first `limit` items that hold every word of `search`. */
export function searchCatalogue(
  catalogue: Catalogue,
  search: string,
  limit = Infinity,
  options?: MatchOptions,
): CatalogueItem[] {
  const words = splitSearchWords(search);
  return filterItems(
    catalogue,
    (_, text) => words.every(word => text.includes(word)),
    limit,
    options,
  );
}

/** Returns the first `limit` items for which `isMatch` holds, by default only those on sale. */
export function filterItems(
  { items, searchTexts }: Catalogue,
  isMatch: (item: CatalogueItem, searchText: string) => boolean,
  limit: number,
  { includesArchived = false }: MatchOptions = {},
): CatalogueItem[] {
  const matches = [];
  for (let index = 0; index < items.length && matches.length < limit; index++) {
    const item = items[index];
    if (item && (includesArchived || !item.archived) && isMatch(item, searchTexts[index] ?? '')) {
      matches.push(item);
    }
  }
  return matches;
}

/** Finds what a scanned barcode or a typed roll number stands for. */
export function findByCode(
  catalogue: Catalogue,
  text: string,
  options: MatchOptions = {},
): CodeMatch | undefined {
  const code = convertToLatinDigits(text.trim());
  return (
    findByBarcode(catalogue, normalizeBarcode(code), options) ??
    findByRollNumber(catalogue, code, options)
  );
}

function findByBarcode(
  catalogue: Catalogue,
  code: string,
  options: MatchOptions,
): CodeMatch | undefined {
  const item = catalogue.items[catalogue.indexByCode.get(code) ?? -1];
  if (!item || (item.archived && !options.includesArchived)) return undefined;
  if (normalizeBarcode(item.barcode) === code) return { item };
  // The index keeps the codes of rolls that have since been used up or sent away.
  const roll = item.rolls.find(({ barcode }) => normalizeBarcode(barcode) === code);
  return roll && { item, roll };
}

function findByRollNumber(
  catalogue: Catalogue,
  code: string,
  options: MatchOptions,
): CodeMatch | undefined {
  const search = code.toLowerCase();
  const items = filterItems(catalogue, (_, text) => text.includes(search), Infinity, options);
  for (const item of items) {
    const roll = item.rolls.find(({ rollNo }) => rollNo.toLowerCase() === search);
    if (roll) return { item, roll };
  }
  return undefined;
}
