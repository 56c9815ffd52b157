import { randomUUID } from 'node:crypto';
import { isReminderDue } from '@domain/billing/reminders';
import { addDays } from '@domain/calendar';
import { stringify } from 'csv-stringify/sync';
import { describe, expect, test } from 'vitest';
import {
  buildCustomerFile,
  finishImport,
  importFile,
  readSample,
  uploadFile,
} from '../../../test/imports';
import { createOwner } from '../../../test/members';
import { createCustomer, postRecord } from '../../../test/records';
import { pullRecords } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';
import { expireImports } from './backgroundJobs';
import { buildWellheadRow, wellheadHeader } from './wellheadLayout';

const server = await startTestServer();

async function importSample(name, kind = 'customers') {
  const owner = await createOwner(server);
  return { owner, summary: await importFile(server, owner, readSample(name), kind) };
}

describe('preview', () => {
  test('adds no record', async () => {
    const owner = await createOwner(server);

    const { report } = await uploadFile(owner, readSample('jobber_clients'));

    expect(report.recordCounts).toMatchObject({ customer: 2, site: 2 });
    expect(await pullRecords(owner, 'customer')).toEqual([]);
  });

  test('lists the skipped rows with their numbers and reasons', async () => {
    const owner = await createOwner(server);
    const { id } = await uploadFile(owner, 'Name,Phone\nAnn,\n,5125550100');

    const { body } = await owner.api
      .get(`/imports/${id}/rows`)
      .query({ filter: 'skipped', offset: 0 });

    expect(body).toMatchObject([{ rowNumber: 3, messages: [{ code: 'no_customer_name' }] }]);
  });

  test('a corrected column mapping is used by the run', async () => {
    const owner = await createOwner(server);
    const { id } = await uploadFile(owner, 'Who,Where\nAnn Lee,1 Oak St');

    await owner.api
      .put(`/imports/${id}/columns`)
      .send({ fields: ['name', 'street'] })
      .expect(200);
    await finishImport(server, owner, id);

    expect(await pullRecords(owner, 'site')).toMatchObject([{ address: '1 Oak St' }]);
  });
});

describe('run', () => {
  test.each([
    ['jobber_clients', 'customers'],
    ['housecall_pro_customers', 'customers'],
    ['quickbooks_customers', 'customers'],
    ['wells_spreadsheet', 'customers'],
    ['quickbooks_items', 'items'],
  ])('importing %s again adds nothing', async (name, kind) => {
    const { owner, summary } = await importSample(name, kind);

    const { status, report } = await importFile(server, owner, readSample(name), kind);

    expect(status).toBe('done');
    expect(report.rowCounts).toMatchObject({ added: 0, matched: summary.report.rowCounts.added });
  });

  test("a well goes to the existing customer's existing site", async () => {
    const { owner } = await importSample('housecall_pro_customers');
    const site = (await pullRecords(owner, 'site')).find(({ address }) =>
      address.startsWith('8 Fern'),
    );

    const { report } = await importFile(server, owner, readSample('wells_spreadsheet'));

    expect(report.recordCounts).toMatchObject({ customer: 1, site: 1, well: 2, equipment: 1 });
    expect(await pullRecords(owner, 'well')).toContainEqual(
      expect.objectContaining({ siteId: site.id, depthFt: 240 }),
    );
  });

  test('an existing customer is never changed', async () => {
    const owner = await createOwner(server);
    const customer = await createCustomer(owner, {
      name: 'Ann Lee',
      phone: '5125550100',
      email: '',
    });

    const { report } = await importFile(
      server,
      owner,
      'Name,Phone,Email\nAnn Lee,512-555-0100,ann@example.com',
    );

    expect(report.rowCounts).toMatchObject({ matched: 1, flagged: 1 });
    expect(await pullRecords(owner, 'customer')).toEqual([customer]);
  });

  test('sends no message', async () => {
    await importSample('quickbooks_customers');

    expect(await server.readMessages('jose@example.com')).toEqual([]);
  });

  test('a company runs one import at a time', async () => {
    const owner = await createOwner(server);
    const first = await uploadFile(owner, 'Name\nAnn');
    const second = await uploadFile(owner, 'Name\nAnn');
    await owner.api.post(`/imports/${first.id}/start`).expect(202);

    const response = await owner.api.post(`/imports/${second.id}/start`);

    expect(response.body.code).toBe('import_running');
  });

  test('a run whose process stopped is marked as failed', async () => {
    const owner = await createOwner(server);
    const { id } = await uploadFile(owner, 'Name\nAnn');
    await server.database
      .updateTable('imports')
      .set({ status: 'running', updatedAt: '2020-01-01T00:00:00Z' })
      .where('id', '=', id)
      .execute();

    await expireImports(server.database);

    expect((await owner.api.get(`/imports/${id}`)).body.status).toBe('failed');
  });

  test("Wellhead's own layout is read back exactly", async () => {
    const [source, target] = [await createOwner(server), await createOwner(server)];
    const customer = await createCustomer(source, {
      name: '=SUM(A1)',
      phone: '+1 512 555 0100',
      notes: '\'=x\r\n"n/a"  é',
    });
    const namesakes = [
      await createCustomer(source, { name: 'Total' }),
      await createCustomer(source, { name: 'Total' }),
    ];
    const site = await postRecord(source, '/sites', {
      customerId: customer.id,
      address: '1 Oak St',
      lat: 30.123456789,
      lng: -98.5,
      accessNotes: '-',
    });
    const well = {
      ...(await postRecord(source, '/wells', {
        siteId: site.id,
        name: 'Barn',
        depthFt: 1.025,
        notes: '@home',
      })),
      archived: true,
    };
    const rows = [
      buildWellheadRow(customer, site, well),
      ...namesakes.map(namesake => buildWellheadRow(namesake)),
    ];

    await importFile(
      server,
      target,
      stringify([wellheadHeader, ...rows], {
        bom: true,
        escape_formulas: true,
        quoted_string: true,
      }),
    );

    expect(await pullRecords(target, 'customer')).toEqual([customer, ...namesakes]);
    expect(await pullRecords(target, 'site')).toEqual([site]);
    expect(await pullRecords(target, 'well')).toEqual([well]);
  });
});

describe('an opening balance', () => {
  async function importBalance() {
    const { owner, summary } = await importSample('quickbooks_customers');
    const [invoice] = await pullRecords(owner, 'invoice');
    return { owner, summary, invoice };
  }

  function payInFull(owner, invoice) {
    const payment = {
      id: randomUUID(),
      type: 'invoice',
      documentId: invoice.id,
      method: 'cash',
      cents: invoice.total,
    };
    return owner.api.post('/payments').send(payment).expect(204);
  }

  test('is owed, with no number and no tax', async () => {
    const { invoice } = await importBalance();

    expect(invoice).toMatchObject({
      kind: 'openingBalance',
      status: 'sent',
      number: null,
      tax: 0,
      total: 125_000,
    });
  });

  test('can be paid like an invoice', async () => {
    const { owner, invoice } = await importBalance();

    await payInFull(owner, invoice);

    expect(await pullRecords(owner, 'invoice')).toMatchObject([{ status: 'paid' }]);
  });

  test('gets no overdue reminder', async () => {
    const { invoice } = await importBalance();
    const history = { reminderCount: 0, lastSentDate: invoice.issueDate };

    const isDue = isReminderDue(invoice, history, addDays(invoice.dueDate, 10));

    expect(isDue).toBe(false);
  });

  test('cannot be edited', async () => {
    const { owner, invoice } = await importBalance();

    const response = await owner.api.patch(`/invoices/${invoice.id}`).send({ notes: 'Edited' });

    expect(response.body.code).toBe('opening_balance_not_editable');
  });

  test('is removed by undo', async () => {
    const { owner, summary } = await importBalance();

    await owner.api.post(`/imports/${summary.id}/undo`).expect(200);

    expect(await pullRecords(owner, 'invoice')).toEqual([]);
  });
});

describe('undo', () => {
  test('removes the records of every batch, and no others', async () => {
    const owner = await createOwner(server);
    const customer = await createCustomer(owner);
    const { id } = await importFile(server, owner, buildCustomerFile(1100));

    await owner.api.post(`/imports/${id}/undo`).expect(200);

    const rows = await server.database
      .selectFrom('customers')
      .select('id')
      .where('companyId', '=', owner.companyId)
      .execute();
    expect(rows).toEqual([{ id: customer.id }]);
  });

  test.each([
    [
      'edited',
      (owner, id) => owner.api.patch(`/customers/${id}`).send({ notes: 'Called' }).expect(200),
    ],
    [
      'given a site',
      (owner, id) => postRecord(owner, '/sites', { customerId: id, address: '1 Oak St' }),
    ],
  ])('removes nothing once a customer was %s', async (_description, touchCustomer) => {
    const { owner, summary } = await importSample('wells_spreadsheet');
    const [customer] = await pullRecords(owner, 'customer');
    await touchCustomer(owner, customer.id);

    const response = await owner.api.post(`/imports/${summary.id}/undo`);

    expect(response.body.code).toBe('import_records_in_use');
    expect(await pullRecords(owner, 'well')).toHaveLength(2);
  });
});
