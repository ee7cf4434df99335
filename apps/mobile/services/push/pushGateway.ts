import type { Push } from '@potato/core';

/** How pushes reach the app. A vendor's version replaces `localPushGateway` in `usePush`. */
export interface PushGateway {
  /** The token for the server to send to, or null when the grower does not allow notifications. */
  register(): Promise<string | null>;
  /** Returns the way to stop. */
  onReceive(handler: (push: Push) => void): () => void;
}

/** How a push that has arrived is put before the grower. */
export interface Notifier {
  /** Whether `allow` may put a question to the grower. */
  asksPermission: boolean;
  allow(): Promise<boolean>;
  show(push: Push): Promise<void>;
  /** Calls the handler when a notification is tapped. Returns the way to stop. */
  onOpen(handler: (push: Push) => void): () => void;
  dismissAll(): Promise<void>;
}
