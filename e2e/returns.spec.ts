import { expect, test } from './support/fixtures';
import { addMember } from './support/staff';

let roll;
let shift;

test.beforeEach(async ({ shop }) => {
  roll = await shop.createRoll('50');
  shift = await shop.openShift('500');
  await shop.settleSlip(await shop.createCutSlip(roll, '3.5'));
});

async function openSlip(phone, member) {
  await phone.signIn(member);
  await phone.tapButton('Slips');
  await phone.tapButton('Slip 1');
}

async function getExpectedCash(shop) {
  return (await shop.api.get(`/shifts/${shift.id}`)).expectedCash;
}

test('a partial return refunds its share and makes a remnant', async ({ phone, shop }) => {
  await openSlip(phone, shop.owner);

  await phone.tapButton('Return');
  await phone.tapButton('Raw silk · Maroon');
  await phone.typeDigits('1.5');
  await phone.tapButton('Add to return');
  await phone.tapButton('Confirm refund');

  await expect(phone.getText('Give back in cash')).toBeVisible();
  await expect(phone.getText('Rs 1,500.00')).toBeVisible();
  await expect(phone.getButton('Print label')).toBeVisible();
  const rolls = (await shop.api.get('/rolls')).items;
  expect(rolls.map(({ remainingMeters }) => remainingMeters).sort()).toEqual(['1.50', '46.50']);
});

test('in an exchange the customer pays only the difference', async ({ phone, shop }) => {
  await openSlip(phone, shop.owner);

  await phone.tapButton('Return');
  await phone.tapButton('Return all');
  await phone.tapChoice('Exchange');
  await phone.tapButton('Confirm and pick new items');
  await phone.addCut(roll, '5');
  await phone.tapButton('Settle now');
  await expect(phone.getControl('radio', 'Cash')).toContainText('1,500');
  await phone.tapButton('Confirm payment');

  await expect(phone.getButton('Next slip')).toBeVisible();
  expect(await getExpectedCash(shop)).toBe('5500.00');
});

test("a cashier's void needs a manager PIN", async ({ phone, shop }) => {
  await addMember(shop, 'manager', { pin: '4321' });
  await openSlip(phone, await addMember(shop, 'cashier'));

  await phone.tapButton('Void slip');
  await phone.fillField('Reason', 'Wrong colour');
  await phone.tapButton('Void slip');
  await phone.typeDigits('4321');
  await phone.tapButton('Approve');

  await expect(phone.getText('Approved by Imran')).toBeVisible();
  expect((await shop.api.get(`/rolls/${roll.id}`)).remainingMeters).toBe('50.00');
  expect(await getExpectedCash(shop)).toBe('500.00');
});

test('a cash refund without an open shift offers to open one', async ({ phone, shop }) => {
  await shop.api.post(`/shifts/${shift.id}/close`, { countedCash: '4000' });
  await openSlip(phone, shop.owner);

  await phone.tapButton('Return');
  await phone.tapButton('Return all');
  await phone.tapButton('Confirm refund');
  await phone.fillField('Opening float', '4000');
  await phone.tapButton('Open shift');

  await expect(phone.getText('Give back in cash')).toBeVisible();
});

test('retrying a return whose response was lost refunds once', async ({ phone, shop }) => {
  await openSlip(phone, shop.owner);
  const dropResponse = async route => {
    await route.fetch();
    await route.abort();
  };
  await phone.page.route('**/returns', dropResponse, { times: 1 });
  await phone.tapButton('Return');
  await phone.tapButton('Return all');
  await phone.tapButton('Confirm refund');
  await expect(phone.getButton('Raw silk · Maroon')).toContainText('3.5 m returned');

  await phone.tapButton('Retry');

  await expect(phone.getText('Give back in cash')).toBeVisible();
  expect(await getExpectedCash(shop)).toBe('500.00');
});
