import { executeSql } from './support/database';
import { expect, test } from './support/fixtures';

test('acceptance check 10: a payload changed in the database shows Tampered at that event', async ({
  phone,
  shop,
}) => {
  await shop.openShift();
  await shop.settleSlip(await shop.createCutSlip(await shop.createRoll(), '3.5'));
  await shop.createPieceVariant();
  const { items } = await shop.api.get('/audit/events');
  const event = items.find(({ action }) => action === 'slip.settled');
  await phone.signIn(shop.owner);
  await phone.tapButton('Audit log');
  await expect(phone.getText('Verified')).toBeVisible();

  await executeSql('UPDATE audit_event SET payload = %s WHERE id = %s', [
    JSON.stringify({ ...event.payload, total: '35.00' }),
    event.id,
  ]);
  await phone.tapButton('Check again');

  await expect(phone.getText('Tampered')).toBeVisible();
  await expect(phone.getButton(/^First bad entry, Noor settled slip 1 for Rs\s35,/)).toBeVisible();
});
