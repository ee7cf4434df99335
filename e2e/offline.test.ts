import { eq } from 'drizzle-orm';
import type { Route } from 'playwright-core';
import { expect, it } from 'vitest';
import { blackPhoto, blightPhoto, sharedMissing } from '../apps/api/testing/samples.ts';
import { users } from '../apps/api/src/db/tables/users.table.ts';
import { signIn, takePhoto } from './support/actions.ts';
import { useTrial, type Grower } from './support/trial.ts';

const trial = useTrial();

const analysesOf = async ({ api }: Grower) => (await api.get('/analyses')).body.items;

it.skipIf(sharedMissing)('acceptance 9: a photo taken offline waits, then completes', async () => {
  const grower = await trial.openGrower();
  await grower.see('Free analyses left');
  await grower.context.setOffline(true);
  await takePhoto(grower, blightPhoto());
  await grower.see('Pending');
  await grower.expectAccessible();
  const reconnectedAt = Date.now();

  await grower.context.setOffline(false);
  await grower.tap('See the result');
  await grower.part('verdict').waitFor();
  const analyses = await analysesOf(grower);
  expect(analyses).toHaveLength(1);
  expect(Date.parse(analyses[0].takenAt)).toBeLessThan(reconnectedAt);
});

it('keeps a photo over a restart, and stores it once although its replies were lost', async () => {
  const grower = await trial.openGrower();
  await grower.page.route('**/analyses', async (route) => {
    await grower.page.request.fetch(route.request()).catch(() => undefined);
    await route.abort();
  });
  await takePhoto(grower, await blackPhoto());
  await grower.see('Saved on your phone');

  await grower.page.unrouteAll();
  await grower.page.reload();
  await grower.see('Your waiting photo was sent');
  expect(await analysesOf(grower)).toHaveLength(1);
});

it('keeps a photo after a 401, for its own account only', async () => {
  const grower = await trial.openGrower();
  const revokeOnUpload = async (route: Route) => {
    await grower.api.post('/auth/sign-out');
    await route.continue();
  };
  await grower.page.route('**/analyses', revokeOnUpload, { times: 1 });
  await takePhoto(grower, await blackPhoto());

  await signIn(grower, 'neighbour@example.org');
  await grower.openTab('Diagnose');
  await grower.see('Free analyses left');
  expect(await grower.text('Waiting to be sent').count()).toBe(0);

  await grower.page.evaluate("localStorage.removeItem('session')");
  await grower.page.reload();
  await signIn(grower, grower.api.email);
  await grower.see('Your waiting photo was sent');
});

it('opens the Paywall past the quota, and keeps the photo', async () => {
  const grower = await trial.openGrower();
  await trial.server.db
    .update(users)
    .set({ freeAnalysesUsed: 5 })
    .where(eq(users.id, grower.api.id));
  await takePhoto(grower, await blackPhoto());
  await grower.see(grower.t('paywall.title'));

  await grower.page.reload();
  await grower.see('Pending');
  await grower.see('You have reached the free limit');
  expect(await analysesOf(grower)).toEqual([]);
});
