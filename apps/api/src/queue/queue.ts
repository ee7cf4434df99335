import { EventEmitter } from 'node:events';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { untilEvent } from '../untilEvent.ts';
import type { Job } from './job.ts';

/** Only for jobs that another process sent, or that were put off: this one's own wake it. */
const POLL_MS = 1000;
const EXPIRY_CHECK_SECONDS = 5;

interface SendOptions extends Pick<PgBoss.SendOptions, 'priority' | 'singletonKey' | 'startAfter'> {
  /** The job is stored with this transaction, or not at all. Call `wake` after the commit. */
  tx?: Database;
}

const insideTransaction = (tx: Database): PgBoss.Db => ({
  async executeSql(sql, params) {
    const query = tx._.session.prepareQuery({ sql, params }, undefined, undefined, false);
    return (await query.execute()) as { rows: unknown[] };
  },
});

export class Queue {
  readonly #boss: PgBoss;
  readonly #log: Logger;
  readonly #wakeUps = new EventEmitter().setMaxListeners(0);
  #workers: Promise<void>[] = [];

  constructor(db: PgBoss.Db, log: Logger) {
    this.#log = log;
    this.#boss = new PgBoss({ db, maintenanceIntervalSeconds: EXPIRY_CHECK_SECONDS });
    this.#boss.on('error', (err) => log.warn({ err }, 'The job queue could not do its upkeep'));
  }

  async start(jobs: Job[]): Promise<void> {
    await this.#boss.start();
    for (const { name, options, cron } of jobs) {
      await this.#boss.createQueue(name, { name, ...options });
      await this.#boss.updateQueue(name, { name, ...options });
      if (cron) await this.#boss.schedule(name, cron, {});
    }
  }

  async send<Data extends object>(
    job: Job<Data>,
    data: Data,
    { tx, ...options }: SendOptions = {},
  ) {
    await this.#boss.send(job.name, data, {
      // A job is not handed out in the very millisecond that it starts.
      startAfter: new Date(Date.now() - POLL_MS),
      ...options,
      db: tx && insideTransaction(tx),
    });
    if (!tx && !options.startAfter) this.wake(job);
  }

  wake(job: Job): void {
    this.#wakeUps.emit(job.name);
  }

  /** Runs jobs until `context.stopping`. */
  work(jobs: Job[], context: Context): void {
    this.#workers = jobs.flatMap((job) =>
      Array.from({ length: job.concurrency ?? 1 }, () => this.#keepWorking(job, context)),
    );
  }

  /** Resolves once the jobs in hand are done. */
  async stop(): Promise<void> {
    await Promise.all(this.#workers);
    await this.#boss.stop({ graceful: false });
  }

  /** pg-boss's own workers pause after every job, and crash the process if the database is away. */
  async #keepWorking(job: Job, context: Context): Promise<void> {
    const { stopping } = context;
    while (!stopping.aborted) {
      // Listen before looking, so that a job sent in between is not slept through.
      const wakeUp = untilEvent(this.#wakeUps, job.name, POLL_MS, stopping);
      const worked = await this.#runNext(job, context).catch((err: unknown) => {
        this.#log.warn({ err, job: job.name }, 'The outcome of a job could not be stored');
      });
      if (worked) wakeUp.cancel();
      await wakeUp.done;
    }
  }

  async #runNext(job: Job, context: Context): Promise<boolean> {
    const [next] = await this.#boss.fetch<object | null>(job.name);
    if (!next) return false;
    try {
      await job.run(context, next.data ?? {});
    } catch (err) {
      this.#log.error({ err, job: job.name }, 'A job failed');
      await this.#boss.fail(job.name, next.id);
      return true;
    }
    await this.#boss.complete(job.name, next.id);
    return true;
  }
}
