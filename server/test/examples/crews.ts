import { randomUUID } from 'node:crypto';
import { createCrew } from '../crews';
import { createJob } from '../records';

const addressCrew = async owner => ({ params: { id: (await createCrew(owner)).id } });

export default {
  listCrews: async owner => {
    await createCrew(owner);
    return {};
  },
  getCrew: addressCrew,
  createCrew: async () => ({ body: { id: randomUUID(), name: 'Crew 1', color: '#1583B0' } }),
  updateCrew: async owner => ({ ...(await addressCrew(owner)), body: { name: 'Rig crew' } }),
  archiveCrew: addressCrew,
  restoreCrew: addressCrew,
  setMemberCrew: async owner => ({
    params: { id: owner.memberId },
    body: { crewId: (await createCrew(owner)).id },
  }),
  moveJob: async owner => ({
    params: { id: (await createJob(owner)).id },
    body: { crewId: (await createCrew(owner)).id, date: '2027-05-11', order: 1 },
  }),
};
