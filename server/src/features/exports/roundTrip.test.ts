import { expect, test } from 'vitest';
import { exportCompany } from '../../../test/exports';
import { importFile } from '../../../test/imports';
import { createOwner } from '../../../test/members';
import { createCustomer, postRecord } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { selectRecords } from '../../records/recordQueries';

const server = await startTestServer();

async function createCompanyWithCustomers() {
  const owner = await createOwner(server);
  await createCustomer(owner, { name: "'=Ranch", notes: '@home' });
  const customer = await createCustomer(owner, {
    name: 'Rosa "Ro" Peña, Jr.',
    phone: '+1 (512) 555-0142',
    email: 'rosa@example.com',
    notes: '- Two dogs\n- Call first',
  });
  await postRecord(owner, '/sites', { customerId: customer.id, address: '1 Elm St, NH 03301' });
  const site = await postRecord(owner, '/sites', {
    customerId: customer.id,
    address: '4182 Quarry Ridge Rd',
    lat: 30.19,
    lng: -98.08,
    accessNotes: '0042',
  });
  await postRecord(owner, '/wells', { siteId: site.id, name: 'Barn well' });
  await postRecord(owner, '/wells', {
    siteId: site.id,
    name: 'House well',
    depthFt: 1020,
    casingIn: 6.625,
    drilledYear: 1998,
  });
  return owner;
}

/** Replaces each parent's ID with its name, because an import assigns new IDs. */
async function loadDirectory({ companyId }) {
  const scope = { database: server.database, companyId };
  const customers = await selectRecords(scope, 'customer').orderBy('name').execute();
  const sites = await selectRecords(scope, 'site').orderBy('address').execute();
  const wells = await selectRecords(scope, 'well').orderBy('name').execute();
  return [...customers, ...sites, ...wells].map(record => ({
    ...record,
    id: undefined,
    customerId: customers.find(({ id }) => id === record.customerId)?.name,
    siteId: sites.find(({ id }) => id === record.siteId)?.address,
  }));
}

test('the customers file imports into a new company as the same customers, sites and wells', async () => {
  const owner = await createCompanyWithCustomers();
  const newOwner = await createOwner(server);

  await importFile(server, newOwner, (await exportCompany(server, owner))['customers.csv']);

  expect(await loadDirectory(newOwner)).toEqual(await loadDirectory(owner));
});

test('the customers file adds nothing to the company that it came from', async () => {
  const owner = await createCompanyWithCustomers();
  const expectedDirectory = await loadDirectory(owner);

  await importFile(server, owner, (await exportCompany(server, owner))['customers.csv']);

  expect(await loadDirectory(owner)).toEqual(expectedDirectory);
});
