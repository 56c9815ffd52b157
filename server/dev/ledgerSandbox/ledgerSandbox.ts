import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import express, { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { pino } from 'pino';
import { z } from 'zod';
import { createPool } from '../../src/db/database';
import { LedgerRefusal } from '../../src/gateways/accounting';
import { createLedgerStore, type LedgerStore } from './ledgerStore';

export interface LedgerSandbox {
  /** The environment variables that point the production client at this sandbox. */
  settings: Record<string, string>;
  router: Router;
}

export const ledgerApiKey = 'sandbox-ledger-key';

/** `down` answers 503, `refuse` answers 422, and `timeout` stores the entry and never answers. */
const faultSchema = z.object({
  mode: z.enum(['none', 'down', 'refuse', 'timeout']),
  /** How many more writes succeed before `mode` applies. */
  successCount: z.coerce.number().int().min(0).default(0),
});
type Fault = z.infer<typeof faultSchema>;

const collectionSchema = z.enum(['customers', 'invoices', 'payments']);
const views = new Eta({ views: fileURLToPath(new URL('./views', import.meta.url)) });

const requireApiKey: RequestHandler = (request, response, next) => {
  if (request.get('Authorization') === `Bearer ${ledgerApiKey}`) {
    next();
  } else {
    response.status(401).json({ code: 'unauthorized', message: 'The API key is wrong' });
  }
};

const reportLedgerRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof LedgerRefusal) {
    const { code, message } = error;
    response.status(code.startsWith('duplicate_') ? 409 : 422).json({ code, message });
  } else {
    next(error);
  }
};

/** Serves the protocol under `/books`, and at `/` a page that lists the books and sets faults. */
export function createLedgerRouter(store: LedgerStore): Router {
  const faultsByBookId = new Map<string, Fault>();

  function takeFaultMode(bookId: string): Fault['mode'] {
    const fault = faultsByBookId.get(bookId);
    if (fault && fault.successCount > 0) {
      fault.successCount -= 1;
      return 'none';
    }
    return fault?.mode ?? 'none';
  }

  return Router()
    .use(express.json({ limit: '2mb' }), express.urlencoded())
    .use('/books', requireApiKey)
    .put('/books/:bookId', async ({ params, body }, response) => {
      await store.saveBook(params.bookId, body.name);
      response.json({});
    })
    .put('/books/:bookId/:collection/:id', async ({ params, body }, response) => {
      const faultMode = takeFaultMode(params.bookId);
      if (faultMode === 'down') {
        response.sendStatus(503);
        return;
      }
      if (faultMode === 'refuse') {
        throw new LedgerRefusal('period_closed', 'The books are closed for this period.');
      }
      const collection = collectionSchema.parse(params.collection);
      const ref = await store.saveEntry(params.bookId, { collection, externalId: params.id, body });
      if (faultMode !== 'timeout') {
        response.json({ ref });
      }
    })
    .delete('/books/:bookId/customers/:id/link', async ({ params }, response) => {
      await store.unlinkEntry(params.bookId, params.id);
      response.json({});
    })
    .get('/entries/:bookId', async ({ params }, response) => {
      response.json(await store.listEntries(params.bookId));
    })
    .post('/faults/:bookId', ({ params, body, baseUrl }, response) => {
      faultsByBookId.set(params.bookId, faultSchema.parse(body));
      response.redirect(303, `${baseUrl}/`);
    })
    .get('/', async ({ baseUrl }, response) => {
      const books = await store.listBooks();
      const modes = faultSchema.shape.mode.options;
      response.send(views.render('books', { baseUrl, books, faultsByBookId, modes }));
    })
    .use(reportLedgerRefusal);
}

/** `baseUrl` is the address at which `router` is served. */
export async function createLedgerSandbox(options: {
  baseUrl: string;
  databaseUrl: string;
}): Promise<LedgerSandbox> {
  const pool = createPool(options.databaseUrl, pino({ name: 'ledgerSandbox' }));
  return {
    settings: { ACCOUNTING_URL: options.baseUrl, ACCOUNTING_KEY: ledgerApiKey },
    router: createLedgerRouter(createLedgerStore(pool)),
  };
}
