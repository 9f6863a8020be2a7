import fc from 'fast-check';

import vectors from '../../test-data/pricing_vectors.json';
import { exceedsDiscountCap, priceSlip } from './pricing';

const SEEDED = { seed: 1, numRuns: 200 };

const buildDecimal = max => fc.integer({ min: 0, max: max * 100 }).map(n => (n / 100).toFixed(2));
const pricingLines = fc.array(
  fc.record({
    qty: buildDecimal(200),
    unitPrice: buildDecimal(20000),
    discountPercent: buildDecimal(100),
    taxPercent: buildDecimal(30),
    taxInclusive: fc.boolean(),
  }),
  { minLength: 1, maxLength: 6 },
);

test.each(vectors)('priceSlip $name', ({ lines, slipDiscount, expected }) => {
  const priced = priceSlip(lines, slipDiscount);

  expect({
    subtotal: priced.subtotal.toFixed(2),
    discountTotal: priced.discountTotal.toFixed(2),
    taxTotal: priced.taxTotal.toFixed(2),
    total: priced.total.toFixed(2),
    lineTotals: priced.lines.map(line => line.lineTotal.toFixed(2)),
  }).toEqual(expected);
});

test('the parts of a slip discount sum to it exactly', () => {
  const property = fc.property(pricingLines, buildDecimal(1), (lines, fraction) => {
    const { subtotal, discountTotal } = priceSlip(lines);
    const discount = subtotal.minus(discountTotal).times(fraction).toFixed(2);

    const priced = priceSlip(lines, { discount });

    expect(priced.discountTotal.minus(discountTotal).toFixed(2)).toBe(discount);
  });

  fc.assert(property, SEEDED);
});

test('a target total is never exceeded', () => {
  const property = fc.property(pricingLines, buildDecimal(1), (lines, fraction) => {
    const targetTotal = priceSlip(lines).total.times(fraction).toFixed(2);

    expect(priceSlip(lines, { targetTotal }).total.lte(targetTotal)).toBe(true);
  });

  fc.assert(property, SEEDED);
});

test('a line or slip discount of exactly the cap never exceeds it', () => {
  fc.assert(
    fc.property(pricingLines, generatedLines => {
      const lines = generatedLines.map(({ qty, unitPrice }) => ({ qty, unitPrice }));
      const discount = { discountPercent: '12.5' };
      const slips = [
        priceSlip(lines, discount),
        priceSlip(lines.map(line => ({ ...line, ...discount }))),
      ];

      expect(slips.some(slip => exceedsDiscountCap(slip.lines, '12.5'))).toBe(false);
    }),
    SEEDED,
  );
});

test('a discount one cent above the cap exceeds it', () => {
  expect(exceedsDiscountCap([{ lineTotal: '899.99', discount: '100.01' }], '10')).toBe(true);
});
