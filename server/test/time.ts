import { randomUUID } from 'node:crypto';
import { createJob, postRecord } from './records';

export const shiftTimes = { inAt: '2026-03-02T13:00:00.000Z', outAt: '2026-03-02T21:00:00.000Z' };

export const pieceKindFields = { name: 'Pipe set', unit: 'ft', rateCents: 25 };

export function addShift(owner, fields = {}) {
  return postRecord(owner, '/shifts', {
    memberId: owner.memberId,
    ...shiftTimes,
    note: 'Forgot to clock in',
    ...fields,
  });
}

export function createPieceKind(owner) {
  return postRecord(owner, '/piece-kinds', pieceKindFields);
}

export async function buildPieceEntry(owner) {
  const job = await createJob(owner);
  const kind = await createPieceKind(owner);
  return { id: randomUUID(), jobId: job.id, kindId: kind.id, date: '2026-03-02', qty: 200 };
}

export async function logPieceWork(owner, fields = {}) {
  return postRecord(owner, '/piece-entries', { ...(await buildPieceEntry(owner)), ...fields });
}

export function buildApproval(shifts, pieceEntries = []) {
  return {
    shifts: shifts.map(({ id, inAt, outAt }) => ({ id, inAt, outAt })),
    pieceEntries: pieceEntries.map(({ id, qty }) => ({ id, qty })),
  };
}
