import type Big from 'big.js';

import type { DaySales } from '../../services/generated';
import {
  addDays,
  buildDateRange,
  countDaysBetween,
  type DateRange,
  type IsoDate,
} from '../../utils/dates';
import { sumDecimals } from '../../utils/decimal';
import { splitIntoChunks } from '../../utils/splitIntoChunks';

export const MEASURES = ['revenue', 'slipCount', 'meters', 'pieces'] as const;

export type Measure = (typeof MEASURES)[number];

export interface TrendPoint {
  range: DateRange;
  value: Big;
}

export interface TrendSeries {
  total: TrendPoint;
  points: TrendPoint[];
}

const MAX_POINT_COUNT = 62;
const DAYS_PER_WEEK = 7;
/** An estimate for the caption font, in points. */
const LABEL_CHARACTER_WIDTH = 8;
const TICK_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

export function countDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns the range of the same length that ends on the day before `range`. */
export function getPreviousRange(range: DateRange): DateRange {
  return buildDateRange(addDays(range.startDate, -1), countDays(range));
}

/** A long range is grouped in whole weeks, so that each point has the same weekdays. */
export function computeDaysPerPoint(dayCount: number): number {
  if (dayCount <= MAX_POINT_COUNT) return 1;
  return DAYS_PER_WEEK * Math.ceil(dayCount / DAYS_PER_WEEK / MAX_POINT_COUNT);
}

/**
 * Sums `measure` over `days`, which has one row for each day of `range`. The oldest days that do
 * not fill a group count only in the total, since a short group would be drawn as a fall in sales.
 */
export function buildSeries(range: DateRange, days: DaySales[], measure: Measure): TrendSeries {
  const values = days.map(day => day[measure]);
  const groupSize = computeDaysPerPoint(days.length);
  const offset = days.length % groupSize;
  return {
    total: { range, value: sumDecimals(values) },
    points: splitIntoChunks(values.slice(offset), groupSize).map((group, index) => {
      const startDate = addDays(range.startDate, offset + index * groupSize);
      const endDate = addDays(startDate, groupSize - 1);
      return { range: { startDate, endDate }, value: sumDecimals(group) };
    }),
  };
}

/** Returns null unless `previous` is positive. */
export function computePercentChange(current: Big, previous: Big): Big | null {
  return previous.gt(0) ? current.div(previous).minus(1).times(100).round(1) : null;
}

/** Returns evenly spaced whole numbers, the largest first, that span `values` and include zero. */
export function computeAxisTicks(values: number[]): number[] {
  const maximum = Math.max(1, ...values);
  const minimum = Math.min(0, ...values);
  const minStep = (maximum - minimum) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = TICK_STEP_FACTORS.map(factor => factor * magnitude);
  const step = steps.find(size => size >= minStep && Number.isInteger(size)) ?? 10 * magnitude;
  const topIndex = Math.ceil(maximum / step);
  const tickCount = topIndex - Math.floor(minimum / step) + 1;
  return Array.from({ length: tickCount }, (_, index) => (topIndex - index) * step);
}

/** Returns the labels of the first and last date, and of the middle one if all fit `axisWidth`. */
export function listDateLabels(
  points: TrendPoint[],
  formatDate: (date: IsoDate) => string,
  axisWidth: number,
): string[] {
  const dates = points.flatMap(({ range }) => [range.startDate, range.endDate]);
  const formatDatesAt = (indexes: number[]): string[] =>
    [...new Set(dates.filter((_, index) => indexes.includes(index)))].map(formatDate);
  const labels = formatDatesAt([0, points.length, dates.length - 1]);
  const labelsWidth = labels.join('').length * LABEL_CHARACTER_WIDTH;
  return labelsWidth <= axisWidth ? labels : formatDatesAt([0, dates.length - 1]);
}
