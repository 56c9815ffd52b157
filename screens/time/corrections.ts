import type { Corrections } from '../sync/corrections';

export const timeCorrections: Corrections = {
  addShift: (navigation, { memberId }, rejectedId) =>
    navigation.navigate('ShiftEditor', { memberId, rejectedId }),
  editShift: (navigation, { id }, rejectedId) =>
    navigation.navigate('ShiftEditor', { shiftId: id, rejectedId }),
  logPieceWork: (navigation, { jobId }, rejectedId) =>
    navigation.navigate('NewPieceEntry', { jobId, rejectedId }),
  editPieceEntry: (navigation, { id }, rejectedId) =>
    navigation.navigate('PieceEntryEditor', { pieceEntryId: id, rejectedId }),
  createPieceKind: (navigation, _input, rejectedId) =>
    navigation.navigate('PieceKindEditor', { rejectedId }),
  updatePieceKind: (navigation, { id }, rejectedId) =>
    navigation.navigate('PieceKindEditor', { pieceKindId: id, rejectedId }),
};
