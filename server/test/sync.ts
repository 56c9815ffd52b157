import { randomUUID } from 'node:crypto';

export function buildMutation(type, input) {
  return { id: randomUUID(), type, input, occurredAt: new Date().toISOString() };
}

export async function pushMutations(member, mutations) {
  const response = await member.api.post('/sync').send({ mutations }).expect(200);
  return response.body.results;
}

export async function pullPage(member, since?) {
  const response = await member.api.get('/sync').query({ since }).expect(200);
  return response.body;
}

/** The records of `type` in a first sync that fits on one page. */
export async function pullRecords(member, type) {
  const { changes } = await pullPage(member);
  return changes
    .filter(change => change.type === type && change.record)
    .map(change => change.record);
}
