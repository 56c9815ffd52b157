import { randomUUID } from 'node:crypto';
import { installPump } from '../equipment';
import { createJob } from '../records';

const addressPump = async owner => ({ params: { id: (await installPump(owner)).id } });

async function buildNewPump(owner) {
  const { id: jobId, wellId } = await createJob(owner);
  return { body: { id: randomUUID(), wellId, jobId, type: 'pump', serial: 'B200' } };
}

export default {
  listEquipment: async owner => {
    await installPump(owner);
    return {};
  },
  getEquipment: addressPump,
  installEquipment: buildNewPump,
  pullUnlistedEquipment: buildNewPump,
  pullEquipment: async owner => {
    const { id, installJobId } = await installPump(owner);
    return { params: { id }, body: { jobId: installJobId } };
  },
  replaceEquipment: async owner => {
    const { id: replacedId, installJobId: jobId } = await installPump(owner);
    return { body: { id: randomUUID(), replacedId, jobId, type: 'pump', serial: 'B200' } };
  },
  updateEquipment: async owner => ({ ...(await addressPump(owner)), body: { serial: 'A101' } }),
  undoEquipmentPull: addressPump,
  deleteEquipment: addressPump,
};
