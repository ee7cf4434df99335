import type { DamageRecord } from '@potato/core';

/** Most desktop browsers have no share sheet, so there the record is copied. */
export async function shareRecord(record: DamageRecord): Promise<'shared' | 'copied'> {
  if (navigator.canShare?.(record)) {
    // Closing the sheet without choosing rejects, and is no failure.
    await navigator.share(record).catch(() => undefined);
    return 'shared';
  }
  await navigator.clipboard.writeText(record.text);
  return 'copied';
}
