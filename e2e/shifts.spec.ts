import { expect, test } from './support/fixtures';
import { listPrintouts, listSharedItems, pairPrinter } from './support/printer';
import { addMember } from './support/staff';

const PIN = '4321';

async function closeShift(phone, countedCash) {
  await phone.tapButton('Count and close');
  await phone.typeDigits(countedCash);
  await phone.tapButton('Next');
  await phone.tapButton('Close shift');
}

async function enterPin(phone) {
  await phone.typeDigits(PIN);
  await phone.tapButton('Approve');
}

test('acceptance check 9: a count of 2,450 shows −50 and asks for approval', async ({
  phone,
  shop,
}) => {
  const cashier = await addMember(shop, 'cashier');
  const roll = await shop.createRoll();
  await phone.signIn(cashier);
  await phone.tapButton('No shift open');
  await phone.fillField('Opening float', '500');
  await phone.tapButton('Open shift');
  await phone.sellCut(roll, '2');
  await phone.tapButton('Done');

  await phone.tapButton(/^Shift open, Since .* · 1 slip$/);
  await expect(phone.getText('Shown once the drawer has been counted')).toBeVisible();
  await closeShift(phone, '2450');

  await expect(phone.getText('2,500.00')).toBeVisible();
  await expect(phone.getText('−Rs 50.00')).toBeVisible();
  await expect(phone.getText("Waiting for a manager's approval")).toBeVisible();
  await expect(phone.getButton('Approve with manager PIN')).toBeVisible();
});

test("a manager approves a payout and a short drawer by PIN on the cashier's phone", async ({
  phone,
  shop,
}) => {
  const cashier = await addMember(shop, 'cashier');
  await addMember(shop, 'manager', { pin: PIN });
  await cashier.api.post('/shifts', { branchId: shop.branchId, openingFloat: '500' });
  await phone.signIn(cashier);
  await phone.tapButton('Shift open');

  await phone.tapButton('Cash out');
  await phone.fillField('Amount', '200');
  await phone.fillField('Reason', 'Sent to the safe');
  await phone.tapButton('Save');
  await enterPin(phone);
  await closeShift(phone, '290');
  await phone.tapButton('Approve with manager PIN');
  await enterPin(phone);

  await expect(phone.getText('Approved by Imran')).toBeVisible();
  await expect(phone.getText('−Rs 10.00')).toBeVisible();
});

test('an expense paid from the drawer lowers expected cash', async ({ phone, shop }) => {
  await shop.openShift('500');
  await phone.signIn(shop.owner);

  await phone.tapButton('Expenses');
  await expect(phone.getText('No expenses in this period')).toBeVisible();
  await phone.tapButton('Add expense');
  await phone.fillField('Amount', '120');
  await phone.tapChoice('Transport');
  await phone.tapControl('switch', 'Paid from the drawer');
  await phone.tapButton('Save expense');
  await expect(phone.getButton('Transport, Rs 120')).toBeVisible();

  await phone.tapButton('Back');
  await phone.tapButton('Shifts');
  await phone.tapButton('Noor');
  await phone.tapButton('Expected cash');
  await expect(phone.getText('380.00')).toBeVisible();
});

test('correcting a mistyped payout restores expected cash', async ({ phone, shop }) => {
  const shift = await shop.openShift('5000');
  const payout = { kind: 'paid_out', amount: '3100', reason: 'Taken by the owner' };
  await shop.api.post(`/shifts/${shift.id}/cash-movements`, payout);
  await phone.signIn(shop.owner);
  await phone.tapButton('Shifts');
  await phone.tapButton('Noor');
  await phone.tapButton('Paid out');

  await phone.tapButton('Correct');
  await phone.fillField('Amount', '310');
  await phone.fillField('What was wrong?', 'One zero too many');
  await expect(phone.getText('Rs 4,690.00')).toBeVisible();
  await phone.tapButton('Save correction');

  await expect(phone.getText('Corrected by Noor')).toBeVisible();
  expect((await shop.api.get(`/shifts/${shift.id}`)).expectedCash).toBe('4690.00');
});

test('the daily reconciliation prints and shares', async ({ phone, shop }) => {
  for (const countedCash of ['450', '520']) {
    const shift = await shop.openShift('500');
    await shop.api.post(`/shifts/${shift.id}/close`, { countedCash });
  }
  await pairPrinter(phone);
  await phone.signIn(shop.owner);
  await phone.tapButton('Shifts');
  await phone.tapButton('Daily reconciliation');

  await phone.tapButton('Print');
  await phone.tapButton('Share PDF');

  await expect
    .poll(() => listPrintouts(phone))
    .toMatchObject([{ text: expect.stringMatching(/Difference +-30\.00/) }]);
  await expect
    .poll(() => listSharedItems(phone))
    .toMatchObject([{ html: expect.stringContaining('970.00') }]);
});
