import { i18n } from '../../locales/i18n';
import { createFormatters } from '../../utils/formatters';
import { describeTimeSpan, getCountOutcome, listCashLines, sumRemovedCash } from './statement';

const t = i18n.getFixedT('en');
const format = createFormatters({ currency: 'PKR', timeZone: 'Asia/Karachi' }, 'en');

test.each([
  ['-0.01', 'short'],
  ['0.00', 'balanced'],
  ['0.01', 'over'],
])('a difference of %s is %s', (difference, expectedOutcome) => {
  expect(getCountOutcome(difference)).toBe(expectedOutcome);
});

test('cash lines omit terms of zero, except the float and sales', () => {
  const cashTotals = {
    openingFloat: '500.00',
    sales: '0.00',
    repayments: '0.00',
    paidIn: '0.00',
    refunds: '0.00',
    paidOut: '0.00',
    expenses: '-120.00',
    supplierPayments: '0.00',
    bankDeposits: '0.00',
  };

  const lines = listCashLines({ cashTotals, expectedCash: '380.00', countedCash: '0.00' }, t);

  expect(lines.map(({ label, amount }) => [label, amount])).toEqual([
    ['Opening float', '500.00'],
    ['Cash sales, less change', '0.00'],
    ['Expenses', '-120.00'],
    ['Expected', '380.00'],
    ['Counted', '0.00'],
  ]);
});

test('removed cash ignores shifts that are still open', () => {
  const shifts = [
    { countedCash: '2450.00', retainedCash: '500.00' },
    { countedCash: null, retainedCash: null },
  ];

  expect(sumRemovedCash(shifts).toFixed(2)).toBe('1950.00');
});

test.each([
  ['2025-03-19T16:00:00Z', /^19 Mar 2025, 10:00\sam to 9:00\spm$/],
  ['2025-03-19T21:00:00Z', /^19 Mar 2025, 10:00\sam to 20 Mar 2025, 2:00\sam$/],
])('a time span that ends at %s names each business date once', (closedAt, expectedPattern) => {
  const shift = { businessDate: '2025-03-19', openedAt: '2025-03-19T05:00:00Z', closedAt };

  expect(describeTimeSpan(shift, t, format)).toMatch(expectedPattern);
});
