import type { Pool } from 'pg';
import { LedgerRefusal, type LedgerCollection } from '../../src/gateways/accounting';

export interface LedgerEntry {
  ref: string;
  collection: LedgerCollection;
  /** `null` for an entry that a bookkeeper typed in. */
  externalId: string | null;
  body: EntryBody;
}

export interface EntryBody {
  name?: string;
  number?: string;
  customerRef?: string;
  invoiceRef?: string | null;
}

export interface LedgerStore {
  saveBook(id: string, name: string): Promise<void>;
  listBooks(): Promise<{ id: string; name: string }[]>;
  listEntries(bookId: string): Promise<LedgerEntry[]>;
  /** Returns the entry's `ref`. Throws a `LedgerRefusal` for a duplicate or a missing reference. */
  saveEntry(bookId: string, entry: Omit<LedgerEntry, 'ref'>): Promise<string>;
  unlinkEntry(bookId: string, externalId: string): Promise<void>;
}

const schemaSql = `
  create schema if not exists ledger_sandbox;
  create table if not exists ledger_sandbox.books (id text primary key, name text not null);
  create table if not exists ledger_sandbox.entries (
    ref bigint generated always as identity primary key,
    book_id text not null references ledger_sandbox.books,
    collection text not null,
    external_id text,
    unique_key text,
    body jsonb not null,
    unique (book_id, collection, external_id),
    unique (book_id, collection, unique_key)
  )`;

/** Keeps the books in a schema of their own, so that they survive a restart. */
export function createLedgerStore(pool: Pool): LedgerStore {
  // Created on first use, because the store exists before the database has been checked.
  let schemaCreation: Promise<unknown> | undefined;

  async function queryRows<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    await (schemaCreation ??= pool.query(schemaSql));
    return (await pool.query(text, values)).rows;
  }

  function selectEntries(condition: string, values: unknown[]): Promise<LedgerEntry[]> {
    return queryRows(
      `select ref::text, collection, external_id as "externalId", body
       from ledger_sandbox.entries where book_id = $1 and ${condition} order by entries.ref`,
      values,
    );
  }

  async function assertReferences(
    bookId: string,
    { customerRef, invoiceRef }: EntryBody,
  ): Promise<void> {
    const refs = [customerRef, invoiceRef].filter(Boolean);
    if ((await selectEntries('ref = any($2)', [bookId, refs])).length < refs.length) {
      throw new LedgerRefusal('unknown_reference', 'Its customer or invoice is not in the books.');
    }
  }

  return {
    async saveBook(id, name) {
      await queryRows(
        'insert into ledger_sandbox.books values ($1, $2) on conflict (id) do update set name = $2',
        [id, name],
      );
    },
    listBooks: () => queryRows('select id, name from ledger_sandbox.books order by name'),
    listEntries: bookId => selectEntries('true', [bookId]),
    async saveEntry(bookId, { collection, externalId, body }) {
      await assertReferences(bookId, body);
      const uniqueKey = (body.name ?? body.number)?.trim().toLowerCase() ?? null;
      const [existing] = await selectEntries('collection = $2 and external_id = $3', [
        bookId,
        collection,
        externalId,
      ]);
      const [keyHolder] = await selectEntries('collection = $2 and unique_key = $3', [
        bookId,
        collection,
        uniqueKey,
      ]);
      const isAdoptable = collection === 'customers' && keyHolder?.externalId === null;
      const target = existing ?? (isAdoptable ? keyHolder : undefined);
      if (keyHolder && keyHolder.ref !== target?.ref) {
        const code = collection === 'customers' ? 'duplicate_name' : 'duplicate_number';
        throw new LedgerRefusal(code, `Another entry is named ${uniqueKey}.`);
      }
      const [saved] = await queryRows<{ ref: string }>(
        target
          ? `update ledger_sandbox.entries set external_id = $3, unique_key = $4, body = $5
             where book_id = $1 and collection = $2 and ref = $6 returning ref::text`
          : `insert into ledger_sandbox.entries (book_id, collection, external_id, unique_key, body)
             values ($1, $2, $3, $4, $5) returning ref::text`,
        [bookId, collection, externalId, uniqueKey, body, ...(target ? [target.ref] : [])],
      );
      return String(saved?.ref);
    },
    async unlinkEntry(bookId, externalId) {
      await queryRows(
        'update ledger_sandbox.entries set external_id = null where book_id = $1 and external_id = $2',
        [bookId, externalId],
      );
    },
  };
}
