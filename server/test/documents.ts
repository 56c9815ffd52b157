import { randomUUID } from 'node:crypto';
import { upsertGatewayPayment } from '@domain/billing/gatewayPayments';
import { defaultDesignOptions } from '@domain/pumps/design';
import { runCompanyWrite, runRuleSteps } from '../src/records/companyWrite';
import { readPdfPages } from './pdfText';
import { buildSizingRun } from './records';

export async function downloadPages(member, path) {
  const response = await member.api.get(path).expect(200).expect('Content-Type', 'application/pdf');
  return readPdfPages(response.body);
}

export async function downloadText(member, path) {
  return (await downloadPages(member, path)).join('\n');
}

export function buildUnsavedSizing(fields = {}) {
  const { inputs } = buildSizingRun(null);
  return {
    wellId: null,
    inputs,
    pipeOptionId: null,
    options: defaultDesignOptions,
    chosenModel: null,
    ...fields,
  };
}

/** Returns the payment's ID. */
export async function recordPendingTransfer(server, { companyId }, invoice, cents) {
  const state = {
    id: randomUUID(),
    externalId: randomUUID(),
    type: 'invoice' as const,
    documentId: invoice.id,
    method: 'ach' as const,
    status: 'pending' as const,
    cents,
    label: '',
    failure: null,
    refunds: [],
  };
  const context = { companyId, occurredAt: new Date().toISOString() };
  await runCompanyWrite(server.database, companyId, async write =>
    write.saveChanges(await runRuleSteps(write, upsertGatewayPayment(state, context))),
  );
  return state.id;
}

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}
