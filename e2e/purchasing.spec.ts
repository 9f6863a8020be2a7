import { expect, test } from './support/fixtures';
import { listPrintouts, listSharedItems, pairPrinter } from './support/printer';

let supplier;
let variant;

test.beforeEach(async ({ phone, shop }) => {
  supplier = await shop.api.post('/suppliers', { name: 'Chenab Mills' });
  variant = await shop.createVariant();
  await pairPrinter(phone);
  await phone.signIn(shop.owner);
});

async function getPayable(shop) {
  return (await shop.api.get(`/suppliers/${supplier.id}`)).payable;
}

async function printLabels(phone, labelCount) {
  await phone.tapButton('Print labels');
  await phone.tapButton(new RegExp(`^Print ${labelCount} label`));
  await expect.poll(() => listPrintouts(phone)).toHaveLength(labelCount);
  return listPrintouts(phone);
}

async function typeRolls(phone, rollCount, meters) {
  await phone.typeDigits(rollCount);
  await phone.tapButton('Rolls ×');
  await phone.typeDigits(meters);
}

test('an order is partly received, labelled, sold from and paid for', async ({ phone, shop }) => {
  await shop.openShift();

  await test.step('order 200 m and share the order', async () => {
    await phone.tapButton('Purchases');
    await phone.tapButton('New order');
    await phone.tapButton('Chenab Mills');
    await phone.tapButton('Raw silk · Maroon');
    await phone.fillField('Meters', '200');
    await phone.tapButton('Done');
    await phone.tapButton('Save order');
    await phone.tapButton('Share PDF');
    await phone.tapButton('Mark as sent');
    const [pdf] = await listSharedItems(phone);
    expect(pdf.text).toContain('Raw silk · Maroon 200\u00A0m 600.00 120,000.00');
  });

  const [label] = await test.step('receive and label two rolls', async () => {
    await phone.tapButton('Receive goods');
    await phone.tapButton('Raw silk · Maroon');
    await phone.typeDigits('50');
    await phone.tapButton('Next');
    await phone.typeDigits('48.5');
    await phone.tapButton('Done');
    await phone.tapButton('Add to stock');
    return printLabels(phone, 2);
  });

  await test.step('sell a cut from the first label', async () => {
    await phone.page.reload();
    await phone.addCut({ barcode: label.codes[0] }, '3.5');
    await phone.tapButton('Settle now');
    await phone.tapButton('Confirm payment');
    await phone.tapButton('Done');
  });

  await test.step('pay the supplier', async () => {
    await phone.tapButton('Purchases');
    await phone.tapButton('Chenab Mills');
    await expect(phone.getButton('Pay supplier')).toBeVisible();
    await expect(phone.getText('Rs 59,100')).toBeVisible();
    await phone.tapButton('Pay supplier');
    await phone.tapButton('Save payment');
  });

  await expect(phone.getText('Rs 0')).toBeVisible();
  await expect(phone.getText('Partly received')).toBeVisible();
  const rolls = (await shop.api.get('/rolls')).items;
  expect(rolls.map(roll => roll.remainingMeters)).toEqual(['48.50', '46.50']);
});

test('40 rolls of two lengths are received and labelled in 10 taps', async ({ phone, shop }) => {
  await phone.tapButton('Purchases');
  await phone.tapButton('Receive goods');
  await phone.tapButton('Chenab Mills');
  await phone.tapButton('Raw silk · Maroon');

  await typeRolls(phone, '39', '50');
  await phone.tapButton('Next');
  await phone.typeDigits('48.5');
  await phone.tapButton('Done');
  await phone.tapButton('Add to stock');
  await printLabels(phone, 40);

  expect(phone.tapCount).toBe(10);
  expect(await getPayable(shop)).toBe('1199100.00');
});

test("a goods receipt's cost and a short roll are corrected", async ({ phone, shop }) => {
  const receipt = await shop.api.post('/goods-receipts', {
    supplierId: supplier.id,
    branchId: shop.branchId,
    lines: [{ variantId: variant.id, qty: '50', cost: '6000' }],
    acceptUnusualCosts: true,
  });
  await phone.tapButton('Purchases');
  await phone.tapButton('Chenab Mills');
  await phone.tapButton('Received · GRN 1');

  await phone.tapButton('Correct');
  await phone.tapButton('R-0001 · 50 m');
  await phone.fillField('Length', '48');
  await phone.tapButton('Apply');
  await phone.tapButton('Raw silk · Maroon');
  await phone.tapButton(/6,000 \/ m/);
  await phone.fillField('Cost per meter', '600');
  await phone.tapButton('Apply');
  await phone.tapButton('Done');
  await phone.tapButton('Review correction');
  await expect(phone.getText('was Rs 300,000')).toBeVisible();
  await phone.fillField('What was wrong?', 'Extra zero, and the mill measured short');
  await phone.tapButton('Save correction');

  await expect(phone.getText('Replacement')).toBeVisible();
  expect(await getPayable(shop)).toBe('28800.00');
  expect(await shop.api.get(`/rolls/${receipt.lines[0].rollId}`)).toMatchObject({
    remainingMeters: '48.00',
    unitCost: '600.00',
  });
});

test('a payment to the wrong supplier is moved to the right one', async ({ phone, shop }) => {
  const other = await shop.api.post('/suppliers', { name: 'Sitara', openingPayable: '5000' });
  const payment = { branchId: shop.branchId, method: 'cash', amount: '2000' };
  await shop.api.post(`/suppliers/${supplier.id}/payments`, payment);
  await phone.tapButton('Purchases');
  await phone.tapButton('Chenab Mills');
  await phone.tapButton('Paid in cash');

  await phone.tapButton('Correct');
  await phone.tapButton('Supplier');
  await phone.tapButton('Sitara');
  await phone.fillField('What was wrong?', 'Wrong supplier');
  await phone.tapButton('Save correction');

  await expect(phone.getText('Corrected')).toBeVisible();
  expect(await getPayable(shop)).toBe('0.00');
  expect((await shop.api.get(`/suppliers/${other.id}`)).payable).toBe('3000.00');
});
