import type Big from 'big.js';

import type { CatalogueItem, ItemSummary } from '../services/generated';
import { sumDecimals } from '../utils/decimal';
import { joinParts } from '../utils/formatters';

/** Raw silk · Maroon, or Kurta · Ivory · M */
export function getItemName(item: Pick<ItemSummary, 'productName' | 'color' | 'size'>): string {
  return joinParts(item.productName, item.color, item.size);
}

/** Sums the pieces or unrolled meters and the meters on rolls. */
export function computeTotalQty(item: CatalogueItem): Big {
  return sumDecimals([item.qty, ...item.rolls.map(roll => roll.remainingMeters)]);
}

/** Leaves out a catalogue item's stock and rolls, which a stored draft does not need. */
export function summarizeItem(item: ItemSummary): ItemSummary {
  const { variantId, productId, productName, unit, size, color, swatchColor, barcode } = item;
  return { variantId, productId, productName, unit, size, color, swatchColor, barcode };
}
