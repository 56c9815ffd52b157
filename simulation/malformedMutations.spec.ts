import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { writeOutbox } from '../store/outbox/outboxStorage';
import { Phone } from './phone';
import { recoverPhones } from './recovery';
import { createServerCompany } from './server';
import { Simulation } from './simulation';

function buildEntry(name, fields = {}) {
  return {
    id: randomUUID(),
    type: 'createCustomer',
    input: { id: randomUUID(), name },
    occurredAt: '2027-01-04T13:00:00.000Z',
    status: 'queued',
    ...fields,
  };
}

const deeplyNestedValue = JSON.parse('['.repeat(500) + ']'.repeat(500));

const fieldsByDefect = {
  'an unknown type': { type: 'paintWell' },
  'no input': { input: undefined },
  'a field of the wrong type': { input: { id: randomUUID(), name: 7 } },
  'a NUL character': { input: { id: randomUUID(), name: 'A\0' } },
  'deep nesting': { input: { id: randomUUID(), name: deeplyNestedValue } },
  'more bytes than a request may have': { input: { id: randomUUID(), name: 'A'.repeat(6e6) } },
  'an ID that is no UUID': { id: 'mutation-1' },
  'a time in the year 0': { occurredAt: '0000-01-01T00:00:00.000Z' },
  'a time after the year 9999': { occurredAt: '+010000-01-01T00:00:00.000Z' },
};

/** A phone that finds `outbox` in its storage, and has no faults. */
async function syncOutbox(serverUrl, outbox) {
  const server = await createServerCompany(serverUrl);
  // The reference model takes only well-formed mutations.
  const simulation = new Simulation(1, server, { checkResult: () => undefined });
  const phone = new Phone('phone', await server.addMember('office'), simulation);
  simulation.phones = [phone];
  await phone.launch();
  writeOutbox(await phone.appProcess.openStorage(`member-${phone.member.id}`), outbox);
  await recoverPhones(simulation);
  return { outbox: phone.state.replica.outbox, customers: (await server.loadRecords()).customer };
}

for (const [defect, fields] of Object.entries(fieldsByDefect)) {
  test(`a mutation with ${defect} is rejected and blocks no other`, async ({ baseURL }) => {
    const malformedEntry = buildEntry('Malformed', fields);

    const { outbox, customers } = await syncOutbox(baseURL, [
      buildEntry('Dana'),
      malformedEntry,
      buildEntry('Tom'),
    ]);

    expect(customers.map(customer => customer.name).sort()).toEqual(['Dana', 'Tom']);
    expect(outbox.map(({ id, status }) => [id, status])).toEqual([[malformedEntry.id, 'rejected']]);
  });
}
