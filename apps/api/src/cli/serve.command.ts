import { errorCode } from '../errors.ts';
import { createLog } from '../log.ts';
import { readSettings, type Settings } from '../settings.ts';
import { startServer } from '../startServer.ts';
import { loadModels } from './loadModels.ts';

const NEEDED_TO_SERVE = {
  SMTP_URL:
    'the mail server that sends sign-in codes, such as smtps://user:password@mail.example.org',
  WEATHER_URL: 'a server that speaks the Open-Meteo protocol, or the word off',
} as const;

/** The handlers stay, so that the same signal passed on again by npm does not cut the work short. */
const untilSignalled = () =>
  new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

async function runUntilSignalled(settings: Settings, trial: boolean): Promise<void> {
  const log = createLog(settings.LOG_LEVEL);
  const server = await startServer({ settings, log, trial, loadDiagnoser: loadModels }).catch(
    (error: unknown) => {
      if (errorCode(error) !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${settings.PORT} is in use. Stop what uses it, or set PORT to another.`,
      );
    },
  );
  const signalled = untilSignalled();
  if (trial) console.error(`The trial is ready. Open ${server.url} and sign in with any address.`);
  await signalled;
  log.info('Finishing the work in hand');
  await server.stop();
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const missing = (['SMTP_URL', 'WEATHER_URL'] as const)
    .filter((name) => !settings[name])
    .map((name) => `Set ${name} to ${NEEDED_TO_SERVE[name]}.`);
  if (missing.length === 0) return runUntilSignalled(settings, false);
  throw new Error([...missing, 'To try it on this machine without them, run "trial".'].join('\n'));
}

export const trial = (): Promise<void> =>
  runUntilSignalled(readSettings({ LOG_LEVEL: 'warn', ...process.env }), true);
