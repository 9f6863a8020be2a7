import { buildItem } from '../../dev/api/records';
import { createItemSorter } from './itemOrder';

const buildItems = (field, values) => values.map(value => buildItem({ [field]: value }));

test.each([
  ['productName', ['boski', 'Lawn', 'Lawn 9', 'Lawn 10']],
  ['color', ['Ivory', 'Teal']],
  ['size', ['S', 'M', 'L', 'XL']],
  ['size', ['8', '10', '12']],
])('items are sorted by %s as %j', (field, expectedValues) => {
  const items = buildItems(field, expectedValues).reverse();

  const sorted = createItemSorter()(items);

  expect(sorted.map(item => item[field])).toEqual(expectedValues);
});

test('a reused order returns the current quantities', () => {
  const sortItems = createItemSorter();
  const [lawn, boski] = buildItems('productName', ['Lawn', 'Boski']);
  sortItems([lawn, boski]);

  const sorted = sortItems([{ ...lawn, qty: '7.00' }, boski]);

  expect(sorted.map(item => item.qty)).toEqual(['0.00', '7.00']);
});

test('a renamed item is sorted again', () => {
  const sortItems = createItemSorter();
  const [lawn, boski] = buildItems('productName', ['Lawn', 'Boski']);
  sortItems([lawn, boski]);

  const sorted = sortItems([{ ...lawn, productName: 'Ajrak' }, boski]);

  expect(sorted.map(item => item.productName)).toEqual(['Ajrak', 'Boski']);
});
