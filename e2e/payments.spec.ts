import { readPdfPages } from '../server/test/pdfText';
import { createCustomerWithWell } from './support/backend';
import { createInvoice, openDocument, pumpLine } from './support/billing';
import { expect, test } from './support/fixtures';
import {
  connectPayments,
  generatePhoneNumber,
  payByBankTransfer,
  payByCard,
  readLink,
  runSandboxAction,
  sendLink,
} from './support/payments';

const listPayments = async member => (await member.call('GET', '/payments')).items;

async function openPaymentsSetup(phone) {
  await phone.openTab('Money');
  await phone.tap(/Set up$/);
}

let owner;
test.beforeEach(async ({ backend }) => {
  owner = await backend.createOwner();
});

test('an owner connects payments on the gateway’s page', async ({ phone }) => {
  await phone.launch(owner);
  await openPaymentsSetup(phone);

  const pageOpening = phone.page.context().waitForEvent('page');
  await phone.tap('Connect payments');
  const gatewayPage = await pageOpening;
  await expect(phone.getText('Pending')).toBeVisible();
  await gatewayPage.getByRole('button', { name: 'Submit and approve' }).click();

  await expect(gatewayPage.getByText('Go back to the app')).toBeVisible();
  await expect(phone.getText('Ready')).toBeVisible();
  await expect(phone.getText('Checking ending 6789')).toBeVisible();
});

test('the office sees the state, and cannot connect', async ({ phone, backend }) => {
  await phone.launch(await backend.createMember(owner, 'office'));

  await openPaymentsSetup(phone);

  await expect(phone.getText(/^Only an owner can connect/)).toBeVisible();
  await expect(phone.getButton('Connect payments')).toBeHidden();
});

test.describe('with a sent invoice of $108', () => {
  test.beforeEach(async ({ page, backend, phone }) => {
    await connectPayments(owner);
    await page.goto(await sendLink(backend, owner, 'invoice', await createInvoice(owner)));
    await phone.launch(owner);
  });

  test('acceptance 9: a test card pays it, and a payment is recorded', async ({ page, phone }) => {
    await payByCard(page);

    await expect(page.getByText('We received your payment of $108.00.')).toBeVisible();
    await openDocument(phone, 'INV-0001');
    await expect(phone.getText('Paid')).toBeVisible();
    await expect(phone.getText('Card ending 4242')).toBeVisible();
    expect(await listPayments(owner)).toMatchObject([
      { method: 'card', cents: 10_800, status: 'succeeded' },
    ]);
  });

  test('a revoked link no longer opens the pay page', async ({ page, phone }) => {
    await openDocument(phone, 'INV-0001');

    await phone.chooseMenuItem(/^Revoke link for \+\d+$/);
    await expect(phone.getText('Revoke this link?')).toBeVisible();
    await phone.tap('Revoke link');

    await expect(phone.getText(/since revoked$/)).toBeVisible();
    await expect.poll(async () => (await page.request.get(page.url())).status()).toBe(404);
  });

  test('a bank transfer is processing until the bank settles it', async ({ page }) => {
    await payByBankTransfer(page);
    await expect(page.getByText('Bank transfer processing')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Pay by card' })).toBeHidden();

    await runSandboxAction(page, owner, 'settle', (await listPayments(owner))[0].externalId);
    await page.reload();

    await expect(page.getByText('$108.00 of $108.00 paid')).toBeVisible();
  });

  test('two card refunds each reopen part of the balance', async ({ page, phone }) => {
    await payByCard(page);
    await openDocument(phone, 'INV-0001');

    for (const paidText of ['$100.00 of $108.00 paid', '$92.00 of $108.00 paid']) {
      await phone.tap(/Card ending 4242/);
      await phone.tap(/Refund$/);
      await phone.fill({ Amount: '8', Reason: 'Part returned' });
      await phone.tap('Refund $8.00');
      await expect(phone.getText(new RegExp(paidText.replaceAll('$', '\\$')))).toBeVisible();
      await expect(phone.page.getByRole('dialog')).toBeHidden();
    }

    await page.reload();
    await expect(page.getByText('$16.00 refunded')).toBeVisible();
  });

  test('a payout lists under its status, with the payment in it', async ({ page, phone }) => {
    await payByCard(page);
    await runSandboxAction(page, owner, 'createPayout');

    await phone.openTab('Money');
    await phone.tapText('Payouts');
    await phone.tapText('Deposited');
    await expect(phone.getText('Nothing to show')).toBeVisible();
    await phone.tapText('On the way');
    await phone.tap(/\$104\.57/);

    await expect(phone.getText('INV-0001 · Card ending 4242')).toBeVisible();
  });
});

test('a $6,400 quote is approved by text, half paid, invoiced and paid in full', async ({
  page,
  phone,
  backend,
}) => {
  await connectPayments(owner);
  const { customer, site } = await createCustomerWithWell(owner);
  const mobileNumber = generatePhoneNumber();
  const receiptEmail = `${customer.id}@example.com`;
  const quote = await owner.create('/quotes', {
    customerId: customer.id,
    siteId: site.id,
    lines: [
      { ...pumpLine, unitCents: 500_000 },
      { ...pumpLine, desc: 'Labor', unitCents: 100_000, taxable: false },
    ],
    depositCents: 320_000,
  });
  async function sendByText() {
    await phone.tap('Send');
    await phone.fill({ 'Mobile number': mobileNumber });
    await phone.tap('Send text');
  }
  await phone.launch(owner);

  await test.step('the customer approves and pays the deposit', async () => {
    await openDocument(phone, 'Q-0001');
    await sendByText();
    await page.goto(await readLink(backend, mobileNumber));
    await page.getByLabel('Your full name').fill('Dana Whitfield');
    await page.getByRole('button', { name: 'Accept quote' }).click();
    await payByCard(page);
    await expect(page.getByText('$3,200.00 of $3,200.00 deposit paid')).toBeVisible();
  });

  await test.step('the finished job’s invoice shows the deposit', async () => {
    await owner.call('POST', `/jobs/${quote.id}/complete`);
    await expect(phone.getText(/\$3,200\.00 of \$3,200\.00 deposit paid/)).toBeVisible();
    await phone.tap('Convert to invoice');
    await expect(phone.getText('INV-0001')).toBeVisible();
    await expect(phone.getText('$3,200.00 of $6,400.00 paid')).toBeVisible();
    await sendByText();
    await page.goto(await readLink(backend, mobileNumber, 2));
    await expect(page.getByText('$3,200.00 of $6,400.00 paid')).toBeVisible();
    await expect(page.getByText(/· Deposit/)).toBeVisible();
  });

  await test.step('the customer pays the balance', async () => {
    await page.getByLabel('Email for your receipt').fill(receiptEmail);
    await payByCard(page);
  });

  await expect(page.getByText('$6,400.00 of $6,400.00 paid')).toBeVisible();
  await expect(phone.getText(/\$6,400\.00 of \$6,400\.00 paid/)).toBeVisible();
  expect((await backend.readLatestMessage(receiptEmail)).text).toContain('Balance due: $0.00');
  const pdfPath = await page.getByRole('link', { name: 'Download PDF' }).getAttribute('href');
  const [pdfText] = readPdfPages(await (await page.request.get(pdfPath)).body());
  expect(pdfText).toMatch(/Total\n\$6,400\.00.*3,200\.00.*3,200\.00.*Balance due\n\$0\.00/s);
  expect(await listPayments(owner)).toMatchObject([{ cents: 320_000 }, { cents: 320_000 }]);
});
