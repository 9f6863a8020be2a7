import Papa from 'papaparse';

import { expect, test } from './support/fixtures';
import { listSharedItems } from './support/printer';

async function sellCut(shop, productName, qty) {
  const variant = await shop.createVariant({ name: productName, variant: { color: null } });
  const roll = await shop.createRoll('50', { variantId: variant.id });
  return shop.settleSlip(await shop.createCutSlip(roll, qty));
}

test.beforeEach(async ({ phone, shop }) => {
  await shop.openShift();
  await sellCut(shop, '=1+1', '3.5');
  const voidedSlip = await sellCut(shop, 'سوتی کپڑا', '2');
  await shop.api.post(`/slips/${voidedSlip.id}/void`, { reason: 'Wrong fabric' });
  await phone.signIn(shop.owner);

  await phone.tapButton('Reports');
});

test('the gross margin leaves out a voided sale', async ({ phone }) => {
  await expect(phone.getButton(/^Gross margin 40% Rs\s1,400$/)).toBeVisible();
});

test('the sales register is shared as CSV', async ({ phone }) => {
  await phone.tapButton('Export CSV');
  await phone.tapButton(/^Sales register/);

  await expect.poll(() => listSharedItems(phone)).toHaveLength(1);
  const [file] = await listSharedItems(phone);
  expect(file.fileName).toMatch(/^Sales register Liberty Market .*\.csv$/);
  expect(Papa.parse(file.content, { header: true }).data).toMatchObject([
    { Type: 'Sale', Item: "'=1+1", Meters: '3.5', Pieces: '', Revenue: '3500' },
    { Type: 'Sale', Item: 'سوتی کپڑا', Meters: '2', Revenue: '2000' },
    { Type: 'Void or return', Item: 'سوتی کپڑا', Meters: '-2', Revenue: '-2000' },
  ]);
});
