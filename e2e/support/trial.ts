import type { Locale, Session } from '@potato/core';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import type { Browser } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, onTestFinished } from 'vitest';
import { openSession } from '../../apps/api/src/auth/session.store.ts';
import { WEB_APP_FOLDER } from '../../apps/api/src/paths.ts';
import { findOrCreateUser, presentUser } from '../../apps/api/src/users/user.store.ts';
import { clientOf } from '../../apps/api/testing/client.ts';
import { loadRealDiagnoser } from '../../apps/api/testing/samples.ts';
import { startTestServer, type TestServer } from '../../apps/api/testing/testServer.ts';
import { startWeatherStub, type WeatherStub } from '../../apps/api/testing/weatherStub.ts';
import { launchChromium } from './chromium.ts';
import { openPhone } from './phone.ts';

let diagnoser: ReturnType<typeof loadRealDiagnoser> | undefined;

/** For one test file: the real trial server with its models, a weather stub, and Chromium. */
export function useTrial() {
  let browser: Browser;

  /** It closes with the test, which fails if the page threw. */
  async function openForTest(locale: Locale, session?: Session) {
    const phone = await openPhone(browser, trial.server.url, locale, session);
    onTestFinished(async () => {
      await phone.context.close();
      expect(phone.crashes).toEqual([]);
    });
    return phone;
  }

  const trial = {
    server: {} as TestServer,
    weather: {} as WeatherStub,

    /** The app at Sign in. */
    openSignedOut: (locale: Locale = 'en') => openForTest(locale),

    /** The app of a new grower who signed in earlier, and `api` to act as them behind its back. */
    async openGrower(locale: Locale = 'en') {
      const { db, url } = trial.server;
      const email = `${randomUUID()}@example.org`;
      const row = await findOrCreateUser(db, email, locale);
      const session = { token: await openSession(db, row.id), user: presentUser(row) };
      const phone = await openForTest(locale, session);
      return { ...phone, api: { ...clientOf(url, session.token), ...session, id: row.id, email } };
    },
  };

  beforeAll(async () => {
    if (!existsSync(WEB_APP_FOLDER)) throw new Error('Run "npm run build:web -w apps/mobile".');
    trial.weather = await startWeatherStub();
    [browser, trial.server] = await Promise.all([
      launchChromium(),
      startTestServer({
        trial: true,
        env: { WEATHER_URL: trial.weather.url, SMTP_URL: '' },
        loadDiagnoser: () => (diagnoser ??= loadRealDiagnoser()),
      }),
    ]);
  });
  afterEach(() => trial.weather.reset());
  afterAll(async () => {
    await browser?.close();
    await Promise.all([trial.server.stop?.(), trial.weather.stop?.()]);
  });

  return trial;
}

export type Grower = Awaited<ReturnType<ReturnType<typeof useTrial>['openGrower']>>;
