import { addFieldMatch } from './mapping';

test('a choice replaces the earlier ones for its field and for its column', () => {
  const mapping = [
    { field: 'price', columnIndex: 1 },
    { field: 'cost', columnIndex: 2 },
  ];
  const choice = { field: 'price', columnIndex: 2 };

  expect(addFieldMatch(mapping, choice)).toEqual([choice]);
});

test('several fields can be left without a column', () => {
  const earlierChoice = { field: 'cost', columnIndex: null };
  const choice = { field: 'brand', columnIndex: null };

  expect(addFieldMatch([earlierChoice], choice)).toEqual([earlierChoice, choice]);
});
