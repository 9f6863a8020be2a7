import { buildItem } from '../../dev/api/records';
import { createCatalogue, mergeItems } from './catalogue';
import { rankSearchResults } from './searchRanking';

const chiffon = buildItem({ productName: 'Chiffon', color: 'Black' });
const lawn = buildItem({ productName: 'Printed lawn' });
const catalogue = mergeItems(createCatalogue(), [chiffon, lawn], 1);

test('a match at the start of a word ranks first', () => {
  expect(rankSearchResults(catalogue, 'la', 10)).toEqual([lawn, chiffon]);
});

test('the limit drops matches inside a word first', () => {
  expect(rankSearchResults(catalogue, 'la', 1)).toEqual([lawn]);
});
