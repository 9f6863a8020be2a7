import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { decodeEscPos, getPageText } from '../fakes/escPosDecoder';

// Without `wasmBinary`, zxing-wasm downloads its module.
const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary } });

/** Returns each piece of paper in `bytes`: its text, its pictures and what its barcodes scan as. */
export function readPrintouts(bytes) {
  return Promise.all(
    decodeEscPos(bytes).map(async page => {
      const images = page.filter(item => item.kind === 'image');
      const barcodes = (await Promise.all(images.map(image => readBarcodes(image)))).flat();
      return {
        text: getPageText(page),
        images,
        codes: barcodes.map(barcode => barcode.text),
        formats: barcodes.map(barcode => barcode.format),
      };
    }),
  );
}
