export default {
  registerPushToken: async () => ({ body: { token: 'device-token' } }),
  takeNotifications: async () => ({}),
  waitForChanges: async () => ({ query: { since: 'outdated-cursor' } }),
};
