import { createFormatters, joinParts } from './formatters';

const pakistan = createFormatters({ currency: 'PKR', timeZone: 'Asia/Karachi' }, 'en');
const india = createFormatters({ currency: 'INR', timeZone: 'Asia/Kolkata' }, 'en');

test('formatMoney groups INR in lakhs', () => {
  expect(india.formatMoney('125000')).toBe('₹1,25,000.00');
});

test('formatMoney puts the minus sign before the currency', () => {
  expect(pakistan.formatMoney('-50')).toBe('−Rs\u00A050.00');
});

test.each([
  ['14625.00', '14,625'],
  ['14625.50', '14,625.50'],
])('formatShortAmount shows %s as %s', (value, expected) => {
  expect(pakistan.formatShortAmount(value)).toBe(expected);
});

test.each([
  ['', '₹0'],
  ['125000', '₹1,25,000'],
  ['1500.', '₹1,500.'],
  ['1500.0', '₹1,500.0'],
])('formatTypedMoney shows "%s" as %s', (text, expected) => {
  expect(india.formatTypedMoney(text)).toBe(expected);
});

test.each([
  ['46.50', 'meter', '46.5\u00A0m'],
  ['1.00', 'piece', '1 piece'],
  ['2.00', 'piece', '2 pieces'],
])('formatQty shows %s of unit %s as %s', (value, unit, expected) => {
  expect(pakistan.formatQty(value, unit)).toBe(expected);
});

test('getBusinessDate uses the time zone of the business', () => {
  expect(pakistan.getBusinessDate('2026-03-19T21:00:00Z')).toBe('2026-03-20');
});

test.each([
  ['2020-11-11', '2020-12-10', '11 Nov – 10 Dec 2020'],
  ['2020-12-11', '2021-01-09', '11 Dec 2020 – 9 Jan 2021'],
])('formatDateRange names each year of %s to %s once', (startDate, endDate, expected) => {
  expect(pakistan.formatDateRange({ startDate, endDate })).toBe(expected);
});

test('formatTime shows noon as 12', () => {
  expect(pakistan.formatTime('2026-03-19T07:05:00Z')).toMatch(/^12:05\spm$/);
});

test('joinParts adds no direction controls to Latin parts', () => {
  expect(joinParts('Raw silk', null, '', 'Maroon')).toBe('Raw silk · Maroon');
});

test('joinParts isolates every part when one is in Urdu', () => {
  expect(joinParts('نور', '3 items')).toBe('\u2068نور\u2069 · \u20683 items\u2069');
});

test('joinParts gives the same result for nested and flat Urdu parts', () => {
  expect(joinParts(joinParts('تھان', 'لاٹ'), 'باقی')).toBe(joinParts('تھان', 'لاٹ', 'باقی'));
});
