import { expect, test } from 'vitest';
import { finishImport, importFile, uploadFile } from '../../../test/imports';
import { createOwner } from '../../../test/members';
import { createCustomer, postRecord, priceItemFields } from '../../../test/records';
import { pullRecords } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';
import { expireImports } from './backgroundJobs';

const server = await startTestServer();

async function expireImport(id, status) {
  await server.database
    .updateTable('imports')
    .set({ status, updatedAt: '2020-01-01T00:00:00Z' })
    .where('id', '=', id)
    .execute();
  await expireImports(server.database);
}

test('a customer who was added after the preview is not added again', async () => {
  const owner = await createOwner(server);
  const { id } = await uploadFile(owner, 'Name\nAnn Lee\nBo Ortiz');
  await createCustomer(owner, { name: 'Ann Lee' });

  const { report } = await finishImport(server, owner, id);

  expect(report.rowCounts).toMatchObject({ added: 1, matched: 1 });
  expect(await pullRecords(owner, 'customer')).toHaveLength(2);
});

test('a price item that was added after the preview is not added again', async () => {
  const owner = await createOwner(server);
  const { id } = await uploadFile(owner, 'Item,Price\nLabor,95', 'items');
  const item = await postRecord(owner, '/price-items', priceItemFields);

  await finishImport(server, owner, id);

  expect(await pullRecords(owner, 'priceItem')).toEqual([item]);
});

test('a customer who was removed after the preview is added', async () => {
  const owner = await createOwner(server);
  const earlierImport = await importFile(server, owner, 'Name\nAnn Lee');
  const { id } = await uploadFile(owner, 'Name\nAnn Lee');
  await owner.api.post(`/imports/${earlierImport.id}/undo`).expect(200);

  await finishImport(server, owner, id);

  expect(await pullRecords(owner, 'customer')).toMatchObject([{ name: 'Ann Lee' }]);
});

test('undoing a stopped import leaves the records that it planned and another import added', async () => {
  const owner = await createOwner(server);
  const file = 'Customer ID,Name\n17,Ann Lee';
  const { id } = await uploadFile(owner, file);
  await server.database
    .updateTable('imports')
    .set({ status: 'failed', content: null })
    .where('id', '=', id)
    .execute();
  await importFile(server, owner, file);

  await owner.api.post(`/imports/${id}/undo`).expect(200);

  expect(await pullRecords(owner, 'customer')).toMatchObject([{ name: 'Ann Lee' }]);
});

test.each(['draft', 'running'])('an import that expires as %s keeps no plan', async status => {
  const { id } = await uploadFile(await createOwner(server), 'Name\nAnn Lee');

  await expireImport(id, status);

  const batches = server.database.selectFrom('importBatches').where('importId', '=', id);
  expect(await batches.select('batchIndex').execute()).toEqual([]);
});
