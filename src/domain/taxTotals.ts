import Big from 'big.js';

import type { SlipLineRead } from '../services/generated';

export interface TaxTotal {
  name: string;
  percent: string;
  inclusive: boolean;
  tax: string;
}

/** Sums the tax of `lines` by rate. */
export function listTaxTotals(
  lines: Pick<SlipLineRead, 'taxName' | 'taxPercent' | 'taxInclusive' | 'tax'>[],
): TaxTotal[] {
  const totals = new Map<string, TaxTotal>();
  for (const { taxName: name, taxPercent: percent, taxInclusive: inclusive, tax } of lines) {
    if (name === null) continue;
    const key = [name, percent, inclusive].join();
    const sum = new Big(tax).plus(totals.get(key)?.tax ?? 0);
    totals.set(key, { name, percent, inclusive, tax: sum.toFixed(2) });
  }
  return [...totals.values()];
}
