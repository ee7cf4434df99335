import { errorSchema } from '@potato/core';
import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, type AxiosError } from 'axios';
import axiosRetry, { exponentialDelay, retryAfter } from 'axios-retry';
import { ServiceError } from './serviceError.ts';
import { currentSession, endSession } from './session.store.ts';

export const API_BASE_URL = process.env.EXPO_PUBLIC_API_BASE_URL ?? '';

const PASSING_STATUSES = [429, 502, 503, 504];
const LONGEST_RETRY_WAIT_MS = 20_000;

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

/** Marks a POST as safe to repeat: the server stores it once for each key. */
export const once = (key: string) => ({ 'Idempotency-Key': key });

/** Every call rejects with a `ServiceError`. */
export const client = axios.create({ baseURL: API_BASE_URL, timeout: 35_000 });

client.interceptors.request.use((request) => {
  const session = currentSession();
  // A retry keeps the token that it began with, so it never runs under another account.
  if (session) request.headers.set(bearer(session.token), false);
  return request;
});

function isWorthRetrying(error: AxiosError): boolean {
  const { config, response } = error;
  const repeatable = config?.method !== 'post' || config.headers.has('Idempotency-Key');
  const passing = response ? PASSING_STATUSES.includes(response.status) : !axios.isCancel(error);
  const soon = retryAfter(error) <= LONGEST_RETRY_WAIT_MS;
  return repeatable && passing && soon && onlineManager.isOnline();
}

axiosRetry(client, {
  retries: 3,
  shouldResetTimeout: true,
  retryCondition: isWorthRetrying,
  retryDelay: (attempt, error) => exponentialDelay(attempt, error, 200),
});

const quotaListeners = new Set<() => void>();

/** Calls the listener whenever the server answers 402. Returns the way to stop. */
export function onQuotaExceeded(listener: () => void): () => void {
  quotaListeners.add(listener);
  return () => void quotaListeners.delete(listener);
}

client.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError(error)) throw error;
  if (!error.response) throw new ServiceError(onlineManager.isOnline() ? 'unreachable' : 'offline');

  const { status, data, config } = error.response;
  const session = currentSession();
  if (session && config.headers.Authorization === bearer(session.token).Authorization) {
    if (status === 401) endSession();
    if (status === 402) quotaListeners.forEach((listener) => listener());
  }
  throw new ServiceError(errorSchema.safeParse(data).data?.code ?? 'unavailable', status);
});
