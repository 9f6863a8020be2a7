import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Scans the page once the button `buttonName` shows that its content has loaded. */
async function expectNoViolations(phone, buttonName) {
  await expect(phone.getButton(buttonName)).toBeVisible();
  // Legacy mode scans in place, where the default opens a further page for each scan.
  const { violations } = await new AxeBuilder({ page: phone.page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const failures = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(failures, `violations on the screen with button ${buttonName}`).toEqual([]);
}

test('the main screens and sheets have no serious accessibility violation', async ({
  phone,
  shop,
}) => {
  const roll = await shop.createRoll();
  await shop.openShift();
  await shop.api.post('/customers', { name: 'Ayesha Tailors', openingBalance: '2500' });

  await test.step('sign-in', async () => {
    await phone.page.goto('/');
    await expectNoViolations(phone, 'Sign in');
    await phone.signIn(shop.owner);
  });

  await test.step('sale', async () => {
    await phone.scanCode(roll.barcode);
    await phone.typeDigits('3');
    await expectNoViolations(phone, /^Add cut/);
    await phone.tapButton(/^Add cut/);
    await expectNoViolations(phone, 'Settle now');
    await phone.tapButton('Settle now');
    await expectNoViolations(phone, 'Confirm payment');
    await phone.tapButton('Confirm payment');
    await expectNoViolations(phone, 'Done');
    await phone.tapButton('Done');
    await expectNoViolations(phone, 'Shift open');
  });

  await test.step('catalogue', async () => {
    await phone.tapButton('Catalogue');
    await expectNoViolations(phone, 'Raw silk');
    await phone.tapButton('Raw silk');
    await expectNoViolations(phone, 'Remove Maroon');
    await phone.tapButton('Back');
    await phone.tapButton('Back');
  });

  await test.step('customers in the dark scheme', async () => {
    await phone.page.emulateMedia({ colorScheme: 'dark' });
    await phone.tapButton('Customers');
    await expectNoViolations(phone, 'Ayesha Tailors');
    await phone.tapButton('Ayesha Tailors');
    await expectNoViolations(phone, 'Opening balance');
    await phone.tapButton('Edit customer');
    await expectNoViolations(phone, 'Save customer');
  });

  await test.step('a sheet above another', async () => {
    await phone.fillField('Name', 'Ayesha Boutique');
    await phone.tapButton('Close');
    await expectNoViolations(phone, 'Keep editing');
  });
});
