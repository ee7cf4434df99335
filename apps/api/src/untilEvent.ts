import { once, type EventEmitter } from 'node:events';

/** `done` resolves on the event, after the timeout, on `signal` or on `cancel`, whichever is first. */
export function untilEvent(
  emitter: EventEmitter,
  name: string,
  timeoutMs: number,
  signal: AbortSignal,
): { done: Promise<void>; cancel: () => void } {
  const waiting = new AbortController();
  const cancel = () => waiting.abort();
  const timer = setTimeout(cancel, timeoutMs);
  signal.addEventListener('abort', cancel);
  const cleanUp = () => {
    clearTimeout(timer);
    signal.removeEventListener('abort', cancel);
  };
  return { done: once(emitter, name, { signal: waiting.signal }).then(cleanUp, cleanUp), cancel };
}
