import { expect, test as baseTest } from '@playwright/test';

import { Phone } from './Phone';
import { Shop } from './Shop';

export const test = baseTest.extend({
  shop: async ({ request }, use) => use(await Shop.create(request)),

  /** Opens a further phone. An uncaught error on any phone fails the test. */
  createPhone: async ({ browser }, use) => {
    const contexts = [];
    const uncaughtErrors = [];
    await use(async (contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', webError => uncaughtErrors.push(webError.error().stack));
      return new Phone(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  phone: async ({ createPhone }, use) => use(await createPhone()),
});

export { expect };
