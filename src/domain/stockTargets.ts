import type { ItemSummary, RollSummary, Unit } from '../services/generated';
import { type Catalogue, findItem } from './catalogue';

/** A roll or, without one, an item's pieces or unrolled meters. */
export interface StockTarget {
  item: ItemSummary;
  roll?: RollSummary | null;
}

export interface StockQuantity extends StockTarget {
  qty: string;
}

export function getTargetId({ item, roll }: StockTarget): string {
  return roll?.id ?? item.variantId;
}

/** Returns `lines` as `formatQtyTotals` takes them. */
export function listUnitQuantities(lines: StockQuantity[]): { qty: string; unit: Unit }[] {
  return lines.map(({ qty, item }) => ({ qty, unit: item.unit }));
}

/** Returns what the catalogue's branch has of `target`: 0 for a roll that is not on sale there. */
export function getAvailableQty(catalogue: Catalogue, { item, roll }: StockTarget): string {
  const stocked = findItem(catalogue, item.variantId);
  const qty = roll
    ? stocked?.rolls.find(({ id }) => id === roll.id)?.remainingMeters
    : stocked?.qty;
  return qty ?? '0';
}
