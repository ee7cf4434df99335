import type { Locale, Session, User } from '@potato/core';
import { bearer, client } from './client.ts';

export const requestCode = async (email: string, locale: Locale) =>
  (await client.post<{ trialCode?: string }>('/auth/request-code', { email, locale })).data;

export const verifyCode = async (email: string, code: string, locale: Locale) =>
  (await client.post<Session>('/auth/verify', { email, code, locale })).data;

export const revokeToken = (token: string) =>
  client.post('/auth/sign-out', {}, { headers: bearer(token) });

export const fetchUser = async () => (await client.get<User>('/me')).data;
