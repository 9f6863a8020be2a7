import { expect, test } from './support/fixtures';
import { listPrintouts, listSharedItems, pairPrinter } from './support/printer';
import { PASSWORD } from './support/Shop';

async function getLeftEdge(locator) {
  return (await locator.boundingBox()).x;
}

test('a whole sale runs in Urdu and ends in an Urdu receipt', async ({ phone, shop }) => {
  const roll = await shop.createRoll('50');
  await shop.api.patch(`/branches/${shop.branchId}`, { receiptLanguage: 'ur' });
  await pairPrinter(phone, { printsAutomatically: true });
  await phone.page.goto('/');

  await phone.tapButton('English');
  await phone.tapButton('اردو');
  await phone.fillField('ای میل', shop.owner.email);
  await phone.fillField('پاس ورڈ', PASSWORD);
  await phone.tapButton('سائن اِن کریں');
  await phone.tapButton('اسکین');
  await phone.showToCamera(roll.barcode);
  await phone.typeDigits('3.5');
  await phone.tapButton(/کپڑا ڈالیں/);
  await phone.tapButton('ابھی رقم لیں');
  await phone.typeDigits('4000');
  await phone.tapButton('ادائیگی کنفرم کریں');
  await phone.fillField('ابتدائی نقد', '۵۰۰');
  await phone.tapButton('شفٹ کھولیں');
  await phone.tapButton(/PDF بھیجیں/);

  await expect(phone.getText('ادا ہو گئی · بقایا دیں')).toBeVisible();
  await expect(phone.getText('\u2066Rs 500.00\u2069')).toBeVisible();
  await expect.poll(() => listSharedItems(phone)).toHaveLength(1);
  const [pdf] = await listSharedItems(phone);
  expect(pdf.html).toContain('dir="rtl"');
  expect(pdf.text).toContain('ٹوٹل \u2066Rs\u00A03,500.00\u2069');
  await expect.poll(() => listPrintouts(phone)).toHaveLength(1);
  const [printout] = await listPrintouts(phone);
  expect(printout.images).not.toHaveLength(0);
  expect(printout.text.trim()).toBe('');
});

test('a field error does not stay in the previous language', async ({ phone }) => {
  await phone.page.goto('/');
  await phone.tapButton('Sign in');
  await expect(phone.getText('Fill this in')).toBeVisible();

  await phone.tapButton('English');
  await phone.tapButton('اردو');

  await expect(phone.getText('Fill this in')).toBeHidden();
});

test.describe('in the language settings', () => {
  test.beforeEach(async ({ phone, shop }) => {
    await phone.signIn(shop.owner);
    await phone.tapButton('Settings');
    await phone.tapButton('Language and appearance');
  });

  test('choosing Urdu mirrors the screen without a restart', async ({ phone }) => {
    const screenCenter = phone.page.viewportSize().width / 2;
    expect(await getLeftEdge(phone.getButton('Back'))).toBeLessThan(screenCenter);

    await phone.tapChoice('اردو');

    expect(await getLeftEdge(phone.getButton('واپس'))).toBeGreaterThan(screenCenter);
  });

  test('the chosen language survives a restart', async ({ phone }) => {
    await phone.tapChoice('اردو');
    await phone.page.waitForFunction(() => /\bur\b/.test(localStorage['storage/persist:store']));

    await phone.page.reload();

    await expect(phone.getButton('اسکین')).toBeVisible();
  });
});
