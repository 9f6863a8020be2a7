import moment from 'moment';

import { expect, test } from './support/fixtures';
import { listPrintouts, listSharedItems, pairPrinter } from './support/printer';
import { addMember } from './support/staff';

function createCustomer(shop, openingBalance, fields = {}) {
  return shop.api.post('/customers', { name: 'Ayesha Tailors', openingBalance, ...fields });
}

async function getBalance(shop, customer) {
  return (await shop.api.get(`/customers/${customer.id}`)).balance;
}

async function openCustomer(phone) {
  await phone.tapButton('Customers');
  await phone.tapButton('Ayesha Tailors');
}

async function takeRepayment(phone, amount) {
  await openCustomer(phone);
  await phone.tapButton('Take payment');
  await phone.typeDigits(amount);
  await phone.tapButton(/^Confirm/);
}

test('acceptance check 5: khata above the limit is refused without a manager PIN', async ({
  shop,
  phone,
}) => {
  const customer = await createCustomer(shop, '9000', { creditLimit: '10000' });
  const roll = await shop.createRoll();
  await addMember(shop, 'manager', { pin: '4321' });
  await shop.openShift();
  await phone.signIn(shop.owner);
  await phone.addCut(roll, '2');
  await phone.tapButton('Add customer');
  await phone.tapButton('Ayesha Tailors');
  await phone.tapButton('Settle now');

  await phone.tapChoice('Khata');
  await phone.tapButton('Confirm payment');

  await expect(phone.getText("This goes over the customer's credit limit.")).toBeVisible();
  await expect(phone.getButton('Approve')).toBeDisabled();
  expect(await getBalance(shop, customer)).toBe('9000.00');

  await phone.typeDigits('4321');
  await phone.tapButton('Approve');

  await expect(phone.getText('Khata balance')).toBeVisible();
  await expect(phone.getText('11,000.00')).toBeVisible();
});

test('acceptance check 6: 400 repaid of a 45-day-old 1,000 leaves 600 in 31–60', async ({
  shop,
  phone,
}) => {
  const openingBalanceDate = moment().subtract(45, 'days').format('YYYY-MM-DD');
  await createCustomer(shop, '1000', { openingBalanceDate });
  await phone.signIn(await addMember(shop, 'cashier'));

  await takeRepayment(phone, '400');
  await phone.fillField('Opening float', '500');
  await phone.tapButton('Open shift');
  await phone.tapButton('Done');

  await expect(phone.getControl('group', '31–60: 600')).toBeVisible();
});

test('a repayment takes 4 taps from Home to its printed receipt', async ({ shop, phone }) => {
  await createCustomer(shop, '1000');
  await shop.openShift();
  await pairPrinter(phone, { printsAutomatically: true });
  await phone.signIn(shop.owner);

  await takeRepayment(phone, '400');

  await expect
    .poll(() => listPrintouts(phone))
    .toMatchObject([{ text: expect.stringMatching(/New balance\s+Rs\s600\.00/) }]);
  expect(phone.tapCount).toBe(4);
});

test('a manager moves a repayment to the customer who made it', async ({ shop, phone }) => {
  const customer = await createCustomer(shop, '5000');
  const payer = await createCustomer(shop, '5000', { name: 'Bushra Khan' });
  await shop.openShift();
  const repayment = { branchId: shop.branchId, method: 'cash', amount: '2000' };
  await shop.api.post(`/customers/${customer.id}/repayments`, repayment);
  await phone.signIn(await addMember(shop, 'manager'));
  await openCustomer(phone);
  await phone.tapButton('Paid in cash');

  await phone.tapButton('Correct');
  await phone.tapButton('Customer');
  await phone.tapButton('Bushra Khan');
  await phone.fillField('What was wrong?', 'Wrong customer');
  await expect(phone.getText('was Rs 3,000')).toBeVisible();
  await expect(phone.getText('was Rs 5,000')).toBeVisible();
  await phone.tapButton('Save correction');

  await expect(phone.getText('Corrected by Imran')).toBeVisible();
  expect(await getBalance(shop, customer)).toBe('5000.00');
  expect(await getBalance(shop, payer)).toBe('3000.00');
});

test('a new customer gets a PDF statement in which markup stays text', async ({ shop, phone }) => {
  await phone.signIn(shop.owner);
  await phone.tapButton('Customers');
  await phone.tapButton('Add customer');
  await phone.fillField('Name', '<b>Ali & Sons</b>');
  await phone.fillField('Opening balance', '1,25,000');
  await phone.tapButton('Save customer');

  await phone.tapButton('Share statement');
  await phone.tapButton('Share PDF');

  const [statement] = await listSharedItems(phone);
  expect(statement.text).toMatch(/<b>Ali & Sons<\/b>.*Closing balance Rs\s125,000\.00/);
});
