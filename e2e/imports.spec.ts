import { expect, test } from './support/fixtures';

async function openImport(phone, shop) {
  await phone.signIn(shop.owner);
  await phone.tapButton('Catalogue');
  await phone.tapButton('Import a spreadsheet');
}

async function chooseFile(phone, content) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose a file');
  const file = { name: 'shop.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

test('an imported roll is scanned and sold', async ({ phone, shop }) => {
  await shop.openShift();
  await openImport(phone, shop);
  await chooseFile(phone, 'Product,Unit,Colour,Price\nRaw silk,meter,Maroon,"Rs 1,800"');
  await phone.tapButton('Import 1 row');
  await phone.tapButton('Import more');
  await phone.tapChoice('Rolls');
  await chooseFile(phone, 'Product;Colour;Barcode;Meters\nRaw silk;Maroon;007001;20,5');
  await phone.tapButton('Import 1 row');
  await phone.tapButton('Done');
  await phone.tapButton('Back');

  await phone.sellCut({ barcode: '007001' }, '3.5');

  await expect(phone.getButton('Next slip')).toBeVisible();
  const { items } = await shop.api.get('/rolls');
  expect(items).toMatchObject([{ barcode: '007001', remainingMeters: '17.00' }]);
});

test('the preview names each problem, and the valid rows import', async ({ phone, shop }) => {
  await openImport(phone, shop);

  await chooseFile(phone, 'Name,Barcode,Price,Qty\nShawl,4.687E+11,900,1\nKurta,,3200,-2');
  await phone.tapButton('Show');

  await expect(phone.getText('Row 2 · Barcode')).toBeVisible();
  await expect(phone.getText(/shortened this to “4.687E\+11”/)).toBeVisible();
  await expect(phone.getText('“-2” is below zero, so it is taken as 0.')).toBeVisible();
  await phone.tapButton('Import 1 row');
  await expect(phone.getText('1 row was left out')).toBeVisible();
  await expect(phone.getText('Row 2 · Barcode')).toBeVisible();
});

test('the owner maps an unknown header and settles the date order', async ({ phone, shop }) => {
  await openImport(phone, shop);
  await phone.tapChoice('Customers');
  await chooseFile(phone, 'Gahak,Balance,Date\nAyesha Tailors,12500,01/02/2025');

  await phone.tapButton('Name, Needs a column');
  await phone.tapButton('Gahak');
  await phone.tapChoice('Rows');
  await expect(phone.getText('Nothing to import')).toBeVisible();
  await phone.tapChoice('Day first');
  await phone.tapButton('Import 1 row');

  await expect(phone.getText('Import finished')).toBeVisible();
  const [customer] = (await shop.api.get('/customers')).items;
  const { items } = await shop.api.get(`/customers/${customer.id}/ledger`);
  expect(items).toMatchObject([{ amount: '12500.00', businessDate: '2025-02-01' }]);
});

test('the shared template is a workbook that the preview reads', async ({ phone, shop }) => {
  await openImport(phone, shop);

  await phone.tapButton('Template');
  const content = await phone.page.waitForFunction(() => window.devices.sharing.items[0]?.content);
  await chooseFile(phone, Buffer.from(await content.jsonValue(), 'base64'));

  await expect(phone.getButton('Import 3 rows')).toBeEnabled();
});
