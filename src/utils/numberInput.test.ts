import { formatMoneyInput, parseNumberInput } from './numberInput';

test.each([
  ['125,000', '125000'],
  ['1,25,000', '125000'],
  ['1,250.50', '1250.5'],
  ['3,5', '3.5'],
  ['0,125', '0.125'],
  [' 3. ', '3'],
  ['.5', '0.5'],
  ['۱۲۵٫۵', '125.5'],
  ['१,२५,०००', '125000'],
])('parseNumberInput reads %s as %s', (text, expected) => {
  expect(parseNumberInput(text)).toBe(expected);
});

test.each(['', 'abc', '1e3', '1.2.3', '1,2,3', '1.250,50', '3 5'])(
  'parseNumberInput rejects "%s"',
  text => {
    expect(parseNumberInput(text)).toBeNull();
  },
);

test.each([
  ['850.00', '850'],
  ['850.50', '850.50'],
  [null, ''],
])('formatMoneyInput shows %s as "%s"', (value, expected) => {
  expect(formatMoneyInput(value)).toBe(expected);
});
