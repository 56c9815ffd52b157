import { randomUUID } from 'node:crypto';
import { putRecord } from '@domain/records';
import { expect, test } from 'vitest';
import { exportCompany, parseCsv } from '../../../test/exports';
import { createOwner } from '../../../test/members';
import { createCustomer, uploadImage } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { runCompanyWrite } from '../../records/companyWrite';
import { recordTables } from '../../records/recordTables';

const server = await startTestServer();

test('holds the customers file, one file per record type, and each photo', async () => {
  const owner = await createOwner(server);
  const photoId = await uploadImage(owner);

  const files = await exportCompany(server, owner);

  expect(Object.keys(files)).toEqual([
    'customers.csv',
    ...Object.values(recordTables).map(({ tableName }) => `records/${tableName}.csv`),
    `photos/${photoId}.jpg`,
  ]);
});

test('holds each record of a table that is longer than a page once', async () => {
  const owner = await createOwner(server);
  const customer = await createCustomer(owner);
  const copies = Array.from({ length: 1000 }, () => ({ ...customer, id: randomUUID() }));
  await runCompanyWrite(server.database, owner.companyId, write =>
    write.saveChanges(copies.map(copy => putRecord('customer', copy))),
  );

  const files = await exportCompany(server, owner);

  const ids = parseCsv(files['records/customers.csv']).map(row => row.id);
  expect(ids).toEqual([customer, ...copies].map(({ id }) => id).sort());
});

test('holds nothing of another company', async () => {
  const otherOwner = await createOwner(server);
  const otherIds = [(await createCustomer(otherOwner)).id, await uploadImage(otherOwner)];

  const files = await exportCompany(server, await createOwner(server));

  expect(Object.entries(files).join()).not.toMatch(new RegExp(otherIds.join('|')));
});

test('has no column for a credential', async () => {
  const files = await exportCompany(server, await createOwner(server));

  expect(Object.values(files).join()).not.toMatch(/password|secret|token|pinHash/i);
});

test('escapes a formula once in each file', async () => {
  const owner = await createOwner(server);
  await createCustomer(owner, { name: '=1+1' });

  const files = await exportCompany(server, owner);

  expect(parseCsv(files['customers.csv'])).toMatchObject([{ 'Customer name': "'=1+1" }]);
  expect(parseCsv(files['records/customers.csv'])).toMatchObject([{ name: "'=1+1" }]);
});

test('fails when a photo cannot be read', async () => {
  const owner = await createOwner(server);
  const photoId = await uploadImage(owner);
  const { storageKey } = await server.database
    .selectFrom('files')
    .select('storageKey')
    .where('id', '=', photoId)
    .executeTakeFirstOrThrow();
  await server.services.gateways.files.deleteFile(storageKey);

  await expect(exportCompany(server, owner)).rejects.toThrow('ENOENT');
});
