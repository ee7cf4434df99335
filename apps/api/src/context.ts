import type { Diagnoser } from '@potato/diagnosis';
import type { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Mailer } from './auth/mailer.ts';
import type { ReceiptChecker } from './billing/receiptChecker.ts';
import type { Database } from './db/database.ts';
import type { PhotoStore } from './photos/photo.store.ts';
import type { Queue } from './queue/queue.ts';
import type { Settings } from './settings.ts';

/** The stored data. Commands work on this much, without loading a model. */
export interface Backend {
  settings: Settings;
  log: Logger;
  db: Database;
  queue: Queue;
  photos: PhotoStore;
}

/** What routes and jobs work with. */
export interface Context extends Backend {
  diagnoser: Diagnoser;
  /** The trial shows sign-in codes, and so answers only its own machine. */
  trial: boolean;
  mailer: Mailer | null;
  receiptChecker: ReceiptChecker | null;
  /** Emits the id of each analysis that this process finishes. */
  settled: EventEmitter;
  /** Aborted once the server begins to stop; long work should end early. */
  stopping: AbortSignal;
}
