import UPNG from 'upng-js';

import { readPrintouts } from '../../../dev/testing/printouts';
import { encodeReceipt } from './escPos';

function encodeBlackPng(width, height) {
  const pixels = new Uint8Array(width * height * 4).map((_, index) => (index % 4 === 3 ? 255 : 0));
  return Buffer.from(UPNG.encode([pixels.buffer], width, height, 0)).toString('base64');
}

async function printBlocks(blocks, options = {}) {
  const rasterizeReceipt = jest.fn(async (_receipt, dotCount) => encodeBlackPng(dotCount, 21));
  const bytes = await encodeReceipt(
    { language: 'en', blocks },
    { paperWidth: 58, rasterizeReceipt, ...options },
  );
  const printouts = await readPrintouts(bytes);
  expect(printouts).toHaveLength(1);
  const lines = printouts[0].text
    .trimEnd()
    .split('\n')
    .map(line => line.trimEnd());
  return { ...printouts[0], lines, rasterizeReceipt };
}

test.each([
  [58, 32],
  [80, 48],
])('a row fills %i mm paper, which is %i characters', async (paperWidth, columnCount) => {
  const row = { kind: 'row', label: 'Raw silk', value: '6,300.00' };

  const { lines } = await printBlocks([row, { kind: 'divider' }], { paperWidth });

  expect(lines).toEqual([`${'Raw silk'.padEnd(columnCount - 8)}6,300.00`, '-'.repeat(columnCount)]);
});

test('a long name wraps beside its whole amount', async () => {
  const row = { kind: 'row', label: 'Hand embroidered bridal organza', value: '99,999,999.99' };

  const { lines } = await printBlocks([row]);

  expect(lines).toEqual(['Hand embroidered   99,999,999.99', 'bridal organza']);
});

test('typographic signs print as ASCII text', async () => {
  const row = { kind: 'row', label: 'Silk · Red', value: '−Rs\u00A05', detail: '3.5 m × 1,800' };

  const { lines } = await printBlocks([row]);

  expect(lines).toEqual(['Silk - Red                 -Rs 5', '  3.5 m x 1,800']);
});

test('each line of a header is centred', async () => {
  const { lines } = await printBlocks([{ kind: 'text', text: 'Main Bazaar 12\nLahore' }]);

  expect(lines).toEqual([`${' '.repeat(9)}Main Bazaar 12`, `${' '.repeat(13)}Lahore`]);
});

test('control characters in text neither cut the paper nor open the drawer', async () => {
  const text = 'a\x1DV\x00b\x1Bp\x00c\x10\x9B';

  const { lines } = await printBlocks([
    { kind: 'text', text },
    { kind: 'row', label: text, value: text, detail: text },
  ]);

  expect(lines.join().match(/a V b p c/g)).toHaveLength(4);
});

test.each(['سوتی کپڑا', 'सूती कपड़ा', '₹1,250.00'])('%s prints as a raster', async value => {
  const blocks = [
    { kind: 'title', text: 'Noor Fabrics' },
    { kind: 'row', label: 'Item', value },
  ];

  const { lines, images, rasterizeReceipt } = await printBlocks(blocks, { paperWidth: 80 });

  expect(rasterizeReceipt.mock.calls).toEqual([[{ language: 'en', blocks }, 576]]);
  expect(images.map(({ width, height }) => [width, height])).toEqual([[576, 24]]);
  expect(images[0].data.filter(byte => byte === 0)).toHaveLength(576 * 21 * 3);
  expect(lines).toEqual(['']);
});

test('a long raster receipt is captured in sections that hold every block in order', async () => {
  const blocks = Array.from({ length: 40 }, (_, index) => ({ kind: 'text', text: `₹${index}` }));

  const { rasterizeReceipt } = await printBlocks(blocks);

  expect(rasterizeReceipt).toHaveBeenCalledTimes(3);
  expect(rasterizeReceipt.mock.calls.flatMap(([section]) => section.blocks)).toEqual(blocks);
});

describe('a receipt with a logo', () => {
  const blocks = [
    { kind: 'logo', url: '/logos/1' },
    { kind: 'text', text: 'Noor' },
  ];

  test('prints it as a picture', async () => {
    const logo = { base64Png: encodeBlackPng(100, 50), width: 100, height: 50 };

    const { images } = await printBlocks(blocks, { logo });

    expect(images.map(({ width, height }) => [width, height])).toEqual([[104, 56]]);
  });

  test('still prints when the logo could not be downloaded', async () => {
    const { images, text } = await printBlocks(blocks);

    expect(images).toEqual([]);
    expect(text).toContain('Noor');
  });
});
