import { expect, test } from './support/fixtures';
import { generateEmail, PASSWORD } from './support/Shop';

test('acceptance check 1: a new business has an owner and an empty catalogue', async ({
  phone,
}) => {
  await phone.page.goto('/');
  await phone.tapButton('Create a business');
  await phone.fillField('Business name', 'Noor Fabrics');
  await phone.fillField('First branch', 'Liberty Market');
  await phone.fillField('Your name', 'Noor');
  await phone.fillField('E-mail', generateEmail());
  await phone.fillField('Password', PASSWORD);
  const memberResponse = phone.page.waitForResponse('**/members/me');

  await phone.tapButton('Create business');
  await phone.tapButton('Catalogue');

  expect((await (await memberResponse).json()).role).toBe('owner');
  await expect(phone.getText('Add your first fabric')).toBeVisible();
});

test('a sign-in survives a restart', async ({ phone, shop }) => {
  await phone.signIn(shop.owner);

  await phone.page.reload();
  await phone.tapButton('Catalogue');

  await expect(phone.getText('Add your first fabric')).toBeVisible();
});
