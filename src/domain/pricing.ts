/** Slip arithmetic for drafts. The server prices each slip; the same vectors check both. */
import Big, { type BigSource } from 'big.js';

import { computePercentage, roundAmount, sumDecimals, ZERO } from '../utils/decimal';

export interface LineDiscount {
  discount?: string | null;
  discountPercent?: string | null;
}

export interface SlipDiscount extends LineDiscount {
  targetTotal?: string | null;
}

export interface PricingLine extends LineDiscount {
  qty: string;
  unitPrice: string;
  taxPercent?: string;
  taxInclusive?: boolean;
}

export interface PricedLine {
  /** Before any discount. */
  amount: Big;
  discount: Big;
  lineTotal: Big;
  tax: Big;
  totalWithTax: Big;
}

export interface PricedSlip {
  lines: PricedLine[];
  subtotal: Big;
  discountTotal: Big;
  taxTotal: Big;
  total: Big;
}

export type DiscountedLine = Record<'lineTotal' | 'discount', BigSource>;

export function priceSlip(lines: PricingLine[], slipDiscount: SlipDiscount = {}): PricedSlip {
  const lineTotals = lines.map(line => priceLine(line).lineTotal);
  const discount = slipDiscount.targetTotal
    ? findDiscountForTotal(lines, lineTotals, slipDiscount.targetTotal)
    : computeDiscount(sumDecimals(lineTotals), slipDiscount);
  return priceWithDiscount(lines, lineTotals, discount);
}

export function priceLine(line: PricingLine, allocatedDiscount: Big = ZERO): PricedLine {
  const amount = roundAmount(new Big(line.qty).times(line.unitPrice));
  const discount = computeDiscount(amount, line).plus(allocatedDiscount);
  const lineTotal = amount.minus(discount);
  const taxPercent = new Big(line.taxPercent ?? 0);
  if (line.taxInclusive) {
    const tax = roundAmount(lineTotal.times(taxPercent).div(taxPercent.plus(100)));
    return { amount, discount, lineTotal, tax, totalWithTax: lineTotal };
  }
  const tax = computePercentage(lineTotal, taxPercent);
  return { amount, discount, lineTotal, tax, totalWithTax: lineTotal.plus(tax) };
}

/** The cap is `capPercent` taken per line or per slip, whichever rounds higher. */
export function exceedsDiscountCap(lines: DiscountedLine[], capPercent: string): boolean {
  const amounts = lines.map(line => new Big(line.lineTotal).plus(line.discount));
  const discountTotal = sumDecimals(lines.map(line => line.discount));
  return (
    discountTotal.gt(sumDecimals(amounts.map(amount => computePercentage(amount, capPercent)))) &&
    discountTotal.gt(computePercentage(sumDecimals(amounts), capPercent))
  );
}

function computeDiscount(amount: Big, entered: LineDiscount): Big {
  return entered.discountPercent
    ? computePercentage(amount, entered.discountPercent)
    : new Big(entered.discount ?? 0);
}

function priceWithDiscount(lines: PricingLine[], lineTotals: Big[], discount: Big): PricedSlip {
  const shares = allocateAmount(discount, lineTotals);
  const priced = lines.map((line, index) => priceLine(line, shares[index]));
  return {
    lines: priced,
    subtotal: sumDecimals(priced.map(line => line.amount)),
    discountTotal: sumDecimals(priced.map(line => line.discount)),
    taxTotal: sumDecimals(priced.map(line => line.tax)),
    total: sumDecimals(priced.map(line => line.totalWithTax)),
  };
}

/** Returns the smallest slip discount that brings the total to `targetTotal` or below. */
function findDiscountForTotal(lines: PricingLine[], lineTotals: Big[], targetTotal: string): Big {
  let lowCents = 0;
  let highCents = sumDecimals(lineTotals).times(100).toNumber();
  while (lowCents < highCents) {
    const cents = Math.floor((lowCents + highCents) / 2);
    if (priceWithDiscount(lines, lineTotals, new Big(cents).div(100)).total.lte(targetTotal)) {
      highCents = cents;
    } else {
      lowCents = cents + 1;
    }
  }
  return new Big(lowCents).div(100);
}

/** Splits `amount` by `weights`. Leftover cents go to the largest remainders, earliest first. */
function allocateAmount(amount: Big, weights: Big[]): Big[] {
  const totalWeight = sumDecimals(weights);
  if (amount.eq(0) || totalWeight.eq(0)) return weights.map(() => ZERO);
  const amountCents = amount.times(100);
  const parts = weights.map(weight => {
    const remainder = amountCents.times(weight).mod(totalWeight);
    return { remainder, cents: amountCents.times(weight).minus(remainder).div(totalWeight) };
  });
  const leftoverCount = amountCents.minus(sumDecimals(parts.map(part => part.cents))).toNumber();
  const partsByRemainder = [...parts].sort((first, second) =>
    second.remainder.cmp(first.remainder),
  );
  for (const part of partsByRemainder.slice(0, leftoverCount)) {
    part.cents = part.cents.plus(1);
  }
  return parts.map(part => part.cents.div(100));
}
