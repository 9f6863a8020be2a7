import { buildItem } from '../../../dev/api/records';
import {
  buildReceiptLines,
  createDeliveryDraft,
  findLineError,
  groupReceiptLines,
  sumCost,
} from './purchaseDraft';

const fabric = buildItem();
const garment = buildItem({ unit: 'piece' });

function buildGroup(entries, cost = '600') {
  return { key: 'group', item: fabric, cost, dyeLot: '', hasRolls: true, entries };
}

test('an entry of 40 rolls becomes 40 lines', () => {
  const lines = buildReceiptLines([buildGroup([{ count: 40, qty: '50' }])]);

  expect(lines.map(line => line.qty)).toEqual(Array(40).fill('50'));
});

test('the total rounds each roll on its own', () => {
  expect(sumCost([buildGroup([{ count: 2, qty: '1.15' }], '449.50')]).toFixed()).toBe('1033.86');
});

test.each([
  ['noLines', buildGroup([])],
  ['tooManyLines', buildGroup([{ count: 1001, qty: '50' }])],
  ['costMissing', buildGroup([{ count: 1, qty: '50' }], '')],
  [null, buildGroup([{ count: 1000, qty: '50' }])],
])('findLineError returns %s', (expectedError, group) => {
  expect(findLineError([group])).toBe(expectedError);
});

test('a delivery prefills only the pieces that are still outstanding', () => {
  const lines = [
    { item: garment, qty: '10', receivedQty: '4' },
    { item: garment, qty: '5', receivedQty: '5' },
    { item: fabric, qty: '100', receivedQty: '0' },
  ];

  expect(createDeliveryDraft({ lines }).groups).toMatchObject([
    { entries: [{ qty: '6' }] },
    { entries: [], outstandingQty: '100' },
  ]);
});

test('a receipt that is opened for correction keeps its rolls and dye lots', () => {
  const lines = [
    { rollId: 'a', qty: '50', cost: '600', dyeLot: '7B' },
    { rollId: 'b', qty: '48', cost: '600', dyeLot: '8C' },
  ];

  const groups = groupReceiptLines(lines.map(line => ({ ...line, item: fabric, rollNo: 'R' })));

  expect(buildReceiptLines(groups)).toMatchObject(lines);
});
