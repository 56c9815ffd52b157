export const time = {};

export const timeMutationTitles = {
  clockIn: 'Clock-in',
  clockOut: 'Clock-out',
  attachClockLocation: 'Clock location',
  addShift: 'Added shift',
  editShift: 'Shift change',
  approveTime: 'Time approval',
  setWeekStartDay: 'First day of the week',
  createPieceKind: 'New piece rate',
  updatePieceKind: 'Piece rate change',
  logPieceWork: 'Piece work',
  editPieceEntry: 'Piece work change',
};
