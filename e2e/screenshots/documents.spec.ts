import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { openDocument } from '../support/billing';
import { buildLargeDocument, createContractor } from '../support/contractor';
import { getScreenshotDirectory, test } from '../support/fixtures';
import { payByCard, readLink } from '../support/payments';
import { openWell } from '../support/phone';

test.describe('the demo company', () => {
  test.beforeEach(async ({ phone, backend }) => phone.launch(await backend.openDemoSession('ray')));

  test('sharing an invoice', async ({ phone, capture }) => {
    await openDocument(phone, 'INV-0017');
    await phone.tap('Share PDF');
    await capture('documents-share');
  });

  test('sharing offline', async ({ phone, capture }) => {
    await openDocument(phone, 'INV-0017');
    await phone.setOffline(true);
    await phone.tap(/^Share PDF\. /);
    await capture('documents-share-reason');
  });

  test('sharing a saved sizing', async ({ phone, capture }) => {
    await openWell(phone);
    await phone.tap(/gpm at \d+ ft/);
    await capture('documents-sizing');
  });
});

test('the mails and PDFs that a customer gets', async ({ page, backend, capture }) => {
  const { owner, fields } = await createContractor(backend, page);

  async function sendMail(type, { id: documentId }) {
    const recipient = `${randomUUID()}@example.com`;
    await owner.create('/deliveries', { type, documentId, method: 'email', recipient });
    return recipient;
  }

  /** Captures the latest mail to `recipient`, and saves the PDF at `pdfPath` beside the image. */
  async function captureMail(name, recipient, pdfPath) {
    const { html } = await backend.readLatestMessage(recipient);
    await page.route(`**/${name}`, route =>
      route.fulfill({ contentType: 'text/html', body: html }),
    );
    await page.goto(`/${name}`);
    await capture(name, page);
    const headers = { Authorization: `Bearer ${owner.token}` };
    const response = await page.request.get(pdfPath, { headers, failOnStatusCode: true });
    writeFileSync(`${getScreenshotDirectory()}/${name}.pdf`, await response.body());
  }

  const quoteFields = { ...fields, title: 'Replace well pump', depositCents: 123_220 };
  const quote = await owner.create('/quotes', quoteFields);
  await captureMail('documents-quote', await sendMail('quote', quote), `/quotes/${quote.id}/pdf`);

  const invoice = await owner.create('/invoices', await buildLargeDocument(owner));
  const recipient = await sendMail('invoice', invoice);
  await captureMail('documents-invoice', recipient, `/invoices/${invoice.id}/pdf`);

  const receiptEmail = `${randomUUID()}@example.com`;
  await page.goto(await readLink(backend, recipient));
  await page.getByLabel('Amount to pay').fill('5,000');
  await page.getByLabel('Email for your receipt').fill(receiptEmail);
  await payByCard(page);
  const { items: payments } = await owner.call('GET', '/payments');
  await captureMail('documents-receipt', receiptEmail, `/payments/${payments[0].id}/receipt`);
});
