import { once } from 'node:events';
import express from 'express';
import supertest from 'supertest';
import { createLedgerRouter, ledgerApiKey } from '../dev/ledgerSandbox/ledgerSandbox';
import { createLedgerStore } from '../dev/ledgerSandbox/ledgerStore';
import { createAccountingClient } from '../src/gateways/accounting';
import { runDueJobs } from '../src/jobs/runner';
import { selectRecords } from '../src/records/recordQueries';

const clientTimeoutMs = 2000;

/** Serves a sandbox ledger on a loopback port, and points the production client of `server` at it. */
export async function attachLedger(server) {
  const store = createLedgerStore(server.services.pool);
  const httpServer = express().use(createLedgerRouter(store)).listen(0, '127.0.0.1').unref();
  await once(httpServer, 'listening');
  const baseUrl = `http://127.0.0.1:${httpServer.address().port}`;
  server.services.gateways.accounting = createAccountingClient(
    baseUrl,
    ledgerApiKey,
    clientTimeoutMs,
  );

  return {
    baseUrl,
    async connect(owner) {
      await owner.api.put('/accounting/connection').expect(204);
      await runDueJobs(server.services);
      return owner;
    },
    async sync(owner) {
      await owner.api.post('/accounting/sync').expect(204);
      await runDueJobs(server.services);
    },
    setFault: ({ companyId }, fault) =>
      supertest(httpServer).post(`/faults/${companyId}`).send(fault).expect(303),
    /** Adds an entry as a bookkeeper would, without an external ID. */
    addManualEntry: ({ companyId }, collection, body) =>
      store.saveEntry(companyId, { collection, externalId: null, body }),
    listEntries: ({ companyId }) => store.listEntries(companyId),
    loadLink: ({ companyId }, id) =>
      selectRecords({ database: server.database, companyId }, 'accountingLink')
        .where('id', '=', id)
        .executeTakeFirst(),
  };
}
