import { buildLargeDocument, createContractor } from '../support/contractor';
import { test } from '../support/fixtures';
import {
  connectPayments,
  payByBankTransfer,
  payByCard,
  runSandboxAction,
  sendLink,
} from '../support/payments';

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
  await openQuote();
  await page.getByText('Decline this quote').click();
  await page.getByRole('button', { name: 'Yes, decline it' }).click();
  await page.getByText(/^Declined on/).waitFor();
  await capture('payments-page-quote-5-declined', page);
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

test('a large invoice, and the other hosted pages', async ({ page, backend, capture }) => {
  const { owner } = await createContractor(backend, page);
  const invoice = await owner.create('/invoices', await buildLargeDocument(owner));
  await page.goto(await sendLink(backend, owner, 'invoice', invoice));
  await page.getByLabel('Amount to pay').fill('2,000,000');
  await page.getByRole('button', { name: 'Pay by card' }).click();
  await page.getByRole('alert').waitFor();
  await capture('payments-page-pay-6-large-refused', page);
  await page.goto('/pay/unknown');
  await capture('payments-page-unknown-link', page);
  await page.goto('/pay/setup-done');
  await capture('payments-page-setup-done', page);
});

test('a failed payout, as the office sees it', async ({ page, phone, backend, capture }) => {
  const { owner, fields } = await createContractor(backend, page);
  const invoice = await owner.create('/invoices', fields);
  await page.goto(await sendLink(backend, owner, 'invoice', invoice));
  await payByCard(page);
  await runSandboxAction(page, owner, 'createPayout');
  await owner.call('POST', '/payment-account/refresh');
  const { items: payouts } = await owner.call('GET', '/payouts');
  await runSandboxAction(page, owner, 'failPayout', payouts[0].id);
  await phone.launch(await backend.createMember(owner, 'office'));
  await phone.openTab('Money');
  await phone.tapText('Payouts');
  await phone.tap(/1 payment.*Failed/);
  await capture('payments-app-9-payout-failed');
  await phone.tap(/Check the bank account/);
  await phone.getText('Payouts go to').waitFor();
  await capture('payments-app-10-office');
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
