import { randomUUID } from 'node:crypto';
import {
  addShift,
  buildApproval,
  buildPieceEntry,
  createPieceKind,
  logPieceWork,
  pieceKindFields,
  shiftTimes,
} from '../time';

// Some tests reuse one owner, and shifts of no length cannot overlap.
const addEmptyShift = owner => addShift(owner, { outAt: shiftTimes.inAt });

const addressShift = async owner => ({ params: { id: (await addEmptyShift(owner)).id } });
const addressKind = async owner => ({ params: { id: (await createPieceKind(owner)).id } });
const addressEntry = async owner => ({ params: { id: (await logPieceWork(owner)).id } });

export default {
  listShifts: async owner => {
    await addEmptyShift(owner);
    return {};
  },
  getShift: addressShift,
  clockIn: async () => ({ params: { id: randomUUID() }, body: { at: '2026-04-06T13:00:00Z' } }),
  clockOut: async owner => ({ ...(await addressShift(owner)), body: { at: shiftTimes.inAt } }),
  attachClockLocation: async owner => ({
    ...(await addressShift(owner)),
    body: { direction: 'in', lat: 30.19, lng: -98.09 },
  }),
  addShift: async ({ memberId }) => ({
    body: {
      id: randomUUID(),
      memberId,
      inAt: shiftTimes.inAt,
      outAt: shiftTimes.inAt,
      note: 'Dead phone',
    },
  }),
  editShift: async owner => ({
    ...(await addressShift(owner)),
    body: { editId: randomUUID(), note: 'Checked with the crew' },
  }),
  approveTime: async owner => ({ body: buildApproval([await addEmptyShift(owner)]) }),
  setWeekStartDay: async () => ({ body: { weekStartDay: 0 } }),
  exportTime: async () => ({ query: { from: '2026-03-02', to: '2026-03-08', layout: 'shifts' } }),
  listPieceKinds: async owner => {
    await createPieceKind(owner);
    return {};
  },
  getPieceKind: addressKind,
  createPieceKind: async () => ({ body: { id: randomUUID(), ...pieceKindFields } }),
  updatePieceKind: async owner => ({ ...(await addressKind(owner)), body: { rateCents: 30 } }),
  listPieceEntries: async owner => {
    await logPieceWork(owner);
    return {};
  },
  getPieceEntry: addressEntry,
  logPieceWork: async owner => ({ body: await buildPieceEntry(owner) }),
  editPieceEntry: async owner => ({
    ...(await addressEntry(owner)),
    body: { editId: randomUUID(), qty: 220, note: 'Miscounted a joint' },
  }),
};
