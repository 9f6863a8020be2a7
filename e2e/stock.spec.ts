import { expect, test } from './support/fixtures';
import { addMember } from './support/staff';

async function listBranchQuantities(shop, variantId) {
  const { branches } = await shop.api.get(`/variants/${variantId}/stock`);
  return branches.map(branch => branch.totalQty);
}

test.describe('with a second branch', () => {
  let toBranch;
  let receiver;
  let kurta;

  test.beforeEach(async ({ shop }) => {
    toBranch = (await shop.api.post('/branches', { name: 'Anarkali' })).id;
    receiver = await addMember(shop, 'manager', { branchIds: [toBranch] });
    kurta = await shop.createPieceVariant('25');
  });

  async function openReceiving(phone) {
    await phone.signIn(receiver);
    await phone.tapButton('Transfers');
    await phone.tapButton('From Liberty Market');
    await phone.tapButton('Receive');
  }

  test('acceptance check 8: sent pieces leave A at once and reach B when received', async ({
    phone,
    createPhone,
    shop,
  }) => {
    await phone.signIn(shop.owner);
    await phone.tapButton('Transfers');
    await phone.tapButton('New transfer');
    await phone.tapButton('Find an item');
    await phone.tapButton('Kurta · Ivory');
    await phone.typeDigits('10');
    await phone.tapButton('Add to transfer');

    await phone.tapButton('Send');
    await phone.tapButton('Mark as sent');
    await expect(phone.getText('Sent by Noor')).toBeVisible();
    expect(await listBranchQuantities(shop, kurta.id)).toEqual(['15.00', '0.00']);

    const receiverPhone = await createPhone();
    await openReceiving(receiverPhone);
    await receiverPhone.tapButton('Receive all');
    await receiverPhone.tapButton('Mark as received');
    await expect(phone.getText('Received by Imran')).toBeVisible();
    expect(await listBranchQuantities(shop, kurta.id)).toEqual(['15.00', '10.00']);
  });

  test('a short receipt adds only what arrived', async ({ phone, shop }) => {
    const roll = await shop.createRoll('50');
    const lines = [
      { variantId: roll.variantId, rollId: roll.id },
      { variantId: kurta.id, qty: '10' },
    ];
    const { id } = await shop.api.post('/transfers', {
      fromBranch: shop.branchId,
      toBranch,
      lines,
    });
    await shop.api.post(`/transfers/${id}/send`);
    await openReceiving(phone);

    await phone.tapButton('Scan');
    await phone.showToCamera(roll.barcode);
    await expect(phone.getText('Roll R-0001 arrived')).toBeVisible();
    await phone.tapButton('Close');
    await phone.tapButton('Kurta · Ivory');
    await phone.typeDigits('8');
    await phone.tapButton('Save what arrived');
    await phone.tapButton('Finish');
    await phone.tapButton('Receive short');

    await expect(phone.getText('Came short')).toBeVisible();
    expect(await listBranchQuantities(shop, kurta.id)).toEqual(['15.00', '8.00']);
    expect(await listBranchQuantities(shop, roll.variantId)).toEqual(['0.00', '50.00']);
  });
});

test.describe('with a 50 m roll on sale', () => {
  let roll;

  test.beforeEach(async ({ phone, shop }) => {
    roll = await shop.createRoll('50');
    await shop.openShift();
    await phone.signIn(shop.owner);
  });

  test('a stocktake posts its difference and keeps a later sale', async ({ phone, shop }) => {
    const uncounted = await shop.createPieceVariant('10');
    await phone.tapButton('Stocktake');
    await phone.tapButton('Start a stocktake');
    await phone.scanCode(roll.barcode);
    await phone.typeDigits('49');
    await phone.tapButton('Save length');
    await expect(phone.getText('1 of 2 counted')).toBeVisible();
    await shop.settleSlip(await shop.createCutSlip(roll, '3.5'));

    await phone.tapButton('Review differences');
    await phone.tapButton('Post stocktake');
    await phone.tapButton('Post and finish');

    await expect(phone.getText('Posted')).toBeVisible();
    await expect(phone.getText('1 item was not counted')).toBeVisible();
    expect(await listBranchQuantities(shop, roll.variantId)).toEqual(['45.50']);
    expect(await listBranchQuantities(shop, uncounted.id)).toEqual(['10.00']);
  });

  test('scanning the next roll accepts the length of the open one', async ({ phone, shop }) => {
    const nextRoll = await shop.createRoll('20');
    await phone.tapButton('Stocktake');
    await phone.tapButton('Start a stocktake');
    await expect(phone.getText('0 of 2 counted')).toBeVisible();
    await phone.scanCode(roll.barcode);
    await expect(phone.getButton('Save length')).toBeVisible();

    await phone.scanCode(nextRoll.barcode);

    await expect(phone.getText(`Roll ${nextRoll.rollNo} · 20 m on record`)).toBeVisible();
    await expect(phone.getText('1 of 2 counted')).toBeVisible();
  });

  test('re-measuring asks again after a sale, then stores the length', async ({ phone, shop }) => {
    await phone.tapButton('Stock');
    await phone.scanCode(roll.barcode);
    await phone.tapButton('Re-measure');
    await phone.typeDigits('46');
    await shop.settleSlip(await shop.createCutSlip(roll, '3.5'));

    await phone.tapButton('Save length');
    await expect(phone.getText(/^This was sold or changed just now/)).toBeVisible();
    await phone.tapButton('Save length');

    await expect(phone.getText('−0.5 m')).toBeVisible();
    expect(await listBranchQuantities(shop, roll.variantId)).toEqual(['46.00']);
  });
});

test('rapid scans of one price tag each count a piece', async ({ phone, shop }) => {
  const { barcode } = await shop.createPieceVariant('5');
  await phone.signIn(shop.owner);
  await phone.tapButton('Stocktake');
  await phone.tapButton('Start a stocktake');

  await phone.scanCode(Array(5).fill(barcode).join('\n'));

  await expect(phone.getButton('Kurta · Ivory')).toHaveAccessibleName(/5 pieces, Matches$/);
});
