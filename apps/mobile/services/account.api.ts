import type { Service, User, UserPatch } from '@potato/core';
import { client } from './client.ts';

export const fetchService = async () => (await client.get<Service>('/service')).data;

export const updateUser = async (patch: UserPatch) => (await client.patch<User>('/me', patch)).data;

export const deleteAccount = () => client.delete('/me');

export const redeemReceipt = async (receipt: string) =>
  (await client.post<User>('/billing/receipts', { receipt })).data;
