import { expect, test } from './support/fixtures';
import { addMember } from './support/staff';

test('acceptance check 4: a sent slip reaches the cashier, and its sender cannot settle', async ({
  createPhone,
  shop,
}) => {
  const roll = await shop.createRoll();
  const [salesperson, cashier] = [await createPhone(), await createPhone()];
  await cashier.signIn(await addMember(shop, 'cashier'));
  await cashier.tapButton(/Slips waiting/);
  await salesperson.signIn(await addMember(shop, 'salesperson'));

  await salesperson.addCut(roll, '3.5');
  await expect(salesperson.getButton('Send to cashier')).toBeVisible();
  await expect(salesperson.getButton('Settle now')).toHaveCount(0);
  await salesperson.tapButton('Send to cashier');

  await expect(cashier.getButton('Slip 1')).toContainText('Rs 3,500');
  expect(salesperson.tapCount).toBe(2);
});

test('settling from the queue takes 2 taps', async ({ phone, shop }) => {
  await shop.openShift();
  await shop.createCutSlip(await shop.createRoll(), '3.5');
  await phone.signIn(shop.owner);
  await phone.getButton(/Slips waiting/).click();

  await phone.tapButton('Slip 1');
  await phone.tapButton('Exact cash');

  await expect(phone.getButton('Next slip')).toBeVisible();
  expect(phone.tapCount).toBe(2);
});

test('acceptance check 7: a sale at the threshold notifies the manager', async ({
  phone,
  shop,
}) => {
  const variant = await shop.createPieceVariant('5', { lowStockThreshold: '5' });
  await shop.openShift();
  await phone.signIn(await addMember(shop, 'manager'));
  const lines = [{ variantId: variant.id, qty: '1' }];

  await shop.settleSlip(await shop.api.post('/slips', { branchId: shop.branchId, lines }));

  await expect
    .poll(() => phone.page.evaluate(() => window.devices.notifier.displayed))
    .toMatchObject([{ title: 'Low stock: Kurta · Ivory', body: '4 left at Liberty Market' }]);
  await phone.page.evaluate(({ notifier } = window.devices) =>
    notifier.taps.emit(notifier.displayed[0].data),
  );
  await expect(phone.getText('Sold · Slip 1')).toBeVisible();
});
