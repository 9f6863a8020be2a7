import { buildItem, buildMember, buildRoll } from '../../dev/api/records';
import { readPrintouts } from '../../dev/testing/printouts';
import { encodeReceipt } from '../services/printing/escPos';
import { createCatalogue, findByCode, mergeItems } from './catalogue';
import { buildLabels, buildLabelSheetHtml, listLabelEntries } from './labels';

const { business } = buildMember('owner');
const roll = buildRoll({ barcode: '2100000000012', dyeLot: '7B', remainingMeters: '46.50' });
const item = buildItem({ barcode: '2000000000015', rolls: [roll] });
const catalogue = mergeItems(createCatalogue(), [item], 1);

async function printLabel(match, symbology, paperWidth = 58) {
  const [label] = buildLabels([{ ...match, copyCount: 1 }], {
    business,
    language: 'en',
    symbology,
  });
  const [printout] = await readPrintouts(await encodeReceipt(label, { paperWidth }));
  return printout;
}

test.each([
  ['code128', 58, 'Code128'],
  ['code128', 80, 'Code128'],
  ['qr', 58, 'QRCode'],
])('a %s label on %i mm paper scans as its roll', async (symbology, paperWidth, expectedFormat) => {
  const { codes, formats } = await printLabel({ item, roll }, symbology, paperWidth);

  expect(formats).toEqual([expectedFormat]);
  expect(findByCode(catalogue, codes[0])).toEqual({ item, roll });
});

test('a roll label shows the fabric, what remains, the price, the number and the lot', async () => {
  const { text } = await printLabel({ item, roll }, 'code128');

  expect(text.replace(/\s+/g, ' ').trim()).toBe(
    'Raw silk - Maroon 46.5 m Rs 1,000 / m Roll R-0001 - Lot 7B',
  );
});

test('a price tag scans as its variant', async () => {
  const { codes } = await printLabel({ item }, 'code128');

  expect(findByCode(catalogue, codes[0])).toEqual({ item });
});

test.each(['MILL-2027-LAWN-000123-A', 'تھان-12'])(
  '%s does not fit Code128, and prints as a QR code',
  async barcode => {
    const { codes, formats } = await printLabel({ item, roll: { ...roll, barcode } }, 'code128');

    expect([codes, formats]).toEqual([[barcode], ['QRCode']]);
  },
);

test('an id that is not in the branch is left out', () => {
  const entries = listLabelEntries(catalogue, {
    'other-roll': 1,
    [roll.id]: 2,
    [item.variantId]: 3,
  });

  expect(entries).toEqual([
    { id: roll.id, item, roll, copyCount: 2 },
    { id: item.variantId, item, copyCount: 3 },
  ]);
});

test('1,000 labels fill 42 sheets of 24', () => {
  const labels = buildLabels([{ item, copyCount: 1000 }], {
    business,
    language: 'en',
    symbology: 'code128',
  });

  const html = buildLabelSheetHtml(labels, 'en');

  expect(html.match(/<article>/g)).toHaveLength(1000);
  expect(html.match(/<section>/g)).toHaveLength(42);
});
