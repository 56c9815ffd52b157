import { test as base, expect } from '@playwright/test';
import { writeAuditReport } from './audit';
import { createBackend } from './backend';
import { captureScreen } from './capture';
import { enlargeText } from './largeText';
import { createPhone } from './phone';

const getVariant = testInfo => testInfo.project.name.replace('screenshots-', '');

export function getScreenshotDirectory() {
  return `build/screenshots/${getVariant(base.info())}`;
}

async function prepareContext(context, testInfo) {
  if (getVariant(testInfo) === 'large-text') {
    await context.addInitScript(enlargeText);
  }
  return context;
}

export const test = base.extend({
  async context({ context }, provide, testInfo) {
    await provide(await prepareContext(context, testInfo));
  },
  async backend({ playwright, baseURL }, provide) {
    const request = await playwright.request.newContext({ baseURL });
    await provide(createBackend(request));
    await request.dispose();
  },
  /** Opens another phone with its own storage. An uncaught error in any phone fails the test. */
  async openPhone({ browser }, provide, testInfo) {
    const phones = [];
    await provide(async () => {
      const context = await prepareContext(await browser.newContext(), testInfo);
      phones.push(await createPhone(context));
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
  /** Saves and audits a screen in `build/screenshots/<variant>/`. */
  async capture({ phone }, provide, testInfo) {
    const variant = getVariant(testInfo);
    const directory = getScreenshotDirectory();
    await provide((name, page = phone.page) => captureScreen(page, { name, variant, directory }));
    writeAuditReport(directory);
  },
});

export { expect };
