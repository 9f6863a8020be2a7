/** Stand-ins that the browser can do better than memory can. */
import { toPng } from 'html-to-image';

import type { FilePicker } from '../../src/services/devices/files';
import type { CaptureView } from '../../src/services/devices/printer';

export const captureBrowserView: CaptureView = async (view, { width, height }) => {
  if (!(view instanceof HTMLElement)) throw new Error('view is not a DOM element');
  const dataUrl = await toPng(view, { canvasWidth: width, canvasHeight: height, pixelRatio: 1 });
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
};

export const browserFilePicker: FilePicker = {
  pickFile: kind =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = kind === 'image' ? 'image/*' : '.csv,.tsv,.txt,.xlsx';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, byteCount: file.size, formPart: file } : null);
      };
      input.click();
    }),
};
