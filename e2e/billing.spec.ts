import { createCustomerWithWell } from './support/backend';
import {
  addCustomLine,
  createInvoice,
  openDocument,
  pumpLine,
  startQuote,
} from './support/billing';
import { expect, test } from './support/fixtures';

const listItems = async (member, path) => (await member.call('GET', path)).items;

async function reviewCheck(phone, amount, checkNumber) {
  await phone.fill({ Amount: amount, 'Check number': checkNumber });
  await phone.tap('Review');
}

let owner;
test.beforeEach(async ({ backend }) => {
  owner = await backend.createOwner();
});

test('acceptance 7: a $100 quote at 8% totals $108.00, and its invoice gets a number', async ({
  phone,
}) => {
  await createCustomerWithWell(owner);
  await phone.launch(owner);

  await startQuote(phone);
  await addCustomLine(phone, 'Pressure switch', '100');
  await expect(phone.getText('$108.00')).toBeVisible();
  await phone.tap('Save draft');
  await phone.chooseMenuItem('Convert to invoice');
  await expect(phone.getText('Convert this quote to an invoice?')).toBeVisible();
  await phone.tap('Convert to invoice');

  await expect(phone.getText('INV-0001')).toBeVisible();
  expect(await listItems(owner, '/invoices')).toMatchObject([{ total: 10_800 }]);
});

test('acceptance 8: sending is blocked until payments are connected', async ({ phone }) => {
  await createInvoice(owner);
  await phone.launch(owner);

  await openDocument(phone, 'INV-0001');
  await phone.tap('Send');

  await expect(phone.getText('Connect payments to accept card or ACH')).toBeVisible();
  expect(await listItems(owner, '/deliveries')).toEqual([]);
});

test('a quote drafted offline gets its number when the phone reconnects', async ({ phone }) => {
  await createCustomerWithWell(owner);
  await phone.launch(owner);
  await phone.setOffline(true);

  await startQuote(phone);
  await addCustomLine(phone, 'Pressure switch', '100');
  await phone.tap('Save draft');
  await expect(phone.getText('It gets its number when this phone syncs.')).toBeVisible();
  await phone.setOffline(false);

  await expect(phone.getText('Q-0001')).toBeVisible();
});

test('a quote drafted offline keeps its total when the tax rate changes meanwhile', async ({
  phone,
}) => {
  await createCustomerWithWell(owner);
  await phone.launch(owner);
  await phone.setOffline(true);
  await owner.call('PATCH', '/company/quote-defaults', { taxRate: 9 });

  await startQuote(phone);
  await addCustomLine(phone, 'Pressure switch', '100');
  await phone.tap('Save draft');
  await phone.setOffline(false);

  await expect.poll(() => listItems(owner, '/quotes')).toMatchObject([{ total: 10_800 }]);
});

test('a duplicate is a new draft with the same lines', async ({ phone }) => {
  const { customer, site } = await createCustomerWithWell(owner);
  await owner.create('/quotes', { customerId: customer.id, siteId: site.id, lines: [pumpLine] });
  await phone.launch(owner);
  await openDocument(phone, 'Q-0001');

  await phone.chooseMenuItem('Duplicate');
  await phone.tap('Save draft');

  await expect(phone.getText('Q-0002')).toBeVisible();
  expect(await listItems(owner, '/quotes')).toMatchObject([{ total: 10_800 }, { total: 10_800 }]);
});

test('editing an invoice updates its total', async ({ phone }) => {
  await createInvoice(owner);
  await phone.launch(owner);
  await openDocument(phone, 'INV-0001');

  await phone.chooseMenuItem('Edit invoice');
  await phone.tap(/^Pump/);
  await phone.fill({ Quantity: '2' });
  await phone.tap('Save');
  await phone.tap('Save draft');

  await expect.poll(() => listItems(owner, '/invoices')).toMatchObject([{ total: 21_600 }]);
});

test('moving the issue date moves the due date with it', async ({ phone }) => {
  const { id } = await createInvoice(owner);
  await phone.launch(owner);
  await openDocument(phone, 'INV-0001');
  await phone.chooseMenuItem('Edit invoice');

  await phone.pickDateTime('Issue date', '2024-03-01');
  await phone.tap('Save draft');

  await expect
    .poll(() => owner.call('GET', `/invoices/${id}`))
    .toMatchObject({ issueDate: '2024-03-01', dueDate: '2024-03-31' });
});

test('a finished job is invoiced with its lines', async ({ phone }) => {
  const { site } = await createCustomerWithWell(owner);
  const job = await owner.create('/jobs', { siteId: site.id, title: 'No water' });
  await owner.create('/job-lines', { jobId: job.id, ...pumpLine });
  await owner.call('POST', `/jobs/${job.id}/complete`);
  await phone.launch(owner);
  await phone.openTab('Customers');
  await phone.tapText('Dana Whitfield');
  await phone.tapText('No water');

  await phone.tap('Create invoice');
  await phone.tap('Save draft');

  await expect(phone.getText('INV-0001')).toBeVisible();
  expect(await listItems(owner, '/invoices')).toMatchObject([{ jobId: job.id, total: 10_800 }]);
});

test('a send that waits offline can be cancelled', async ({ phone, backend }) => {
  await createInvoice(owner);
  await backend.queryDatabase(
    "update billing_settings set payment_status = 'ready' where company_id = $1",
    [owner.companyId],
  );
  await phone.launch(owner);
  await openDocument(phone, 'INV-0001');
  await phone.setOffline(true);
  await phone.tap('Send');
  await phone.tap('Send text');

  await phone.tap(/To \(512\) 555-0142: Offline — will send when connected.*Cancel/);
  await expect(phone.getText('Draft')).toBeVisible();
  await phone.setOffline(false);

  await expect(phone.getText(/^Offline/)).toBeHidden();
  expect(await listItems(owner, '/deliveries')).toEqual([]);
});

test('a deposit shows on the invoice of its quote', async ({ phone }) => {
  const { customer, site } = await createCustomerWithWell(owner);
  const fields = {
    customerId: customer.id,
    siteId: site.id,
    lines: [pumpLine],
    depositCents: 5_400,
  };
  await owner.call('POST', `/quotes/${(await owner.create('/quotes', fields)).id}/accept`);
  await phone.launch(owner);
  await openDocument(phone, 'Q-0001');

  await phone.tap('Record deposit');
  await phone.tap('Review');
  await phone.tap('Confirm payment');
  await phone.tap('Convert to invoice');

  await expect(phone.getText('$54.00 of $108.00 paid')).toBeVisible();
});

test('a reversed check reopens the balance', async ({ phone }) => {
  const { id: documentId } = await createInvoice(owner);
  const check = {
    type: 'invoice',
    documentId,
    method: 'check',
    cents: 10_800,
    checkNumber: '1042',
  };
  await owner.create('/payments', check);
  await phone.launch(owner);
  await openDocument(phone, 'INV-0001');

  await phone.tap(/Check 1042/);
  await phone.tap(/Reverse payment/);
  await phone.fill({ Reason: 'Bounced' });
  await phone.tap('Reverse payment');

  await expect(phone.getText('$0.00 of $108.00 paid')).toBeVisible();
});

test('an overpayment can be applied to the next invoice', async ({ phone }) => {
  const { id: documentId, customerId } = await createInvoice(owner);
  await owner.create('/payments', { type: 'invoice', documentId, method: 'cash', cents: 12_000 });
  await owner.create('/invoices', { customerId, lines: [pumpLine] });
  await phone.launch(owner);
  await openDocument(phone, 'INV-0002');

  await phone.tap(/\$12.00 of credit/);
  await phone.tap('Apply credit');

  await expect(phone.getText('$12.00 of $108.00 paid')).toBeVisible();
});

test.describe('a technician', () => {
  test.beforeEach(async ({ phone, backend }) => {
    const { id: documentId } = await createInvoice(owner);
    const check = { type: 'invoice', documentId, method: 'check', cents: 800, checkNumber: '1042' };
    await owner.create('/payments', check);
    await phone.launch(await backend.createMember(owner, 'tech'));
    await openDocument(phone, 'INV-0001');
  });

  test('takes a check offline, and sees the balance without any payment record', async ({
    phone,
  }) => {
    await phone.setOffline(true);

    await phone.tap('Record payment');
    await reviewCheck(phone, '60', '1043');
    await phone.tap('Confirm payment');
    await expect(phone.getText('$68.00 of $108.00 paid')).toBeVisible();
    await phone.setOffline(false);

    await expect.poll(() => listItems(owner, '/invoices')).toMatchObject([{ paidCents: 6_800 }]);
    await expect(phone.getText(/Check 104/)).toBeHidden();
  });

  test('is asked about a check number that only the server knows', async ({ phone }) => {
    await phone.tap('Record payment');
    await reviewCheck(phone, '60', '1042');
    await phone.tap('Confirm payment');

    await phone.tap(/1 change was not saved/);
    await phone.tap('Fix');
    await phone.tap('Review');
    await phone.tap('Record it anyway');

    await expect.poll(() => listItems(owner, '/invoices')).toMatchObject([{ paidCents: 6_800 }]);
  });
});

test('the Money tab finds one invoice among 20,000', async ({ phone, backend }) => {
  const { id } = await createInvoice(owner);
  await backend.queryDatabase(
    `with copies as (
       insert into invoices
       select (jsonb_populate_record(invoices, jsonb_build_object(
         'id', gen_random_uuid(), 'number', 'INV-' || n, 'status', 'sent',
         'sent_at', created_at, 'created_at', created_at - n * interval '1 hour'))).*
       from invoices, generate_series(10001, 29999) as n where id = $1
       returning company_id, id
     ), versions as (
       insert into record_versions
       select company_id, 'invoice', id, nextval('record_version_sequence') from copies
       returning version
     )
     update company_sync set version = (select max(version) from versions) where company_id = $2`,
    [id, owner.companyId],
  );
  await phone.launch(owner);

  await phone.openTab('Money');
  await expect(phone.getText('$2,159,892')).toBeVisible();
  await phone.page.getByRole('searchbox').fill('23456');

  await expect(phone.getText(/INV-23456/)).toBeVisible();
});
