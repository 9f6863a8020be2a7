import { buildCsv } from './csv';

test('a byte order mark precedes Urdu and Hindi text', () => {
  expect(buildCsv([['سوتی کپڑا'], ['सूती कपड़ा']])).toBe('\uFEFFسوتی کپڑا\r\nसूती कपड़ा');
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', ' =1', '=1+1\nsecond line'])(
  'the text %j does not run as a formula',
  text => {
    expect(buildCsv([[text]])).toBe(`\uFEFF"'${text}"`);
  },
);

test('markup, commas and quotes stay text in one cell each', () => {
  expect(buildCsv([['<b>&</b>', 'Lawn, 36"']])).toBe('\uFEFF<b>&</b>,"Lawn, 36"""');
});

test('a negative amount stays a number', () => {
  expect(buildCsv([[-1250.5, null, 0]])).toBe('\uFEFF-1250.5,,0');
});
