export const crews = {};

export const crewMutationTitles = {
  createCrew: 'New crew',
  updateCrew: 'Crew change',
  archiveCrew: 'Archived crew',
  restoreCrew: 'Restored crew',
  setMemberCrew: 'Crew member change',
  moveJob: 'Moved job',
};
