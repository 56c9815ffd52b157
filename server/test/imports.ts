import { readFileSync } from 'node:fs';
import { runDueJobs } from '../src/jobs/runner';

export function readSample(name) {
  return readFileSync(new URL(`./fixtures/imports/${name}.csv`, import.meta.url));
}

export async function uploadFile(member, content, kind = 'customers') {
  const response = await member.api
    .post('/imports')
    .query({ kind, fileName: 'upload.csv' })
    .attach('file', Buffer.from(content), 'upload')
    .expect(201);
  return response.body;
}

export async function finishImport(server, member, id) {
  await member.api.post(`/imports/${id}/start`).expect(202);
  await runDueJobs(server.services);
  return (await member.api.get(`/imports/${id}`).expect(200)).body;
}

/** Uploads `content`, runs its import to the end, and returns the finished import. */
export async function importFile(server, member, content, kind = 'customers') {
  return finishImport(server, member, (await uploadFile(member, content, kind)).id);
}

/** Each row adds two records: a customer and a site. */
export function buildCustomerFile(customerCount) {
  const rows = Array.from({ length: customerCount }, (_row, index) => `Customer ${index},1 Oak St`);
  return ['Name,Address', ...rows].join('\n');
}
