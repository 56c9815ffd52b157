import { setOwnPin, startKiosk } from '../kiosk';

export default {
  setOwnKioskPin: async () => ({ body: { pin: '2468' } }),
  resetKioskPin: async owner => ({ params: { id: owner.memberId }, body: { pin: '2468' } }),
  listKiosks: async (owner, server) => {
    await startKiosk(server, owner);
    return {};
  },
  createKiosk: async owner => {
    await setOwnPin(owner);
    return { body: { name: 'Shop' } };
  },
  revokeKiosk: async (owner, server) => ({ params: { id: (await startKiosk(server, owner)).id } }),
  // An event of an unknown member is refused inside a 200 response, which kiosk.test.ts covers.
  recoverKioskEvents: async () => ({ body: { events: [] } }),
};
