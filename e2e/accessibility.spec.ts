import { findAxeProblems } from './support/audit';
import { createCustomerWithWell } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  fillHomeRequest,
  requestHomeCode,
  signInNewHomeowner,
  turnOffConnect,
} from './support/homeowners';
import { findLayoutProblems } from './support/layoutAudit';
import { connectPayments, payByCard, sendLink } from './support/payments';
import { saveSeats, submitWebCode, submitWebPassword } from './support/webAccount';

const lines = [{ desc: 'Pump, 1 hp', qty: 1, unit: 'each', unitCents: 134_000, taxable: true }];

/** Checks the open page with axe in both color schemes, and checks its targets and text. */
async function expectAccessible(page, stateName) {
  await page.waitForLoadState();
  await page.evaluate(() => document.fonts.ready);
  expect.soft(await page.evaluate(findLayoutProblems), stateName).toEqual([]);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    expect.soft(await findAxeProblems(page), `${stateName}, ${colorScheme}`).toEqual([]);
  }
}

async function openDocument(page, backend, type, fields = {}) {
  const owner = await backend.createOwner();
  await connectPayments(owner);
  const { customer, site } = await createCustomerWithWell(owner);
  const document = await owner.create(`/${type}s`, {
    customerId: customer.id,
    siteId: site.id,
    lines,
    terms: 'One year on parts and labor.',
    ...fields,
  });
  await page.goto(await sendLink(backend, owner, type, document));
}

async function followLink(page, name) {
  const link = page.getByRole('link', { name });
  await page.goto(await link.evaluate(anchor => anchor.href));
}

test('the web account passes axe', async ({ page, backend }) => {
  const owner = await backend.createOwner();
  await backend.createMember(owner, 'tech');

  await submitWebPassword(page, owner, 'wrong');
  await expectAccessible(page, 'refused password');
  await submitWebPassword(page, owner);
  await expectAccessible(page, 'code');
  await submitWebCode(page, await backend.readCode(owner.smsPhone));
  await saveSeats(page, '1');
  await expectAccessible(page, 'refused seats');
  await saveSeats(page, '5');
  await expectAccessible(page, 'plan');
  await page.goto('/web/history');
  await expectAccessible(page, 'history');
  await page.goto('/web/export');
  await expectAccessible(page, 'export');
});

test('the quote page passes axe', async ({ page, backend }) => {
  await openDocument(page, backend, 'quote', { title: 'Replace pump', depositCents: 50_000 });

  await page.getByText('Decline this quote').click();
  await expectAccessible(page, 'open');
  await page.getByLabel('Your full name').fill('Dana Whitfield');
  await page.getByRole('button', { name: 'Accept quote' }).click();
  await page.getByRole('button', { name: 'Pay by card' }).waitFor();
  await expectAccessible(page, 'deposit due');
});

test('the pay page passes axe', async ({ page, backend }) => {
  await openDocument(page, backend, 'invoice');

  await expectAccessible(page, 'open');
  await payByCard(page, '4000000000000002');
  await expectAccessible(page, 'declined');
  await payByCard(page);
  await expectAccessible(page, 'paid');
});

test('the homeowner app passes axe', async ({ page, backend }) => {
  const owner = await backend.createOwner();
  const homePath = `/home/${owner.companyId}/`;

  await page.goto(homePath);
  await expectAccessible(page, 'sign-in');
  await requestHomeCode(page, owner.companyId, 'nobody@example.com');
  await expectAccessible(page, 'code');
  const { well } = await signInNewHomeowner(page, backend, owner);
  await expectAccessible(page, 'overview');
  await followLink(page, well.name);
  await expectAccessible(page, 'well');
  await fillHomeRequest(page, 'No water at the tap.');
  await expectAccessible(page, 'new request');
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('heading', { name: 'Your request' }).waitFor();
  await expectAccessible(page, 'request');
  await turnOffConnect(backend, owner);
  await page.goto(homePath);
  await expectAccessible(page, 'requests off');
  await followLink(page, 'History');
  await expectAccessible(page, 'history');
  await page.goto(`${homePath}offline`);
  await expectAccessible(page, 'offline');
});

test('the error pages pass axe', async ({ page }) => {
  for (const path of ['/web/missing', '/quote/missing', '/pay/missing', '/home/missing/']) {
    await page.goto(path);
    await expectAccessible(page, path);
  }
});
