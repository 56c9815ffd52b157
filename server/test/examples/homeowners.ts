import { randomUUID } from 'node:crypto';
import { createCustomer, createWell } from '../records';

const careFields = { intervalMonths: 12, dueDate: '2027-05-11' };

async function createWellWithCare(owner) {
  const { id } = await createWell(owner);
  await owner.api.patch(`/wells/${id}/care`).send(careFields).expect(200);
  return id;
}

export default {
  inviteHomeowner: async owner => ({
    params: { id: (await createCustomer(owner)).id },
    body: { method: 'email', recipient: `${randomUUID()}@example.com` },
  }),
  unlinkHomeowner: async owner => ({ params: { id: (await createCustomer(owner)).id } }),
  setWellCare: async owner => ({ params: { id: (await createWell(owner)).id }, body: careFields }),
  stopWellCare: async owner => ({ params: { id: await createWellWithCare(owner) } }),
  createCheckupJob: async owner => ({
    body: { id: randomUUID(), wellId: await createWellWithCare(owner), title: 'Well checkup' },
  }),
  setCheckupReminders: async () => ({ body: { hasReminders: true } }),
};
