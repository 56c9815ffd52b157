import path from 'node:path';
import { expect } from '@playwright/test';

const previewDirectory = path.join(__dirname, '../../build/preview');

/** Serves the built preview from disk, so that the app starts with no network, as on a phone. */
async function installPreview(context) {
  await context.route(
    url => url.pathname === '/' || /^\/(_expo|assets)\//.test(url.pathname),
    route => {
      const { pathname } = new URL(route.request().url());
      const fileName = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: path.join(previewDirectory, fileName) });
    },
  );
}

/** Stores a session where the preview keeps it, which skips the sign-in screens. */
export async function storeSession(page, { token, account }) {
  await page.goto('/dev/inbox/messages');
  await page.evaluate(
    session =>
      new Promise(resolve => {
        window.localStorage.setItem('session-token', session.token);
        const opening = window.indexedDB.open('wellhead.device');
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('entries', 'readwrite');
          transaction
            .objectStore('entries')
            .put(JSON.stringify({ account: session.account, endReason: null }), 'session');
          transaction.oncomplete = resolve;
        };
      }),
    { token, account },
  );
}

/** Drives the app as a user does. Its locators see only the visible screen or the open sheet. */
export async function createPhone(context) {
  await installPreview(context);
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));

  const getText = text =>
    page
      .getByText(text, { exact: typeof text === 'string' })
      .filter({ visible: true })
      .last();
  const getButton = name =>
    page.getByRole('button', { name, exact: typeof name === 'string' }).last();
  const getField = label =>
    page
      .getByLabel(label, { exact: true })
      .and(page.locator('input, textarea'))
      .filter({ visible: true })
      .last();

  return {
    page,
    pageErrors,
    getText,
    getButton,
    getField,
    /** Starts the app, signed in as `session` when one is given. */
    async launch(session?) {
      if (session) {
        await storeSession(page, session);
      }
      await page.goto('/');
      await expect(session ? page.getByRole('tab').first() : getButton('Sign in')).toBeVisible();
    },
    async restart() {
      await page.reload();
      await expect(page.getByRole('tab').first()).toBeVisible();
    },
    setOffline: isOffline => context.setOffline(isOffline),
    openTab: name => page.getByRole('tab', { name }).click(),
    tap: name => getButton(name).click(),
    tapText: text => getText(text).click(),
    /** Opens the screen's "…" menu, and taps the item `title`. */
    async chooseMenuItem(title) {
      await getButton('More actions').click();
      await page.getByRole('dialog').getByText(title, { exact: true }).last().click();
    },
    async fill(valuesByLabel) {
      for (const [label, value] of Object.entries(valuesByLabel)) {
        await getField(label).fill(value);
      }
    },
    /** Sets a date field to `YYYY-MM-DD`, or a time field to `HH:MM`. */
    async pickDateTime(label, value) {
      await getButton(new RegExp(`^${label}: `)).click();
      await page.getByTestId('date-time-picker').fill(value);
      await getButton('Done').click();
    },
    /** Runs `openPicker`, and answers the image picker with `file`. */
    async pickImage(openPicker, file) {
      const chooser = page.waitForEvent('filechooser');
      await openPicker();
      await (await chooser).setFiles(file);
    },
  };
}

export async function openWell(phone, customerName = 'Dana Whitfield', wellName = 'House well') {
  await phone.openTab('Customers');
  await phone.page.getByRole('searchbox').fill(customerName);
  await phone.tapText(customerName);
  await phone.tapText(wellName);
}
