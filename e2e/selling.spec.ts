import { expect, test } from './support/fixtures';

test('acceptance check 2: a 3.5 m cut leaves 46.5 m and is in the history', async ({
  phone,
  shop,
}) => {
  await phone.signIn(shop.owner);
  await phone.tapButton('Add a fabric');
  await phone.fillField('Name', 'Raw silk');
  await phone.fillField('Price per meter', '1,800');
  await phone.fillField('Cost per meter', '1100');
  await phone.fillField('Length of roll 1', '50');
  await phone.tapButton('Save product');
  await phone.tapButton('Open a shift');
  await phone.fillField('Opening float', '500');
  await phone.tapButton('Open shift');

  await phone.tapButton('Sell a cut');
  await phone.tapButton('Raw silk');
  await phone.typeDigits('3.5');
  await phone.tapButton(/^Add cut/);
  await phone.tapButton('Settle now');
  await phone.tapChoice('7,000');
  await phone.tapButton('Confirm payment');
  await expect(phone.getText('Rs 700.00')).toBeVisible();
  await phone.tapButton('Done');
  await phone.tapButton('Stock');
  await phone.tapButton('Raw silk');
  await phone.tapButton('Roll R-0001');

  await expect(phone.getButton('Sell a cut')).toBeVisible();
  await expect(phone.getText('46.5 m')).toBeVisible();
  await expect(phone.getText('Cut · Slip 1')).toBeVisible();
  await expect(phone.getText('−3.5 m')).toBeVisible();
});

test('acceptance check 3: a cut longer than the roll is blocked', async ({ phone, shop }) => {
  const roll = await shop.createRoll('2');
  await phone.signIn(shop.owner);

  await phone.scanCode(roll.barcode);
  await phone.typeDigits('3');

  await expect(phone.getText('Only 2 m left on this roll')).toBeVisible();
  await expect(phone.getButton('Add cut')).toBeDisabled();
});

test('the cut sheet writes off an end piece in one tap', async ({ phone, shop }) => {
  const roll = await shop.createRoll('3.55');
  await shop.openShift();
  await shop.settleSlip(await shop.createCutSlip(roll, '3.5'));
  await phone.signIn(shop.owner);

  await phone.scanCode(roll.barcode);
  await phone.tapButton(/^Write off/);

  await expect.poll(() => shop.api.get(`/rolls/${roll.id}`)).toMatchObject({ status: 'depleted' });
});

test.describe('with a cut on the slip', () => {
  let roll;

  test.beforeEach(async ({ phone, shop }) => {
    roll = await shop.createRoll('50');
    await phone.signIn(shop.owner);
    await phone.addCut(roll, '3.5');
  });

  test('selling it for exact cash takes 3 taps', async ({ phone, shop }) => {
    await shop.openShift();

    await phone.tapButton('Settle now');
    await phone.tapButton('Confirm payment');

    await expect(phone.getText('Paid')).toBeVisible();
    expect(phone.tapCount).toBe(3);
  });

  test('the draft survives a restart', async ({ phone }) => {
    await expect(phone.getText('Rs 3,500.00')).toBeVisible();
    await phone.page.waitForFunction(() =>
      localStorage['storage/persist:store'].includes('R-0001'),
    );

    await phone.page.reload();
    await phone.tapButton('Continue slip');

    await expect(phone.getText('Rs 3,500.00')).toBeVisible();
  });

  test('swiping the line reveals Remove', async ({ phone }) => {
    await phone.swipeLeft(phone.getText('3,500.00'));

    await phone.tapButton('Remove');

    await expect(phone.getText('Scan or pick an item')).toBeVisible();
  });

  test('settling without a shift opens one in place', async ({ phone }) => {
    await phone.tapButton('Settle now');
    await phone.tapButton('Confirm payment');
    await phone.fillField('Opening float', '500');
    await phone.tapButton('Open shift');

    await expect(phone.getText('Paid')).toBeVisible();
  });

  test("cancelling at the till offers the remnant's label", async ({ phone }) => {
    await phone.tapButton('Settle now');
    await expect(phone.getButton('Confirm payment')).toBeVisible();
    await phone.tapButton('Back');

    await phone.tapButton('More');
    await phone.tapButton('Cancel slip');
    await phone.tapChoice('Cut');
    await phone.tapButton('Cancel slip');
    await phone.tapButton('Print label');

    await expect(phone.getText('Roll R-0002 · 3.5 m')).toBeVisible();
  });

  test('stock sold meanwhile marks the line', async ({ phone, shop }) => {
    await shop.openShift();
    await phone.tapButton('Settle now');
    await expect(phone.getButton('Confirm payment')).toBeVisible();
    await shop.settleSlip(await shop.createCutSlip(roll, '48'));

    await phone.tapButton('Confirm payment');

    const lineFigure = phone.getText('3,500.00').locator('../..');
    await expect(lineFigure).toContainText('Stock changed');
  });

  test('a split payment stores each method with its reference', async ({ phone, shop }) => {
    await shop.openShift();
    await phone.tapButton('Settle now');

    await phone.typeDigits('1000');
    await phone.tapChoice('Card');
    await phone.fillField('Terminal reference', 'T-1001');
    await phone.tapButton('Confirm payment');

    await expect(phone.getText('Paid')).toBeVisible();
    expect((await shop.api.get('/slips')).items[0].payments).toMatchObject([
      { method: 'cash', amount: '1000.00' },
      { method: 'card', amount: '2500.00', cardRef: 'T-1001' },
    ]);
  });
});
