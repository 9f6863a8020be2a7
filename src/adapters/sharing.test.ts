import { moveFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/cache/PDF_123.pdf' })),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const shareCsv = fileName =>
  sharing.shareFile({ fileName, mimeType: 'text/csv', content: 'a,b', encoding: 'utf8' });

beforeEach(() => jest.clearAllMocks());

test.each([
  ['../../store.csv', 'store.csv'],
  ['Sales 1/2 #3?.csv', 'Sales-1-2-3-.csv'],
  ['کھاتہ खाता.csv', 'کھاتہ-खाता.csv'],
  [`${'a'.repeat(100)}.csv`, `${'a'.repeat(76)}.csv`],
])('the file name %s is written as %s', async (fileName, expectedName) => {
  await shareCsv(fileName);

  expect(writeFile).toHaveBeenCalledWith(`/cache/shared/${expectedName}`, 'a,b', 'utf8');
});

test("the previous share's file is deleted", async () => {
  await shareCsv('sales.csv');

  expect(unlink).toHaveBeenCalledWith('/cache/shared');
});

test('a PDF is rendered on A4 and shared under its own name', async () => {
  await sharing.sharePdf({ fileName: 'Slip 12', html: '<p>Receipt</p>' });

  expect(generatePDF.mock.lastCall[0]).toMatchObject({ width: 595, height: 842, padding: 0 });
  expect(moveFile).toHaveBeenCalledWith('/cache/PDF_123.pdf', '/cache/shared/Slip-12.pdf');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/Slip-12.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});
