import { createDateFormatters } from './dateFormat';

const { formatDate } = createDateFormatters('Asia/Karachi', 'en');

afterEach(() => jest.useRealTimers());

test.each([
  { today: '2027-01-08', date: '2026-11-24', expected: '24 Nov' },
  { today: '2027-01-08', date: '2026-07-11', expected: '11 Jul 2026' },
  { today: '2027-12-20', date: '2027-01-08', expected: '8 Jan' },
  { today: '2027-12-20', date: '2028-01-19', expected: '19 Jan' },
])('on $today, formatDate returns $expected for $date', ({ today, date, expected }) => {
  jest.useFakeTimers({ now: new Date(today) });

  expect(formatDate(date)).toBe(expected);
});
