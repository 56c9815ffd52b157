import { buildFeedback } from '../feedback';

export default {
  updateProfile: async () => ({ body: { name: 'Renamed' } }),
  sendFeedback: async () => ({ body: buildFeedback() }),
};
