import { hostSchema, portSchema } from './networkAddress';

test.each([
  [' 192.168.1.50 ', '192.168.1.50'],
  ['192.168.001.050', '192.168.1.50'],
  ['۱۹۲.۱۶۸.۱.۵۰', '192.168.1.50'],
  ['printer.local', 'printer.local'],
])('the host "%s" is read as %s', (text, expectedHost) => {
  expect(hostSchema.validateSync(text)).toBe(expectedHost);
});

test.each(['', '192.168.1', '192.168.1.256', '192.168.1.50:9100', 'my printer'])(
  'the host "%s" is refused',
  text => {
    expect(hostSchema.isValidSync(text)).toBe(false);
  },
);

test.each([
  ['9100', true],
  ['65535', true],
  ['65536', false],
  ['0', false],
  ['91.5', false],
])('the port %s has validity %s', (text, isValid) => {
  expect(portSchema.isValidSync(text)).toBe(isValid);
});
