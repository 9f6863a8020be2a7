import { expect, test } from './support/fixtures';
import { generateEmail, PASSWORD } from './support/Shop';
import { addMember } from './support/staff';

async function openSetting(phone, member, title) {
  await phone.signIn(member);
  await phone.tapButton('Settings');
  await phone.tapButton(title);
}

test('invited staff land in their branch and role', async ({ phone, createPhone, shop }) => {
  await shop.api.post('/branches', { name: 'Anarkali' });
  await openSetting(phone, shop.owner, 'Staff');
  await phone.tapButton('Invite staff');
  await phone.fillField('Their e-mail', generateEmail());
  await phone.tapChoice('Cashier');
  await phone.tapControl('switch', 'Liberty Market');
  await phone.tapControl('switch', 'Anarkali');
  await phone.tapButton('Send invite');
  const code = await phone.getText(/^\w{4}-\w{4}-\w{4}$/).innerText();

  const cashierPhone = await createPhone();
  await cashierPhone.page.goto('/');
  await cashierPhone.tapButton('I have an invite code');
  await cashierPhone.fillField('Invite code', code.toLowerCase());
  await cashierPhone.fillField('Your name', 'Hina');
  await cashierPhone.fillField('Choose a password', PASSWORD);
  await cashierPhone.tapButton('Join');
  await cashierPhone.tapButton('Settings');
  await cashierPhone.tapButton('Account');

  await expect(cashierPhone.getText('Cashier · Anarkali')).toBeVisible();
});

test('a deactivated member is signed out without a tap', async ({ phone, createPhone, shop }) => {
  const cashierPhone = await createPhone();
  await cashierPhone.signIn(await addMember(shop, 'cashier', { displayName: 'Hina' }));
  await openSetting(phone, shop.owner, 'Staff');
  await phone.tapButton('Hina');

  await phone.tapButton('Deactivate');
  await expect(phone.getText('Deactivate Hina?')).toBeVisible();
  await phone.tapButton('Deactivate');

  await expect(cashierPhone.getText('You were signed out. Sign in again.')).toBeVisible();
});

test('a new branch charges its own price and taxes', async ({ phone, shop }) => {
  const gst = await shop.api.post('/tax-rates', { name: 'GST', percent: '18', inclusive: false });
  const variant = await shop.createVariant({ taxRateId: gst.id });
  await openSetting(phone, shop.owner, 'Branches');

  await phone.tapButton('Add branch');
  await phone.fillField('Branch name', 'Anarkali');
  await phone.tapButton('Add branch');
  await phone.tapButton('Anarkali');
  await phone.tapControl('switch', 'GST 18%');
  await phone.tapButton('Save');
  await expect(phone.getButton('Anarkali, No tax')).toBeVisible();
  await phone.page.reload();
  await phone.tapButton('Catalogue');
  await phone.tapButton('Raw silk');
  await phone.tapButton('Details');
  await phone.tapButton('Anarkali');
  await expect(phone.getText('Price in Anarkali')).toBeVisible();
  await phone.fillField('Price per meter', '1100');
  await phone.tapButton('Save');
  await expect(phone.getButton('Anarkali, Its own price')).toBeVisible();

  const branchId = (await shop.api.get('/branches')).items[1].id;
  const roll = await shop.createRoll('50', { branchId, variantId: variant.id });
  expect((await shop.createCutSlip(roll, '2', { branchId })).total).toBe('2200.00');
});
