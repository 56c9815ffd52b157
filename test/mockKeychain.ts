import { NativeModules } from 'react-native';

// The library's enums are used as they are, and importing them requires its native module.
NativeModules.RNKeychainManager = {};

/** The items behind react-native-keychain's documented results, by service. */
const items = new Map();

module.exports = {
  ...jest.requireActual('react-native-keychain'),
  items,
  getSupportedBiometryType: jest.fn(),
  setGenericPassword: jest.fn(async (username, password, { service, ...options }) => {
    items.set(service, { username, password, service, ...options });
    return { service, storage: 'keychain' };
  }),
  getGenericPassword: jest.fn(async ({ service }) => items.get(service) ?? false),
  resetGenericPassword: jest.fn(async ({ service }) => {
    items.delete(service);
    return true;
  }),
};
