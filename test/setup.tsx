import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// These libraries draw through native views, which Jest does not have.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./MockModal').MockModal,
}));
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));

// The store is updated by real HTTP responses at any time, so updates outside act() are expected.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
