import type { PushMessage } from '../../domain/crews/pushMessage';
import { createFeedPush, type Push } from '../../platform/push';

export interface FakePush extends Push {
  emitMessage(message: PushMessage): void;
}

/** Emits test messages, and forwards the server's feed so that a dev build shows assignments. */
export function createFakePush({ canRegister = true } = {}): FakePush {
  const listeners = new Set<(message: PushMessage) => void>();
  const emitMessage = (message: PushMessage): void =>
    listeners.forEach(listener => listener(message));
  const feedPush = createFeedPush();
  feedPush.onMessage(emitMessage);

  return {
    emitMessage,
    async register(feed) {
      if (!canRegister) {
        throw new Error('Push registration failed because canRegister is false');
      }
      await feedPush.register(feed);
      return 'fake-push-token';
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
