import type { Diagnoser } from '@potato/diagnosis';
import { EventEmitter, setMaxListeners } from 'node:events';
import type { Logger } from 'pino';
import { createMailer } from './auth/mailer.ts';
import { localReceiptChecker } from './billing/receiptChecker.ts';
import type { Context } from './context.ts';
import { takeErrands } from './errands/errandDesk.ts';
import { buildServer } from './http/buildServer.ts';
import { openBackend } from './openBackend.ts';
import { JOBS } from './queue/jobs.ts';
import type { Settings } from './settings.ts';

/** After this long, a stopping server cuts the requests that are still trickling in. */
const DRAIN_MS = 20_000;

interface ServerOptions {
  settings: Settings;
  log: Logger;
  trial: boolean;
  /** Called once the database is open, so that a wrong setting is told before a long download. */
  loadDiagnoser(): Promise<Diagnoser>;
}

interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests and jobs in hand, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, log, trial } = options;
  const backend = await openBackend(settings, log);
  const stopper = new AbortController();
  setMaxListeners(0, stopper.signal);
  const errands = takeErrands(backend, stopper.signal);
  const release = async () => {
    stopper.abort();
    await errands;
    await backend.close();
  };

  try {
    const context: Context = {
      ...backend,
      diagnoser: await options.loadDiagnoser(),
      trial,
      mailer: createMailer(settings),
      receiptChecker: trial ? localReceiptChecker : null,
      settled: new EventEmitter().setMaxListeners(0),
      stopping: stopper.signal,
    };
    const server = await buildServer(context);
    await server.listen({ host: trial ? '127.0.0.1' : settings.HOST, port: settings.PORT });
    backend.queue.work(JOBS, context);

    const stop = async () => {
      stopper.abort();
      const deadline = setTimeout(() => server.server.closeAllConnections(), DRAIN_MS);
      await server.close();
      clearTimeout(deadline);
      await release();
    };
    return { url: server.listeningOrigin, context, stop };
  } catch (error) {
    await release();
    throw error;
  }
}
