import { createNetInfoConnectivity } from '../../platform/connectivity';

const mockListeners = new Set();

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  addEventListener(listener) {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

function subscribe() {
  const states = [];
  const unsubscribe = createNetInfoConnectivity().subscribe(state => states.push(state));
  return { states, unsubscribe };
}

const emitState = state => mockListeners.forEach(listener => listener(state));

test.each([
  [{ type: 'cellular', isConnected: true }, true],
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: null }, true],
])('the state %j is reported as %s', (state, expected) => {
  const { states } = subscribe();

  emitState(state);

  expect(states).toEqual([expected]);
});

test('nothing is reported after unsubscribing', () => {
  const { states, unsubscribe } = subscribe();

  unsubscribe();
  emitState({ type: 'wifi', isConnected: true });

  expect(states).toEqual([]);
});
