import { expect, test } from './support/fixtures';
import { Phone } from './support/Phone';

const WIDE_VIEWPORT = { width: 1280, height: 900 };

test('the panel scans a code into the framed app and takes it offline', async ({ phone, shop }) => {
  const { page } = phone;
  const roll = await shop.createRoll('50');
  await phone.signIn(shop.owner);
  await page.setViewportSize(WIDE_VIEWPORT);
  await expect(page.getByRole('heading', { name: 'Thaan preview' })).toBeVisible();
  const framedPhone = new Phone(page.frameLocator('iframe'));
  await expect(framedPhone.getButton('Scan')).toBeVisible();

  await page.getByLabel('Code').pressSequentially(`${roll.barcode}\n`, { delay: 30 });
  await framedPhone.typeDigits('2');
  await framedPhone.tapButton(/^Add cut/);
  await page.getByLabel('Offline').check();

  await expect(framedPhone.getText('Rs 2,000.00')).toBeVisible();
  await expect(framedPhone.getText(/offline/i)).toBeVisible();
});

test("the preview's storage keeps 10 MB of cached data across a reload", async ({
  phone,
  shop,
}) => {
  const { page } = phone;
  const expectedLength = 10_000_000;
  await phone.signIn(shop.owner);
  await page.evaluate(
    length => window.phone.dependencies.storage.setItem('cache:large', 'x'.repeat(length)),
    expectedLength,
  );

  await page.reload();

  const storedLength = await page.evaluate(
    async () => (await window.phone.dependencies.storage.getItem('cache:large')).length,
  );
  expect(storedLength).toBe(expectedLength);
});
