import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Backend } from './context.ts';
import { connectPostgres } from './db/connectPostgres.ts';
import { openEmbedded } from './db/openEmbedded.ts';
import { PhotoStore } from './photos/photo.store.ts';
import { JOBS } from './queue/jobs.ts';
import { Queue } from './queue/queue.ts';
import type { Settings } from './settings.ts';

interface OpenBackend extends Backend {
  close(): Promise<void>;
}

export async function openBackend(settings: Settings, log: Logger): Promise<OpenBackend> {
  const connection = settings.DATABASE_URL
    ? connectPostgres(settings.DATABASE_URL, log)
    : await openEmbedded(join(settings.DATA_DIR, 'database'));
  const queue = new Queue(connection.raw, log);
  const close = async () => {
    await queue.stop();
    await connection.close();
  };
  await connection
    .prepare(() => queue.start(JOBS))
    .catch(async (error: unknown) => {
      await close();
      throw error;
    });
  const photos = new PhotoStore(join(settings.DATA_DIR, 'photos'));
  return { settings, log, db: connection.db, queue, photos, close };
}
