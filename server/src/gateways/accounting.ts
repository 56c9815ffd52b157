import { z } from 'zod';
import type { Config } from '../config';
import { StartupError } from '../startupError';

export type LedgerCollection = 'customers' | 'invoices' | 'payments';

/** The client of the protocol in docs/export-and-accounting.md. Every call is safe to repeat. */
export interface AccountingGateway {
  openBook(bookId: string, companyName: string): Promise<void>;
  /** Creates or replaces the entry whose external ID is `id`, and returns the ledger's own ID. */
  putEntry(bookId: string, collection: LedgerCollection, id: string, body: object): Promise<string>;
  /** Removes the external ID from a customer, which stays in the book. */
  unlinkCustomer(bookId: string, id: string): Promise<void>;
}

/** The ledger understood the request and stored nothing. Any other error leaves that unknown. */
export class LedgerRefusal extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

const defaultTimeoutMs = 10_000;
const refusalStatuses = [409, 422];
const maxMessageLength = 300;
const entrySchema = z.object({ ref: z.string().min(1).max(200) });
const refusalSchema = z.object({ code: z.string(), message: z.string() });

export function createAccountingClient(
  url: string,
  key: string,
  timeoutMs = defaultTimeoutMs,
): AccountingGateway {
  async function sendRequest(
    method: 'PUT' | 'DELETE',
    path: string,
    body?: object,
  ): Promise<unknown> {
    const response = await fetch(`${url.replace(/\/$/, '')}/books/${path}`, {
      method,
      headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (refusalStatuses.includes(response.status)) {
      const { code, message } = refusalSchema.parse(await response.json());
      throw new LedgerRefusal(code, message.slice(0, maxMessageLength).toWellFormed());
    }
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`The accounting service answered status ${response.status}`);
    }
    return response.json();
  }

  return {
    async openBook(bookId, companyName) {
      await sendRequest('PUT', bookId, { name: companyName });
    },
    putEntry: async (bookId, collection, id, body) =>
      entrySchema.parse(await sendRequest('PUT', `${bookId}/${collection}/${id}`, body)).ref,
    async unlinkCustomer(bookId, id) {
      await sendRequest('DELETE', `${bookId}/customers/${id}/link`);
    },
  };
}

export function createAccountingGateway(config: Config): AccountingGateway | null {
  const { ACCOUNTING_URL: url, ACCOUNTING_KEY: key } = config;
  if (url && key) {
    return createAccountingClient(url, key);
  }
  if (url || key) {
    throw new StartupError('Set both ACCOUNTING_URL and ACCOUNTING_KEY, or neither.');
  }
  return null;
}
