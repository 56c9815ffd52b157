import { once } from 'node:events';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Actor } from '@domain/permissions';
import type { RecordMap, RecordType } from '@domain/records';
import { redactRecord } from '@domain/visibility';
import { ZipArchive } from 'archiver';
import { sql } from 'kysely';
import { selectRecords, type CompanyScope } from '../../records/recordQueries';
import { recordTables } from '../../records/recordTables';
import type { Services } from '../../services';
import { buildWellheadRow, wellheadHeader } from '../imports/wellheadLayout';
import { byteOrderMark, renderCsvRows, type Cell } from './csv';

const pageSize = 1000;
const nilUuid = '00000000-0000-0000-0000-000000000000';

interface ArchiveEntry {
  name: string;
  content: AsyncIterable<string> | Buffer;
}

/** Each page is its own query, so that a slow download holds no database connection. */
async function* readPages<Row extends { id: string }>(
  loadPage: (afterId: string) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let afterId: string | undefined = nilUuid;
  while (afterId) {
    const rows: Row[] = await loadPage(afterId);
    yield rows;
    afterId = rows[pageSize - 1]?.id;
  }
}

function readRecordPages<T extends RecordType>(
  scope: CompanyScope,
  type: T,
): AsyncGenerator<RecordMap[T][]> {
  return readPages(
    afterId =>
      selectRecords(scope, type)
        .where('id', '>', afterId)
        .orderBy('id')
        .limit(pageSize)
        .execute() as Promise<RecordMap[T][]>,
  );
}

function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]);
  }
  return groups;
}

async function* renderCustomersFile(scope: CompanyScope): AsyncGenerator<string> {
  yield byteOrderMark + renderCsvRows([wellheadHeader]);
  for await (const customers of readRecordPages(scope, 'customer')) {
    const sites = await selectRecords(scope, 'site')
      .where(sql<boolean>`customer_id = any(${customers.map(({ id }) => id)}::uuid[])`)
      .execute();
    const wells = await selectRecords(scope, 'well')
      .where(sql<boolean>`site_id = any(${sites.map(({ id }) => id)}::uuid[])`)
      .execute();
    const sitesByCustomerId = groupBy(sites, site => site.customerId);
    const wellsBySiteId = groupBy(wells, well => well.siteId);
    const rows = customers.flatMap(customer =>
      (sitesByCustomerId.get(customer.id) ?? [null]).flatMap(site =>
        (wellsBySiteId.get(site?.id ?? '') ?? [null]).map(well =>
          buildWellheadRow(customer, site, well),
        ),
      ),
    );
    yield renderCsvRows(rows, { isEscaped: true });
  }
}

function toCell(value: unknown): Cell {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as Cell);
}

/** Passes through the sync filter, so the file holds nothing that `actor` could not read in the app. */
async function* renderRecordsFile(
  scope: CompanyScope,
  type: RecordType,
  actor: Actor,
): AsyncGenerator<string> {
  const fields = Object.keys(recordTables[type].schema.shape);
  yield byteOrderMark + renderCsvRows([fields]);
  for await (const records of readRecordPages(scope, type)) {
    const visibleRecords = records.flatMap(record => redactRecord(type, record, actor) ?? []);
    yield renderCsvRows(
      visibleRecords.map(record => fields.map(field => toCell(Reflect.get(record, field)))),
    );
  }
}

async function* listEntries(
  { database, gateways }: Services,
  actor: Actor,
): AsyncGenerator<ArchiveEntry> {
  const scope = { database, companyId: actor.companyId };
  yield { name: 'customers.csv', content: renderCustomersFile(scope) };
  for (const type of Object.keys(recordTables) as RecordType[]) {
    yield {
      name: `records/${recordTables[type].tableName}.csv`,
      content: renderRecordsFile(scope, type, actor),
    };
  }
  const filePages = readPages(afterId =>
    database
      .selectFrom('files')
      .select(['id', 'storageKey', 'contentType'])
      .where('companyId', '=', actor.companyId)
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(pageSize)
      .execute(),
  );
  for await (const files of filePages) {
    for (const { id, storageKey, contentType } of files) {
      const extension = contentType === 'image/png' ? 'png' : 'jpg';
      yield {
        name: `photos/${id}.${extension}`,
        content: await gateways.files.loadFile(storageKey),
      };
    }
  }
}

/** Appends an entry only after the previous one is written, which bounds the memory in use. */
async function appendEntries(
  archive: ZipArchive,
  entries: AsyncIterable<ArchiveEntry>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { name, content } of entries) {
    const entryWritten = once(archive, 'entry', { signal });
    if (Buffer.isBuffer(content)) {
      archive.append(content, { name, store: true });
    } else {
      // Archiver does not watch a source for errors.
      const source = Readable.from(content, { objectMode: false }).on('error', error =>
        archive.destroy(error),
      );
      archive.append(source, { name });
    }
    await entryWritten;
  }
  await archive.finalize();
}

/** A failure destroys `destination`, so that an incomplete ZIP never looks like a finished one. */
export async function writeCompanyArchive(
  services: Services,
  actor: Actor,
  destination: Writable,
): Promise<void> {
  const archive = new ZipArchive();
  const abortController = new AbortController();
  appendEntries(archive, listEntries(services, actor), abortController.signal).catch(error =>
    archive.destroy(error),
  );
  await pipeline(archive, destination).finally(() => abortController.abort());
}
