import { es } from '../../i18n/es';
import {
  addCustomLine,
  createInvoice,
  openDocument,
  pumpLine,
  startQuote,
} from '../support/billing';
import { markPaymentsReady } from '../support/documents';
import { test } from '../support/fixtures';

test.describe('the demo company', () => {
  test.beforeEach(async ({ phone, backend }) => phone.launch(await backend.openDemoSession('ray')));

  test('money', async ({ phone, capture }) => {
    await phone.openTab('Money');
    await capture('billing-money');
    await phone.tap('New quote or invoice');
    await capture('billing-money-add');
    await phone.tap('Close');
    await phone.tapText('Quotes');
    await capture('billing-money-quotes');
    await phone.page.getByRole('searchbox').fill('zzzz');
    await capture('billing-money-no-match');
    await phone.tap('Invoice settings');
    await capture('billing-settings');
    await phone.tap('Back');
    await phone.openTab('Customers');
    await capture('billing-customers');
    await phone.tapText('Jo Burke');
    await phone.getText('New quote').scrollIntoViewIfNeeded();
    await capture('billing-customer');
  });

  test('invoice', async ({ phone, capture }) => {
    await openDocument(phone, 'INV-0017');
    await capture('billing-invoice');
    await phone.getText('Created').scrollIntoViewIfNeeded();
    await capture('billing-invoice-activity');
    await phone.setOffline(true);
    await phone.tap('Record payment');
    await phone.fill({ Amount: '1,500', 'Check number': '1042' });
    await capture('billing-payment');
    await phone.tap('Review');
    await capture('billing-payment-review');
    await phone.tap('Confirm payment');
    await phone.tap(/Check 1042/);
    await capture('billing-payment-menu');
    await phone.tap(/Record refund/);
    await phone.getField('Reason').waitFor();
    await capture('billing-refund');
    await phone.tap('Close');
    await phone.tap(/Check 1042/);
    await phone.tap(/Reverse payment/);
    await phone.fill({ Reason: 'Returned for insufficient funds' });
    await capture('billing-reversal');
    await phone.tap('Reverse payment');
    await phone.getText('Reversed').scrollIntoViewIfNeeded();
    await capture('billing-invoice-reversed');
    await phone.tap('Record payment');
    await phone.fill({ 'Check number': '1042' });
    await phone.tap('Review');
    await capture('billing-payment-repeated');
  });

  test('sending offline', async ({ phone, capture }) => {
    await openDocument(phone, 'INV-0013');
    await phone.setOffline(true);
    await phone.tap(/^Send/);
    await capture('billing-send');
    await phone.tap(/^Send (text|email)/);
    await capture('billing-send-waiting');
    await phone.tap(/of credit/);
    await capture('billing-credit');
  });

  test('revoking a link', async ({ phone, capture }) => {
    await openDocument(phone, 'INV-0017');
    await phone.tap('More actions');
    await capture('billing-invoice-menu');
    await phone.tap(/Revoke link for/);
    await phone.getText('Revoke this link?').waitFor();
    await capture('billing-revoke');
  });

  test('quote', async ({ phone, capture }) => {
    await openDocument(phone, 'Q-0003');
    await capture('billing-quote-accepted');
    await phone.tap('Back');
    await openDocument(phone, 'Q-0002');
    await capture('billing-quote-expired');
    await phone.tap('Back');
    await openDocument(phone, 'Q-0004');
    await capture('billing-quote-sent');
    await phone.tap('Mark accepted');
    await capture('billing-quote-accept');
    await phone.tap('Cancel');
    await phone.chooseMenuItem('Convert to invoice');
    await phone.getText('Convert this quote to an invoice?').waitFor();
    await capture('billing-quote-convert');
    await phone.tap('Cancel');
    await phone.chooseMenuItem('Mark declined');
    await phone.getText('Mark this quote declined?').waitFor();
    await capture('billing-quote-decline');
  });

  test('unpaid invoices', async ({ phone, capture }) => {
    await phone.openTab('Money');
    await phone.page.getByRole('radio', { name: 'Overdue' }).click();
    await phone.tap(/Abbott Dairy/);
    await capture('billing-invoice-overdue');
    await phone.tap('Back');
    await phone.page.getByRole('radio', { name: 'All' }).click();
    await openDocument(phone, 'INV-0016');
    await capture('billing-invoice-processing');
  });

  test('quote editor', async ({ phone, capture }) => {
    await phone.setOffline(true);
    await startQuote(phone);
    await addCustomLine(
      phone,
      'Stainless submersible pump with a three-wire motor and control box',
      '1,685',
    );
    await capture('billing-quote-editor');
    await phone.tap(/Stainless submersible/);
    await capture('billing-line');
    await phone.tap('Close');
    await phone.fill({ Deposit: '9,000' });
    await phone.tap('Save draft');
    await capture('billing-quote-editor-error');
    await phone.tap('Half');
    await phone.tap('Save draft');
    await capture('billing-quote-draft');
    await phone.tap('More actions');
    await capture('billing-quote-menu');
  });
});

test('a new company', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  await phone.launch(owner);
  await phone.openTab('Money');
  await capture('billing-money-empty');
  await phone.tap('New invoice');
  await phone.tap('Save draft');
  await capture('billing-invoice-editor');
  await createInvoice(owner);
  await phone.restart();
  await openDocument(phone, 'INV-0001');
  await phone.tap('Send');
  await capture('billing-send-blocked');
});

test('a technician, and a text that was not delivered', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const { id: documentId } = await createInvoice(owner);
  await markPaymentsReady(backend, owner);
  const delivery = { type: 'invoice', documentId, method: 'text', recipient: '555-0142' };
  await owner.create('/deliveries', delivery);
  await phone.launch(await backend.createMember(owner, 'tech'));
  await phone.openTab('Money');
  await capture('billing-money-technician');
  await phone.tap(/INV-0001/);
  await phone.getText(/Could not deliver/).waitFor();
  await capture('billing-send-failed');
});

test('a long name and a large amount', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const name = 'Featherstone Ranch and Cattle Company of Blanco County';
  const { id: customerId } = await owner.create('/customers', { name });
  await owner.create('/invoices', { customerId, lines: [{ ...pumpLine, unitCents: 11_875_050 }] });
  await phone.launch(owner);
  await openDocument(phone, 'INV-0001');
  await phone.chooseMenuItem('Mark as handed over');
  await capture('billing-large-invoice');
  await phone.chooseMenuItem('Void invoice');
  await phone.getText('Void this invoice?').waitFor();
  await capture('billing-large-void');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.page.getByRole('searchbox').clear();
  await capture('billing-large-money');
});

test.describe('Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('quotes, credit and payouts', async ({ phone, backend, capture }) => {
    const searchField = phone.page.getByRole('searchbox');
    await phone.launch(await backend.openDemoSession('ray'));
    await phone.openTab(es.common.tabs.money);
    await searchField.fill('INV-0013');
    await phone.tap(/INV-0013/);
    await capture('billing-spanish-credit');
    await phone.tap(es.common.back);
    await phone.tapText(es.billing.plurals.quote);
    await searchField.fill('Q-0004');
    await phone.tap(/Q-0004/);
    await capture('billing-spanish-quote');
    await phone.tap(es.common.back);
    await phone.tapText(es.payments.payouts.title);
    await capture('billing-spanish-payouts');
    await phone.tap(es.billing.settings.title);
    await capture('billing-spanish-settings');
  });
});
