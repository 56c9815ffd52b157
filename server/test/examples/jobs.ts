import { randomUUID } from 'node:crypto';
import { createSite } from '../records';

export default {
  createJob: async owner => ({
    body: { id: randomUUID(), siteId: (await createSite(owner)).id, title: 'No water' },
  }),
};
