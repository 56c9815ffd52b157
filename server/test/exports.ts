import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { parse } from 'csv-parse/sync';
import yauzl from 'yauzl';
import { writeCompanyArchive } from '../src/features/exports/companyArchive';

export function parseCsv(content) {
  return parse(content, { bom: true, columns: true });
}

/** Returns the content of each entry, by name. */
export async function readZip(content) {
  const zip = await promisify(yauzl.fromBuffer)(content, { lazyEntries: true });
  const openEntry = promisify(zip.openReadStream.bind(zip));
  const contentsByName = {};
  return new Promise((resolve, reject) => {
    zip.on('error', reject).on('end', () => resolve(contentsByName));
    zip.on('entry', async entry => {
      contentsByName[entry.fileName] = await buffer(await openEntry(entry));
      zip.readEntry();
    });
    zip.readEntry();
  });
}

export async function exportCompany(server, { companyId, memberId }) {
  const destination = new PassThrough();
  const [content] = await Promise.all([
    buffer(destination),
    writeCompanyArchive(server.services, { companyId, memberId, role: 'owner' }, destination),
  ]);
  return readZip(content);
}
