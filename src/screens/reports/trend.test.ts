import Big from 'big.js';

import { buildDateRange } from '../../utils/dates';
import {
  buildSeries,
  computeAxisTicks,
  computePercentChange,
  getPreviousRange,
  listDateLabels,
} from './trend';

function buildUniformSeries(dayCount, measure) {
  const days = Array(dayCount).fill({ revenue: '0.10', slipCount: 1, meters: '2.50', pieces: '3' });
  return buildSeries(buildDateRange('2026-12-31', dayCount), days, measure);
}

test('the previous range has the same length and ends the day before', () => {
  expect(getPreviousRange({ startDate: '2026-03-01', endDate: '2026-03-07' })).toEqual({
    startDate: '2026-02-22',
    endDate: '2026-02-28',
  });
});

test('30 days have a point each', () => {
  const { points } = buildUniformSeries(30, 'meters');

  expect(points).toHaveLength(30);
  expect(points[0]).toEqual({ range: buildDateRange('2026-12-02', 1), value: new Big('2.5') });
});

test('a year is drawn in whole weeks that end on its last day', () => {
  const { points } = buildUniformSeries(365, 'revenue');

  expect(points.map(point => point.value.toString())).toEqual(Array(52).fill('0.7'));
  expect(points.at(-1).range).toEqual({ startDate: '2026-12-25', endDate: '2026-12-31' });
});

test('the total includes the days that fill no week', () => {
  expect(buildUniformSeries(365, 'slipCount').total.value.toNumber()).toBe(365);
});

test.each([
  ['1084', '1000', '8.4'],
  ['0', '50', '-100'],
  ['50', '0', undefined],
  ['50', '-10', undefined],
])('%s after %s is a change of %s percent', (current, previous, expected) => {
  expect(computePercentChange(new Big(current), new Big(previous))?.toString()).toBe(expected);
});

test.each([
  [
    [0, 0],
    [1, 0],
  ],
  [[3], [4, 2, 0]],
  [
    [90_000, 240_000],
    [300_000, 150_000, 0],
  ],
  [
    [-500, 3500],
    [4000, 2000, 0, -2000],
  ],
])('the axis for %j is %j', (values, expected) => {
  expect(computeAxisTicks(values)).toEqual(expected);
});

test.each([
  [300, ['2026-12-25', '2026-12-28', '2026-12-31']],
  [200, ['2026-12-25', '2026-12-31']],
])('a date axis of width %d has only the labels that fit', (axisWidth, expectedLabels) => {
  const { points } = buildUniformSeries(7, 'revenue');

  expect(listDateLabels(points, date => date, axisWidth)).toEqual(expectedLabels);
});
