import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { redactRecord } from '../../domain/visibility';
import { listRecords } from '../../store/records/queries';

function assertSameRecords(subject, actualRecords, expectedRecords) {
  const actualById = new Map(actualRecords.map(record => [record.id, record]));
  for (const expected of expectedRecords) {
    const actual = actualById.get(expected.id);
    if (!isDeepStrictEqual(actual, expected)) {
      assert.fail(`${subject} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`);
    }
    actualById.delete(expected.id);
  }
  const [extraRecord] = actualById.values();
  assert.ok(!extraRecord, `${subject} should not exist: ${JSON.stringify(extraRecord)}`);
}

/** A mutation that was applied twice, or was confirmed and not saved, makes the two differ. */
export function checkServerRecords(model, recordsByType) {
  for (const [type, records] of Object.entries(recordsByType)) {
    assertSameRecords(`The server's ${type}`, records, model.listRecords(type));
  }
}

/** The phone has nothing left to send, and holds exactly what its member may read. */
export function checkPhoneRecords(phone, model, recordsByType) {
  const { outbox, tables } = phone.state.replica;
  const unsentEntry = outbox.find(entry => entry.status !== 'rejected');
  assert.ok(!unsentEntry, `${phone.name} still holds ${JSON.stringify(unsentEntry)}`);
  const actor = model.getActor(phone.member.id);
  for (const [type, records] of Object.entries(recordsByType)) {
    assertSameRecords(
      `The ${type} of ${phone.name}`,
      listRecords(tables, type),
      records.flatMap(record => redactRecord(type, record, actor) ?? []),
    );
  }
}
