import type { Diagnoser } from '@potato/diagnosis';
import { afterAll, beforeAll } from 'vitest';
import { createLog } from '../src/log.ts';
import { readSettings } from '../src/settings.ts';
import { startServer } from '../src/startServer.ts';
import { clientOf, signIn } from './client.ts';
import { startMailbox } from './mailbox.ts';
import { createTestStorage } from './testStorage.ts';

interface TestServerOptions {
  /** Settings, by the names of their environment variables. */
  env?: Record<string, string>;
  trial?: boolean;
  /** Leave it out where no photo is diagnosed: loading the models takes seconds. */
  loadDiagnoser?: () => Promise<Diagnoser>;
}

/** The real server, in this process, on a free loopback port and empty storage. */
export async function startTestServer(options: TestServerOptions = {}) {
  const [storage, mailbox] = await Promise.all([createTestStorage(), startMailbox()]);
  const logs: string[] = [];
  const server = await startServer({
    settings: readSettings({
      PORT: '0',
      SMTP_URL: mailbox.url,
      WEATHER_URL: 'off',
      ...storage.env,
      ...options.env,
    }),
    log: createLog('debug', {
      write(line) {
        logs.push(line);
        if (process.env.TEST_LOGS) process.stderr.write(line);
      },
    }),
    trial: options.trial ?? false,
    loadDiagnoser: options.loadDiagnoser ?? (async () => ({}) as Diagnoser),
  });
  return {
    url: server.url,
    context: server.context,
    db: server.context.db,
    dataFolder: storage.folder,
    mailbox,
    logs,
    anonymous: clientOf(server.url),
    signIn: (email?: string) => signIn(server.url, mailbox, email),
    async stop() {
      await server.stop();
      await Promise.all([mailbox.stop(), storage.remove()]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for a test file or `describe` block. Its members are there once the tests run. */
export function useTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.stop());
  return server;
}
