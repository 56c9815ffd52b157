import { randomInt, randomUUID } from 'node:crypto';
import { upsertGatewayPayment } from '@domain/billing/gatewayPayments';
import type { DocumentReference } from '@domain/billing/records';
import { findBillingSettings } from '@domain/billing/settingsRules';
import { applyMutation, type Mutation } from '@domain/mutations';
import { putRecord, type RecordChange } from '@domain/records';
import { findRecords, requireRecord, type RuleSteps } from '@domain/rule';
import { runCompanyWrite, runRuleSteps } from '../../src/records/companyWrite';
import {
  demoInvoices,
  demoQuotes,
  type DemoInvoice,
  type DemoPayment,
  type DemoQuote,
} from './billingCatalog';
import { getDemoWell, type DemoWell } from './customers';
import { applySeedMutations, type SeedContext } from './seedContext';

const dayMs = 24 * 60 * 60 * 1000;
const gatewayLabels = { card: 'Card ending 4242', ach: 'Bank account ending 6789' };

function getPastInstant(ageDays: number): string {
  return new Date(Date.now() - ageDays * dayMs).toISOString();
}

function applyAsOffice(context: SeedContext, ageDays: number, mutation: Mutation): Promise<void> {
  const { services, actors } = context;
  return applySeedMutations(services, actors.office, [mutation], getPastInstant(ageDays));
}

function runLookup<Result>(context: SeedContext, steps: RuleSteps<Result>): Promise<Result> {
  const { services, actors } = context;
  return runRuleSteps({ database: services.database, companyId: actors.office.companyId }, steps);
}

function saveSteps(context: SeedContext, steps: RuleSteps<RecordChange[]>): Promise<void> {
  return runCompanyWrite(context.services.database, context.actors.office.companyId, async write =>
    write.saveChanges(await runRuleSteps(write, steps)),
  );
}

function* markPaymentsReady(companyId: string): RuleSteps<RecordChange[]> {
  const settings = yield* findBillingSettings(companyId);
  return [putRecord('billingSettings', { ...settings, paymentStatus: 'ready' })];
}

/** Records a text that already arrived, or a handover for a customer with no phone number. */
function* recordPastSending(
  { actors }: SeedContext,
  reference: DocumentReference,
  ageDays: number,
): RuleSteps<RecordChange[]> {
  const { customerId } = yield* requireRecord(reference.type, reference.documentId);
  const { phone } = yield* requireRecord('customer', customerId);
  const mutation: Mutation = phone
    ? {
        type: 'sendDocument',
        input: { ...reference, id: randomUUID(), method: 'text', recipient: phone },
      }
    : { type: 'handOverDocument', input: reference };
  const ruleContext = { ...actors.office, occurredAt: getPastInstant(ageDays) };
  return (yield* applyMutation(mutation, ruleContext)).map(change =>
    change.type === 'delivery' && change.record
      ? putRecord('delivery', { ...change.record, status: 'sent' })
      : change,
  );
}

async function seedPayment(
  context: SeedContext,
  reference: DocumentReference,
  { method, isPending, ...payment }: DemoPayment,
  ageDays: number,
): Promise<void> {
  const { total } = await runLookup(context, requireRecord(reference.type, reference.documentId));
  const fields = { ...reference, id: randomUUID(), cents: payment.cents ?? total };
  if (method === 'cash' || method === 'check') {
    const input = { ...fields, method, checkNumber: String(randomInt(1000, 9999)) };
    return applyAsOffice(context, ageDays, { type: 'recordPayment', input });
  }
  const steps = upsertGatewayPayment(
    {
      ...fields,
      method,
      externalId: `demo_${fields.id}`,
      status: isPending ? 'pending' : 'succeeded',
      label: gatewayLabels[method],
      failure: null,
      refunds: [],
    },
    { companyId: context.actors.office.companyId, occurredAt: getPastInstant(ageDays) },
  );
  return saveSteps(context, steps);
}

async function seedInvoice(context: SeedContext, demo: DemoInvoice, well: DemoWell): Promise<void> {
  const { ageDays, lines, outcome, payment } = demo;
  const { customerId, siteId } = well;
  const id = randomUUID();
  const reference = { type: 'invoice', documentId: id } as const;
  const jobs = await runLookup(context, findRecords('job', 'customerId', customerId));
  const source = lines ? { lines } : { jobId: jobs.find(job => job.status === 'done')?.id };
  await applyAsOffice(context, ageDays, {
    type: 'createInvoice',
    input: { id, customerId, siteId, terms: 'Due within 30 days.', ...source },
  });
  if (outcome !== 'draft') {
    await saveSteps(context, recordPastSending(context, reference, ageDays));
  }
  if (outcome === 'void') {
    await applyAsOffice(context, ageDays - 1, { type: 'voidInvoice', input: { id } });
  }
  if (payment) {
    await seedPayment(context, reference, payment, ageDays - 1);
  }
}

async function seedQuote(context: SeedContext, demo: DemoQuote, well: DemoWell): Promise<void> {
  const { title, ageDays, lines, depositCents = 0, outcome } = demo;
  const { customerId, siteId, wellId } = well;
  const id = randomUUID();
  const reference = { type: 'quote', documentId: id } as const;
  await applyAsOffice(context, ageDays, {
    type: 'createQuote',
    input: { id, customerId, siteId, wellId, title, lines, depositCents },
  });
  if (outcome !== 'draft') {
    await saveSteps(context, recordPastSending(context, reference, ageDays));
  }
  if (outcome === 'declined') {
    await applyAsOffice(context, ageDays - 2, { type: 'declineQuote', input: { id } });
  }
  if (outcome === 'accepted') {
    await applyAsOffice(context, ageDays - 2, { type: 'acceptQuote', input: { id } });
    await seedPayment(context, reference, { method: 'check', cents: depositCents }, ageDays - 3);
  }
}

export async function seedBilling(context: SeedContext, wells: DemoWell[]): Promise<void> {
  await saveSteps(context, markPaymentsReady(context.actors.owner.companyId));
  for (const invoice of demoInvoices) {
    await seedInvoice(context, invoice, getDemoWell(wells, invoice.customerName));
  }
  for (const quote of demoQuotes) {
    await seedQuote(context, quote, getDemoWell(wells, quote.customerName));
  }
}
