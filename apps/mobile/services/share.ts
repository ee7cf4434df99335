import type { DamageRecord } from '@potato/core';
import { Share } from 'react-native';

export async function shareRecord({ title, text }: DamageRecord): Promise<'shared' | 'copied'> {
  await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
  return 'shared';
}
