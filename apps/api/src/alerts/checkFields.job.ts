import { eq, lte } from 'drizzle-orm';
import { fields } from '../db/tables/fields.table.ts';
import type { Job } from '../queue/job.ts';
import { checkFields } from './checkFields.ts';

/** A sweep hands over to the next one well before the queue would take it for dead. */
const SWEEP_MS = 120_000;

/** Each field records when it is due, so a morning missed while the server was down is made up. */
export const checkDueFieldsJob: Job = {
  name: 'check-due-fields',
  options: { policy: 'stately', expireInSeconds: 300, retryLimit: 0, retentionMinutes: 60 },
  cron: '* * * * *',
  async run(context) {
    const tally = await checkFields(context, {
      where: lte(fields.checkDueAt, new Date()),
      until: Date.now() + SWEEP_MS,
    });
    if (tally.fields > 0) context.log.info(tally, 'Checked the fields that were due');
  },
};

export const checkSavedFieldJob: Job<{ fieldId: string }> = {
  name: 'check-saved-field',
  options: { expireInSeconds: 120, retryLimit: 0 },
  concurrency: 2,
  async run(context, { fieldId }) {
    await checkFields(context, { where: eq(fields.id, fieldId) });
  },
};
