import moment from 'moment';

/** A calendar date without a time zone, as YYYY-MM-DD. */
export type IsoDate = string;

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return moment.utc(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** Returns the `dayCount` days that end with `endDate`. */
export function buildDateRange(endDate: IsoDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}
