import UPNG from 'upng-js';

import { expect, test } from './support/fixtures';
import { listPrintouts, listSharedItems, pairPrinter, setPrinterPower } from './support/printer';

async function waitForPrintouts(phone, expectedCount) {
  await expect.poll(async () => (await listPrintouts(phone)).length).toBe(expectedCount);
  return listPrintouts(phone);
}

let roll;

test.beforeEach(async ({ shop }) => {
  roll = await shop.createRoll('50');
  await shop.openShift();
});

test('acceptance check 12: with the printer off, the slip settles and offers Retry or Share PDF', async ({
  phone,
  shop,
}) => {
  await pairPrinter(phone, { printsAutomatically: true });
  await phone.signIn(shop.owner);
  await setPrinterPower(phone, false);

  await phone.sellCut(roll, '3.5');

  await expect(phone.getText("Can't reach the printer")).toBeVisible();
  await expect(phone.getButton('Next slip')).toBeEnabled();
  const [slip] = (await shop.api.get('/slips')).items;
  expect(slip.status).toBe('settled');

  await phone.tapButton('Share PDF');
  await setPrinterPower(phone, true);
  await phone.tapButton('Retry');

  const [receipt] = await waitForPrintouts(phone, 1);
  expect(receipt.text).toContain('Rs 3,500.00');
  expect(receipt.text).not.toContain('REPRINT');
  expect((await listSharedItems(phone))[0].text).toContain('3,500.00');
});

test.describe('after Print has paired a printer at checkout', () => {
  let receipt;

  test.beforeEach(async ({ phone, shop }) => {
    await phone.signIn(shop.owner);
    await phone.sellCut(roll, '3.5');
    await phone.tapButton('Print');
    await phone.tapButton('Counter printer');
    [receipt] = await waitForPrintouts(phone, 1);
  });

  test('only the second copy is marked as a reprint', async ({ phone }) => {
    await phone.tapButton('Print');

    const receipts = await waitForPrintouts(phone, 2);
    expect(receipts.map(({ text }) => text.includes('REPRINT'))).toEqual([false, true]);
  });

  test("the receipt's code opens the slip", async ({ phone }) => {
    await phone.tapButton('Done');

    await phone.scanCode(receipt.codes[0]);

    await expect(phone.getControl('heading', 'Slip 1')).toBeVisible();
  });
});

test('an uploaded logo and an Urdu footer reach the preview, the paper and the PDF', async ({
  phone,
  shop,
}) => {
  const footer = 'سوتی کپڑا <b>&</b>';
  const logo = Buffer.from(
    UPNG.encode([new Uint8Array(640 * 160 * 4).fill(128).buffer], 640, 160, 0),
  );
  await pairPrinter(phone, { printsAutomatically: true });
  await phone.signIn(shop.owner);
  await phone.tapButton('Settings');
  await phone.tapButton('Receipt');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Add a logo');
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: logo });
  await expect(phone.getButton('Change logo')).toBeVisible();
  await phone.fillField('Footer', footer);
  await expect(phone.page.locator('div:not(:has(*))', { hasText: footer })).toBeVisible();
  await phone.tapButton('Save');
  await expect(phone.getControl('heading', 'Settings')).toBeVisible();
  await phone.tapButton('Back');

  await phone.sellCut(roll, '3.5');
  await phone.tapButton('Share PDF');

  const [{ text, images }] = await waitForPrintouts(phone, 1);
  expect(text.trim()).toBe('');
  expect([images[0].width, images.at(-1).width]).toEqual([320, 576]);
  expect(images.every(image => image.data.includes(0))).toBe(true);
  const [pdf] = await listSharedItems(phone);
  expect(pdf.text).toContain(footer);
  expect(pdf.html).toContain('data:image/png');
});
