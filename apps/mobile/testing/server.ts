import type { Session } from '@potato/core';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { client } from '../services/client.ts';

type Reply = Pick<AxiosResponse, 'status' | 'data'> & { headers?: Record<string, string> };

/** Answers the app's calls with these replies in turn, the last for ever. Returns the calls made. */
export function answerWith(...replies: Reply[]): InternalAxiosRequestConfig[] {
  const requests: InternalAxiosRequestConfig[] = [];
  client.defaults.adapter = async (config) => {
    const reply = replies[requests.length] ?? replies.at(-1)!;
    requests.push(config);
    const response = { headers: {}, statusText: '', config, ...reply };
    if (reply.status >= 400) throw new AxiosError('Refused', undefined, config, {}, response);
    return response;
  };
  return requests;
}

export const sessionOf = (name: string): Session => ({
  token: `token-of-${name}`,
  user: {
    id: name,
    authId: `${name}@example.org`,
    locale: 'en',
    units: 'C',
    plan: 'free',
    proUntil: null,
    freeAnalysesUsed: 0,
    freeChatsUsed: 0,
    pushToken: null,
    alertsEnabled: true,
    role: 'grower',
    createdAt: '2026-05-01T00:00:00Z',
  },
});
