/** Prices a draft from the phone's copy of the catalogue. */
import Big from 'big.js';

import type { CatalogueItem, CatalogueRoll, TaxRateRead } from '../services/generated';
import { clampToZero, sumDecimals } from '../utils/decimal';
import { type Catalogue, findItem } from './catalogue';
import { type PricedSlip, priceLine, priceSlip, type PricingLine } from './pricing';
import type { DraftLine, SlipDraft } from './slipDraft';

export interface DraftRow {
  line: DraftLine;
  item: CatalogueItem;
  pricingLine: PricingLine;
  /** After the line's own discount, and before the slip's. */
  lineTotal: Big;
}

export interface PricedDraft extends PricedSlip {
  rows: DraftRow[];
}

/** A roll or, without `roll`, an item's pieces or unrolled meters. */
export interface StockSource {
  roll: CatalogueRoll | null;
  available: Big;
}

/** `taxRates` are those that the branch charges. */
export function priceDraft(
  draft: Pick<SlipDraft, 'lines' | 'slipDiscount'>,
  catalogue: Catalogue,
  taxRates: TaxRateRead[],
): PricedDraft {
  const rows = draft.lines.flatMap(line => {
    const item = findItem(catalogue, line.variantId);
    if (!item) return [];
    const taxRate = taxRates.find(({ id }) => id === item.taxRateId);
    const pricingLine = {
      ...line,
      unitPrice: item.price,
      taxPercent: taxRate?.percent,
      taxInclusive: taxRate?.inclusive,
    };
    return [{ line, item, pricingLine, lineTotal: priceLine(pricingLine).lineTotal }];
  });
  const pricingLines = rows.map(row => row.pricingLine);
  return { ...priceSlip(pricingLines, draft.slipDiscount), rows };
}

/** Lists what `item` can be taken from, less what `lines` already take. */
export function listStockSources(item: CatalogueItem, lines: DraftLine[]): StockSource[] {
  const buildSource = (roll: CatalogueRoll | null): StockSource => {
    const taken = sumLineQty(lines, item.variantId, roll?.id ?? null);
    return {
      roll,
      available: clampToZero(new Big(roll?.remainingMeters ?? item.qty).minus(taken)),
    };
  };
  const hasLevel = item.rolls.length === 0 || new Big(item.qty).gt(0);
  return [...item.rolls, ...(hasLevel ? [null] : [])].map(buildSource);
}

export function sumLineQty(
  lines: Pick<DraftLine, 'variantId' | 'rollId' | 'qty'>[],
  variantId: string,
  rollId: string | null,
): Big {
  const matches = lines.filter(line => line.variantId === variantId && line.rollId === rollId);
  return sumDecimals(matches.map(line => line.qty));
}

/** Returns the items that `rows` cut from more than one dye lot, whose shades may differ. */
export function findMixedDyeLots(rows: DraftRow[]): CatalogueItem[] {
  const lotsByItem = new Map<CatalogueItem, Set<string>>();
  for (const { item, line } of rows) {
    const dyeLot = item.rolls.find(roll => roll.id === line.rollId)?.dyeLot;
    if (dyeLot) lotsByItem.set(item, new Set(lotsByItem.get(item)).add(dyeLot));
  }
  return [...lotsByItem].filter(([, lots]) => lots.size > 1).map(([item]) => item);
}
