import type { CatalogueItem } from '../services/generated';
import { splitSearchWords } from '../utils/splitSearchWords';
import { type Catalogue, filterItems, type MatchOptions, searchCatalogue } from './catalogue';
import { sortItems } from './itemOrder';

/** Lists matches at the start of a word first, so that "la" finds "lawn" before "black". */
export function rankSearchResults(
  catalogue: Catalogue,
  search: string,
  limit: number,
  options?: MatchOptions,
): CatalogueItem[] {
  const words = splitSearchWords(search);
  const prefixMatches = filterItems(
    catalogue,
    (_, text) => words.every(word => text.startsWith(word) || text.includes(` ${word}`)),
    limit,
    options,
  );
  const allMatches = searchCatalogue(catalogue, search, limit, options);
  return [...new Set([...sortItems(prefixMatches), ...sortItems(allMatches)])].slice(0, limit);
}
