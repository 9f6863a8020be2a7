import { expect, test } from './support/fixtures';

async function dragDown(locator) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2, y + 180, { steps: 6 });
  await mouse.up();
}

test.describe('with an open form sheet', () => {
  test.beforeEach(async ({ phone, shop }) => {
    await phone.signIn(shop.owner);
    await phone.tapButton('Open a shift');
  });

  test('dragging a sheet down dismisses it', async ({ phone }) => {
    await dragDown(phone.getText('Open your shift'));

    await expect(phone.getText('Open your shift')).toBeHidden();
  });

  test('dragging an edited sheet down asks before discarding', async ({ phone }) => {
    await phone.fillField('Opening float', '500');

    await dragDown(phone.getText('Open your shift'));
    await phone.tapButton('Keep editing');

    await expect(phone.getField('Opening float')).toHaveValue('500');
    await expect(phone.getButton('Open shift')).toBeInViewport({ ratio: 1 });
  });
});

test('a handheld scan works after a sheet has closed', async ({ phone, shop }) => {
  const roll = await shop.createRoll();
  await phone.signIn(shop.owner);
  await phone.tapButton('Stocktake');
  await phone.tapButton('Start a stocktake');
  await expect(phone.getText('0 of 1 counted')).toBeVisible();
  await phone.scanCode(roll.barcode);
  await phone.typeDigits('46');
  await phone.tapButton('Save length');
  await expect(phone.getText('1 of 1 counted')).toBeVisible();

  await phone.scanCode('unknown');

  await expect(phone.getText('Not in catalogue')).toBeVisible();
});
