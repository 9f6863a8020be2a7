import { expect, test } from './support/fixtures';

test('acceptance check 11: offline, settling is refused and drafts still work', async ({
  phone,
  shop,
}) => {
  const roll = await shop.createRoll('50');
  await shop.openShift();
  await phone.signIn(shop.owner);
  await phone.addCut(roll, '3.5');
  await phone.tapButton('Settle now');
  await expect(phone.getButton('Confirm payment')).toBeVisible();

  await phone.setOffline(true);
  await expect(phone.getText("You're offline")).toBeVisible();
  await phone.tapButton('Confirm payment');

  await expect(phone.getText('Payment needs a connection. The slip is kept.')).toBeVisible();
  expect((await shop.api.get('/slips')).items).toMatchObject([{ status: 'pending' }]);

  await phone.tapButton('Back');
  await phone.tapButton('More');
  await phone.tapButton('Hold this slip');
  await phone.addCut(roll, '2');

  await expect(phone.getText('Rs 2,000.00')).toBeVisible();
});

test("offline overnight, Home stops calling the stored sales today's", async ({ phone, shop }) => {
  await shop.openShift();
  await shop.settleSlip(await shop.createCutSlip(await shop.createRoll(), '3.5'));
  await phone.page.clock.install();
  await phone.signIn(shop.owner);
  await expect(phone.getText("Today's sales")).toBeVisible();
  await phone.setOffline(true);
  await expect(phone.getText("You're offline")).toBeVisible();

  await phone.page.clock.fastForward('24:00:00');

  await expect(phone.getText(/^Sales on/)).toBeVisible();
});
