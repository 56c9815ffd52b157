import { expect, test } from 'vitest';
import { installPump } from '../../../test/equipment';
import { buildFeedback } from '../../../test/feedback';
import { createOwner } from '../../../test/members';
import { createCustomer, createJob, postRecord, uploadImage } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { deleteUnreferencedFilesJob } from './cleanupJob';

const server = await startTestServer();
const { services } = server;
const owner = await createOwner(server);

async function addJobPhoto(fileId, member = owner) {
  const job = await createJob(member);
  return postRecord(member, '/job-photos', { jobId: job.id, fileId });
}

/** Saves a reference to `fileId`, by the column that holds it. */
const referenceWriters = {
  'companies.logo_file_id': fileId =>
    owner.api.patch('/company').send({ logoFileId: fileId }).expect(200),
  'equipment.photo_file_id': fileId => installPump(owner, { photoFileId: fileId }),
  'feedback.photo_file_ids': fileId =>
    owner.api.post('/feedback').send(buildFeedback({ photoFileIds: [fileId] })),
  'job_photos.file_id': fileId => addJobPhoto(fileId),
  async 'request_photos.file_id'(fileId) {
    const customer = await createCustomer(owner);
    const request = await postRecord(owner, '/service-requests', {
      customerId: customer.id,
      message: 'No water',
    });
    await server.database
      .insertInto('requestPhotos')
      .values({ companyId: owner.companyId, id: fileId, requestId: request.id, fileId, order: 0 })
      .execute();
  },
};

function runCleanup(jobServices = services) {
  return deleteUnreferencedFilesJob.run(null, jobServices);
}

/** Runs the cleanup, and then moves the times that it recorded `dayCount` days into the past. */
async function advanceDays(dayCount) {
  await runCleanup();
  await services.pool.query(
    'update files set unreferenced_since = unreferenced_since - make_interval(days => $1)',
    [dayCount],
  );
}

async function getDownloadStatus(fileId) {
  return (await owner.api.get(`/files/${fileId}`)).status;
}

test("a removed photo's row and content are deleted after 90 days", async () => {
  const fileId = await uploadImage(owner);
  const { storageKey } = await server.database
    .selectFrom('files')
    .select('storageKey')
    .where('id', '=', fileId)
    .executeTakeFirstOrThrow();
  const photo = await addJobPhoto(fileId);
  await owner.api.delete(`/job-photos/${photo.id}`).expect(204);
  await advanceDays(91);

  await runCleanup();

  expect(await getDownloadStatus(fileId)).toBe(404);
  await expect(services.gateways.files.loadFile(storageKey)).rejects.toThrow('ENOENT');
});

test('an upload is kept for 90 days while its mutation has not arrived', async () => {
  const fileId = await uploadImage(owner);
  await advanceDays(89);

  await runCleanup();

  expect(await getDownloadStatus(fileId)).toBe(200);
});

test.each(Object.keys(referenceWriters))('a file in %s is kept', async column => {
  const fileId = await uploadImage(owner);
  await advanceDays(91);
  await referenceWriters[column](fileId);

  await runCleanup();

  expect(await getDownloadStatus(fileId)).toBe(200);
});

test('every column that holds a file ID is covered by the test above', async () => {
  const { rows } = await services.pool.query(`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and column_name like '%file_id%'
  `);

  expect(rows.map(row => row.name).sort()).toEqual(Object.keys(referenceWriters).sort());
});

test('the 90 days count from the removal, not from the upload', async () => {
  const fileId = await uploadImage(owner);
  await advanceDays(80);
  const photo = await addJobPhoto(fileId);
  await advanceDays(20);
  await owner.api.delete(`/job-photos/${photo.id}`).expect(204);

  await runCleanup();

  expect(await getDownloadStatus(fileId)).toBe(200);
});

test("another company's reference to the same ID does not keep a file", async () => {
  const fileId = await uploadImage(owner);
  await addJobPhoto(fileId, await createOwner(server));
  await advanceDays(91);

  await runCleanup();

  expect(await getDownloadStatus(fileId)).toBe(404);
});

test('a storage error keeps the row for the next run', async () => {
  const fileId = await uploadImage(owner);
  await advanceDays(91);
  const files = { deleteFile: () => Promise.reject(new Error('EIO')) };

  await expect(runCleanup({ ...services, gateways: { files } })).rejects.toThrow('EIO');

  expect(await getDownloadStatus(fileId)).toBe(200);
});
