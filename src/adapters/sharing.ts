import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import type { Sharing } from '../services/devices/files';

// react-native-share's Android file provider serves the cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;
const A4_SIZE_IN_POINTS = { width: 595, height: 842 };
// File names hold 255 bytes, and a Devanagari letter takes 3.
const MAX_FILE_NAME_LENGTH = 80;
// Keeps the alphabets from accented Latin to Devanagari and beyond, but no direction marks.
const UNSAFE_CHARACTERS = /[^\w.\u00c0-\u1fff]+/g;

/** Truncates from the start, so that the extension stays. */
function sanitizeFileName(fileName: string): string {
  return fileName
    .replace(UNSAFE_CHARACTERS, '-')
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/^[.-]+/, '');
}

/** Deletes the previous share's file, which the receiving app may read after the sheet closes. */
async function prepareSharePath(fileName: string): Promise<string> {
  if (await exists(SHARE_DIRECTORY)) await unlink(SHARE_DIRECTORY);
  await mkdir(SHARE_DIRECTORY);
  return `${SHARE_DIRECTORY}/${sanitizeFileName(fileName)}`;
}

async function sharePath(path: string, mimeType: string): Promise<void> {
  await Share.open({ url: `file://${encodeURI(path)}`, type: mimeType, failOnCancel: false });
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareFile({ fileName, mimeType, content, encoding }) {
    const path = await prepareSharePath(fileName);
    await writeFile(path, content, encoding);
    await sharePath(path, mimeType);
  },

  async sharePdf({ fileName, html }) {
    // The defaults are US Letter and, on iOS, a grey page with padding and no backgrounds.
    const { filePath } = await generatePDF({
      html,
      ...A4_SIZE_IN_POINTS,
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    // Android appends random digits to a `fileName` option, so the file is renamed here.
    const path = await prepareSharePath(`${fileName}.pdf`);
    await moveFile(filePath, path);
    await sharePath(path, 'application/pdf');
  },
};
