import assert from 'node:assert/strict';

/** Asserts that each accepted mutation was applied, shown as rejected, or deleted by its user. */
export function countOutcomes({ acceptedEntries, shownRejectionIds, abandonedIds, model, phones }) {
  const shownIds = new Set([
    ...shownRejectionIds,
    ...phones.flatMap(phone => phone.state.replica.outbox.map(entry => entry.id)),
  ]);
  const counts = {
    accepted: acceptedEntries.length,
    'mutation types': new Set(acceptedEntries.map(entry => entry.type)).size,
    'applied once': 0,
    'visibly rejected': 0,
    'deleted by a confirmed sign-out': 0,
  };
  for (const entry of acceptedEntries) {
    const outcome = model.outcomesById.get(entry.id);
    if (outcome === 'applied') {
      assert.ok(!shownIds.has(entry.id), `Applied but shown as rejected: ${JSON.stringify(entry)}`);
      counts['applied once']++;
    } else if (outcome && shownIds.has(entry.id)) {
      counts['visibly rejected']++;
    } else {
      assert.ok(
        abandonedIds.has(entry.id),
        `Lost (${outcome ?? 'unsent'}): ${JSON.stringify(entry)}`,
      );
      counts['deleted by a confirmed sign-out']++;
    }
  }
  return counts;
}
