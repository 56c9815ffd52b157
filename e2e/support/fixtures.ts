import { test as base, expect } from '@playwright/test';
import { createBackend } from './backend';
import { createPhone } from './phone';

export const test = base.extend({
  async backend({ playwright, baseURL }, provide) {
    const request = await playwright.request.newContext({ baseURL });
    await provide(createBackend(request));
    await request.dispose();
  },
  /** Opens another phone with its own storage. An uncaught error in any phone fails the test. */
  async openPhone({ browser }, provide) {
    const phones = [];
    await provide(async () => {
      phones.push(await createPhone(await browser.newContext()));
      return phones.at(-1);
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(phones.flatMap(phone => phone.pageErrors)).toEqual([]);
  },
  async phone({ context }, provide) {
    const phone = await createPhone(context);
    await provide(phone);
    expect(phone.pageErrors).toEqual([]);
  },
  /** Saves `build/screenshots/<variant>/<name>.png`. */
  async capture({ phone }, provide, testInfo) {
    const variant = testInfo.project.name.replace('screenshots-', '');
    const animationMs = 450;
    await provide(async (name, page = phone.page) => {
      await page.waitForTimeout(animationMs);
      // Playwright scrolls the document to reach a sheet that is still sliding in, which a user cannot.
      await page.evaluate(() =>
        [document.documentElement, document.body].forEach(node => node.scrollTo(0, 0)),
      );
      await page.screenshot({ path: `build/screenshots/${variant}/${name}.png` });
    });
  },
});

export { expect };
