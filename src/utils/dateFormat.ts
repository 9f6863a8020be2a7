import moment from 'moment';

import { i18n } from '../locales/i18n';
import type { Language } from '../services/generated';
import { addDays, type DateRange, ISO_DATE_FORMAT, type IsoDate } from './dates';

export interface DateFormatters {
  /** The business's date now. */
  getToday: () => IsoDate;
  /** The business's date at `timestamp`. */
  getBusinessDate: (timestamp: string) => IsoDate;
  /** 3 Jan, with the year unless the date is recent or in this year. */
  formatDate: (date: IsoDate) => string;
  /** 3 Jan 2027 */
  formatFullDate: (date: IsoDate) => string;
  /** Today, Yesterday or 3 Jan */
  formatDay: (date: IsoDate) => string;
  /** Friday */
  formatWeekday: (date: IsoDate) => string;
  /** 10 Dec – 8 Jan */
  formatDateRange: (range: DateRange) => string;
  /** 4:12 pm */
  formatTime: (timestamp: string) => string;
  /** Today, 4:12 pm */
  formatDateTime: (timestamp: string) => string;
  /** 3 Jan 2027, 4:12 pm: for paper, where "Today" would go out of date. */
  formatFullDateTime: (timestamp: string) => string;
}

const RECENT_MONTH_COUNT = 3;
const LOCALES: Record<Language, string> = { en: 'en-GB', ur: 'ur-PK', hi: 'hi-IN' };

export function createDateFormatters(zoneName: string, language: Language): DateFormatters {
  // Hermes on iOS has rejected India's zone under its current name (facebook/hermes#1607).
  const timeZone = zoneName === 'Asia/Kolkata' ? 'Asia/Calcutta' : zoneName;
  const t = i18n.getFixedT(language);
  const locale = LOCALES[language];
  const dayOptions = { timeZone: 'UTC', day: 'numeric', month: 'short' } as const;
  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const yearFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { timeZone: 'UTC', weekday: 'long' });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h12',
  });
  const numericFormat = new Intl.DateTimeFormat('en-US', { timeZone });

  const getBusinessDate = (timestamp: string | number): IsoDate =>
    moment(numericFormat.format(new Date(timestamp)), 'M/D/YYYY').format(ISO_DATE_FORMAT);
  const getToday = (): IsoDate => getBusinessDate(Date.now());
  const formatFullDate = (date: IsoDate): string => yearFormat.format(new Date(date));
  // A caption must not wrap between 4:12 and pm.
  const formatTime = (timestamp: string): string =>
    timeFormat.format(new Date(timestamp)).replace(/\s/g, '\u00A0');

  function formatDate(date: IsoDate): string {
    const today = moment(getToday());
    const isRecent = Math.abs(today.diff(date, 'months')) < RECENT_MONTH_COUNT;
    return isRecent || today.isSame(date, 'year')
      ? dayFormat.format(new Date(date))
      : formatFullDate(date);
  }

  function formatDay(date: IsoDate): string {
    const today = getToday();
    if (date === today) return t('common.today');
    return date === addDays(today, -1) ? t('common.yesterday') : formatDate(date);
  }

  function formatDateRange({ startDate, endDate }: DateRange): string {
    if (startDate === endDate) return formatDate(endDate);
    const isSameYear = moment(startDate).isSame(endDate, 'year');
    const startText = isSameYear ? dayFormat.format(new Date(startDate)) : formatDate(startDate);
    return `${startText} – ${formatDate(endDate)}`;
  }

  function joinDateAndTime(timestamp: string, format: (date: IsoDate) => string): string {
    const date = format(getBusinessDate(timestamp));
    return t('common.dateAndTime', { date, time: formatTime(timestamp) });
  }

  return {
    getToday,
    getBusinessDate,
    formatDate,
    formatFullDate,
    formatDay,
    formatTime,
    formatWeekday: date => weekdayFormat.format(new Date(date)),
    formatDateRange,
    formatDateTime: timestamp => joinDateAndTime(timestamp, formatDay),
    formatFullDateTime: timestamp => joinDateAndTime(timestamp, formatFullDate),
  };
}
