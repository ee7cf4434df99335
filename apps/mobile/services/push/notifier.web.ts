import { useNotices } from './notices.store.ts';
import type { Notifier } from './pushGateway.ts';

/** In a browser a push is a notice at the top of the app, which `PushNotice` draws and opens. */
export const notifier: Notifier = {
  asksPermission: false,
  allow: async () => true,
  show: async (push) => useNotices.setState((notices) => [...notices, push], true),
  onOpen: () => () => undefined,
  dismissAll: async () => useNotices.setState([], true),
};
