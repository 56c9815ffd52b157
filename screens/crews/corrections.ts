import type { Corrections } from '../sync/corrections';

export const crewCorrections: Corrections = {
  createCrew: (navigation, _input, rejectedId) => navigation.navigate('CrewEditor', { rejectedId }),
  updateCrew: (navigation, { id }, rejectedId) =>
    navigation.navigate('CrewEditor', { crewId: id, rejectedId }),
};
