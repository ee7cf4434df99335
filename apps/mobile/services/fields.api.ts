import type { Field, Page } from '@potato/core';
import { client } from './client.ts';

export const fetchFields = async () => (await client.get<Page<Field>>('/fields')).data.items;
