import type { PushMessage } from '../domain/crews/pushMessage';

/** The server's notifications for this device, for as long as the app is in the foreground. */
export interface NotificationFeed {
  id: string;
  /** Returns each message once. */
  takeMessages(): Promise<PushMessage[]>;
  /** Calls `listener` when the feed may have new messages. */
  onChange(listener: () => void): void;
}

export interface Push {
  /** Starts delivery and returns the device's token. An adapter for a vendor can ignore `feed`. */
  register(feed: NotificationFeed): Promise<string>;
  /** Returns the function that unsubscribes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

/** Delivers the server's own feed, so it reaches a phone only while the app is open. */
export function createFeedPush(): Push {
  const listeners = new Set<(message: PushMessage) => void>();

  async function deliverMessages(feed: NotificationFeed): Promise<void> {
    // A failed read is repeated at the next change.
    const messages = await feed.takeMessages().catch(() => []);
    messages.forEach(message => listeners.forEach(listener => listener(message)));
  }

  return {
    async register(feed) {
      feed.onChange(() => deliverMessages(feed));
      await deliverMessages(feed);
      return `feed:${feed.id}`;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
