import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createNetInfoConnectivity(): Connectivity {
  // NetInfo's reachability check calls a third-party host. Sync requests answer the same question.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
