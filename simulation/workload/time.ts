import { listRecordsBy } from '../../store/records/queries';

export const timeInputs = {
  clockIn: ({ createId, now }) => ({ id: createId('shift'), at: now }),
  clockOut({ tables, actor, pickId, now }) {
    const shifts = listRecordsBy(tables, 'shift', 'memberId', actor.memberId);
    return { id: shifts.find(shift => shift.outAt === null)?.id ?? pickId('shift'), at: now };
  },
  editShift({ pickRecord, generateId, pickInteger }) {
    const { id, inAt } = pickRecord('shift');
    const outAt = new Date(Date.parse(inAt) + pickInteger(1, 20) * 60_000).toISOString();
    return { id, editId: generateId(), outAt, note: 'Forgot to clock out' };
  },
  approveTime({ pickRecord }) {
    const { id, inAt, outAt } = pickRecord('shift');
    return { shifts: [{ id, inAt, outAt }], pieceEntries: [] };
  },
  createPieceKind: ({ createId, pickText, pickInteger }) => ({
    id: createId('pieceKind'),
    name: pickText('Drilling'),
    unit: 'ft',
    rateCents: pickInteger(50, 500),
  }),
  updatePieceKind: ({ pickId, pickInteger }) => ({
    id: pickId('pieceKind'),
    rateCents: pickInteger(50, 500),
  }),
  logPieceWork: ({ generateId, pickId, pickInteger, now }) => ({
    id: generateId(),
    jobId: pickId('job'),
    kindId: pickId('pieceKind'),
    date: now.slice(0, 10),
    qty: pickInteger(1, 300),
  }),
};
