/** Keeps a branch's catalogue on the phone, downloading only what changed. */
import { type Catalogue, createCatalogue, mergeItems } from '../domain/catalogue';
import type { KeyValueStorage } from '../services/devices/storage';
import { type CatalogueItem, listCatalogueChanges } from '../services/generated';
import { getCachePrefix } from './queryCache';

/** Android cannot read a stored value above 2 MB, and a sale rewrites only its items' pages. */
const PAGE_SIZE = 500;

export interface CatalogueLocation {
  storage: KeyValueStorage;
  memberId: string;
  branchId: string;
}

interface CatalogueHeader {
  revision: number;
  pageCount: number;
}

function getKey({ memberId, branchId }: CatalogueLocation, part: number | 'header'): string {
  return `${getCachePrefix(memberId)}:catalogue:${branchId}:${part}`;
}

export async function loadStoredCatalogue(location: CatalogueLocation): Promise<Catalogue | null> {
  const headerText = await location.storage.getItem(getKey(location, 'header'));
  if (!headerText) return null;
  const { revision, pageCount } = JSON.parse(headerText) as CatalogueHeader;
  const items: CatalogueItem[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const pageText = await location.storage.getItem(getKey(location, pageIndex));
    if (!pageText) return null;
    items.push(...(JSON.parse(pageText) as CatalogueItem[]));
  }
  return mergeItems(createCatalogue(), items, revision);
}

/** Brings `catalogue` up to date. Every page is downloaded before any is applied. */
export async function syncCatalogue(
  location: CatalogueLocation,
  catalogue: Catalogue,
  signal: AbortSignal,
): Promise<Catalogue> {
  const changedItems: CatalogueItem[] = [];
  let base = catalogue;
  let revision = catalogue.revision;
  let hasMore = true;
  while (hasMore) {
    const query = { branchId: location.branchId, sinceRevision: revision };
    const { data: changes } = await listCatalogueChanges({ query, signal });
    if (changes.isReset) base = createCatalogue();
    changedItems.push(...changes.items);
    ({ revision, hasMore } = changes);
  }
  if (revision > 0 && revision === catalogue.revision) return catalogue;

  const merged = mergeItems(base, changedItems, revision);
  await storeChangedPages(location, merged, changedItems);
  return merged;
}

async function storeChangedPages(
  location: CatalogueLocation,
  { items, indexByVariantId, revision }: Catalogue,
  changedItems: CatalogueItem[],
): Promise<void> {
  const header: CatalogueHeader = { revision, pageCount: Math.ceil(items.length / PAGE_SIZE) };
  const entries = { [getKey(location, 'header')]: JSON.stringify(header) };
  for (const { variantId } of changedItems) {
    const pageIndex = Math.floor((indexByVariantId.get(variantId) ?? 0) / PAGE_SIZE);
    const start = pageIndex * PAGE_SIZE;
    entries[getKey(location, pageIndex)] ??= JSON.stringify(items.slice(start, start + PAGE_SIZE));
  }
  await location.storage.setMany(entries);
}
