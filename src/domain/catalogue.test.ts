import { buildItem, buildRoll } from '../../dev/api/records';
import { createCatalogue, findByCode, findItem, mergeItems, searchCatalogue } from './catalogue';

const buildCatalogue = (...items) => mergeItems(createCatalogue(), items, 1);

test.each(['075678164125', '0075678164125'])('findByCode finds a UPC-A variant by %s', code => {
  const item = buildItem({ barcode: '075678164125' });

  expect(findByCode(buildCatalogue(item), code)).toEqual({ item });
});

test('findByCode finds a roll by its number in any case', () => {
  const roll = buildRoll({ rollNo: 'R-0142' });

  expect(findByCode(buildCatalogue(buildItem({ rolls: [roll] })), 'r-0142').roll).toBe(roll);
});

describe.each(['barcode', 'rollNo'])("findByCode with an archived roll's %s", field => {
  const roll = buildRoll();
  const catalogue = buildCatalogue(buildItem({ archived: true, rolls: [roll] }));

  test('finds nothing by default', () => {
    expect(findByCode(catalogue, roll[field])).toBeUndefined();
  });

  test('finds the roll with includesArchived', () => {
    expect(findByCode(catalogue, roll[field], { includesArchived: true }).roll).toBe(roll);
  });
});

test('findByCode forgets a roll that has left the branch', () => {
  const roll = buildRoll();
  const item = buildItem({ rolls: [roll] });

  const catalogue = mergeItems(buildCatalogue(item), [{ ...item, rolls: [] }], 2);

  expect(findByCode(catalogue, roll.barcode)).toBeUndefined();
});

test('a discarded merge does not give two items one index', () => {
  const catalogue = buildCatalogue(buildItem());
  const [lawn, boski] = [buildItem(), buildItem()];
  mergeItems(catalogue, [lawn], 2);

  const merged = mergeItems(catalogue, [boski, lawn], 3);

  expect(findItem(merged, boski.variantId)).toBe(boski);
});

test('searchCatalogue needs every word, in any order', () => {
  const maroon = buildItem({ color: 'Maroon' });

  expect(
    searchCatalogue(buildCatalogue(maroon, buildItem({ color: 'Teal' })), 'maroon SILK'),
  ).toEqual([maroon]);
});

test('searchCatalogue leaves out archived items', () => {
  expect(searchCatalogue(buildCatalogue(buildItem({ archived: true })), 'silk')).toEqual([]);
});
