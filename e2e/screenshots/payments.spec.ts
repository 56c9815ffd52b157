import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createCustomerWithWell } from '../support/backend';
import { test } from '../support/fixtures';
import { photoFile } from '../support/jobs';
import {
  connectPayments,
  payByBankTransfer,
  payByCard,
  runSandboxAction,
  sendLink,
} from '../support/payments';

const lines = [
  { desc: 'Submersible pump, 1 hp', qty: 1, unit: 'each', unitCents: 134_000, taxable: true },
  { desc: 'Drop pipe, 1″ PE', qty: 200, unit: 'ft', unitCents: 170, taxable: true },
  { desc: 'Pull and set labor', qty: 4, unit: 'hr', unitCents: 16_250, taxable: false },
];

async function createContractor(backend, page) {
  const owner = await backend.createOwner();
  const logoFileId = randomUUID();
  await page.request.put(`/files/${logoFileId}`, {
    headers: { Authorization: `Bearer ${owner.token}` },
    multipart: {
      file: { name: 'logo.png', mimeType: 'image/png', buffer: readFileSync(photoFile) },
    },
    failOnStatusCode: true,
  });
  await owner.call('PATCH', '/company', {
    name: 'Hill Country Pump & Well Service',
    phone: '(512) 555-0100',
    licenseNo: '54821-PK',
    logoFileId,
  });
  await connectPayments(owner);
  const { customer, site } = await createCustomerWithWell(owner);
  const terms = 'One year on parts and labor.';
  return { owner, fields: { customerId: customer.id, siteId: site.id, lines, terms } };
}

test('the quote page', async ({ page, backend, capture }) => {
  const { owner, fields } = await createContractor(backend, page);
  async function openQuote() {
    const deposit = { title: 'Replace well pump', depositCents: 123_220 };
    const quote = await owner.create('/quotes', { ...fields, ...deposit });
    await page.goto(await sendLink(backend, owner, 'quote', quote));
    return quote;
  }

  await openQuote();
  await capture('payments-page-quote-1-open', page);
  await page.getByText('Decline this quote').click();
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: 1400 });
  await capture('payments-page-quote-2-answer', page);
  await page.setViewportSize(viewport);
  await page.getByLabel('Your full name').fill('Dana Whitfield');
  await page.getByRole('button', { name: 'Accept quote' }).click();
  await capture('payments-page-quote-3-deposit', page);
  const { id } = await openQuote();
  await backend.queryDatabase("update quotes set valid_until = '2024-05-11' where id = $1", [id]);
  await page.reload();
  await capture('payments-page-quote-4-expired', page);
});

test('the pay page', async ({ page, backend, capture }) => {
  const { owner, fields } = await createContractor(backend, page);
  await page.goto(
    await sendLink(backend, owner, 'invoice', await owner.create('/invoices', fields)),
  );
  await capture('payments-page-pay-1-open', page);
  await payByCard(page, '4000000000000002');
  await capture('payments-page-pay-2-failed', page);
  await page.getByLabel('Amount to pay').fill('1000');
  await payByCard(page);
  await payByBankTransfer(page);
  await capture('payments-page-pay-3-processing', page);
  const { items } = await owner.call('GET', '/payments');
  await runSandboxAction(
    page,
    owner,
    'settle',
    items.find(item => item.method === 'ach').externalId,
  );
  await page.reload();
  await capture('payments-page-pay-4-paid', page);
  const invoice = await owner.create('/invoices', fields);
  const url = await sendLink(backend, owner, 'invoice', invoice);
  await owner.call('POST', `/invoices/${invoice.id}/void`, {});
  await page.goto(url);
  await capture('payments-page-pay-5-void', page);
});

test('Payments setup', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  await phone.launch(owner);
  await phone.openTab('Money');
  await phone.tapText('Payouts');
  await capture('payments-app-1-no-payouts');
  await phone.tap(/Set up$/);
  await capture('payments-app-2-not-connected');
  await owner.call('POST', '/payment-account/onboarding');
  await phone.getText('Pending').waitFor();
  await capture('payments-app-3-pending');
  await connectPayments(owner);
  await phone.getText('Ready').waitFor();
  await phone.setOffline(true);
  await capture('payments-app-4-ready-offline');
  const json = { status: 'not_available', bankLabel: '', pendingReason: '' };
  await phone.page.route('**/payment-account/refresh', route => route.fulfill({ json }));
  await phone.setOffline(false);
  await phone.getText('Not available').waitFor();
  await capture('payments-app-5-not-available');
});

test('payouts and a refund', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await phone.openTab('Money');
  await phone.tapText('Payouts');
  await capture('payments-app-6-payouts');
  await phone.page
    .getByRole('button', { name: /1 payment/ })
    .first()
    .click();
  await capture('payments-app-7-payout');
  await phone.tap(/Card ending 4242/);
  await phone.tap(/Card ending 4242/);
  await phone.tap(/Refund$/);
  await phone.tap(/^Refund \$/);
  await capture('payments-app-8-refund');
});
