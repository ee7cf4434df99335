import { focusManager, onlineManager } from '@tanstack/react-query';
import { collectPushes } from '../alerts.api.ts';
import { notifier } from './notifier';
import type { PushGateway } from './pushGateway.ts';

export const COLLECT_EVERY_MS = 15_000;

/** With no vendor, pushes wait on the server until the open app collects them. */
export const localPushGateway: PushGateway = {
  register: async () => ((await notifier.allow()) ? 'local' : null),

  onReceive(handler) {
    let listening = true;

    async function collect() {
      if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
      // What could not be collected waits for the next turn.
      const pushes = await collectPushes().catch(() => []);
      if (listening) pushes.forEach((push) => handler(push));
    }

    void collect();
    const timer = setInterval(collect, COLLECT_EVERY_MS);
    const subscriptions = [focusManager.subscribe(collect), onlineManager.subscribe(collect)];
    return () => {
      listening = false;
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  },
};
