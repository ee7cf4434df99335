import type PgBoss from 'pg-boss';
import type { Context } from '../context.ts';

/** A kind of background work. It may run more than once, so it must be safe to repeat. */
export interface Job<Data extends object = object> {
  name: string;
  /** A run that throws, or outlasts `expireInSeconds` because its process died, is retried. */
  options: Omit<PgBoss.Queue, 'name' | 'deadLetter'>;
  /** How many run at once in each process; one unless given. */
  concurrency?: number;
  /** Also sent on this schedule, in UTC and with no data, once for all processes. */
  cron?: string;
  run(context: Context, data: Data): Promise<void>;
}
