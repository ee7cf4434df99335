import { expect, it } from 'vitest';
import { analyses } from '../apps/api/src/db/tables/analyses.table.ts';
import { seedAnalysis } from '../apps/api/testing/seed.ts';
import { addField, blightWeather } from './support/fields.ts';
import { useTrial, type Grower } from './support/trial.ts';

const trial = useTrial();

/** The title of each card, newest first. */
const titles = async ({ part }: Grower) => part('history-title').allInnerTexts();

const analysesOf = async ({ api }: Grower) => (await api.get('/analyses')).body.items;

/** The phone's cache is written a moment after it changes. */
const awaitStored = ({ page }: Grower, text: string) =>
  expect.poll(() => page.evaluate('Object.values(localStorage).join()')).toContain(text);

async function openWithHistory() {
  const grower = await trial.openGrower();
  const fieldId = await addField(grower, { name: 'São João' });
  await seedAnalysis(trial.server, grower.api.id, { early_blight: 1 }, fieldId);
  await seedAnalysis(trial.server, grower.api.id, { colorado_beetle: 1 });
  await grower.page.reload();
  return grower;
}

const BOTH = ['Colorado potato beetle', 'Early blight'];

it('searches without case or accents, and filters by field and urgency', async () => {
  trial.weather.weather = blightWeather;
  const grower = await openWithHistory();
  const { openTab, tap, type, choose, see } = grower;
  const shown = () => expect.poll(() => titles(grower));
  await openTab('History');
  await shown().toEqual([...BOTH, 'Late blight risk']);
  await grower.expectAccessible();

  await type('Search cause or field', 'SAO joao');
  await shown().toEqual(['Early blight', 'Late blight risk']);
  await type('Search cause or field', 'mildew on roses');
  await see('Nothing matches');
  await tap('Show everything');

  await tap('Field');
  await choose('São João');
  await shown().toEqual(['Early blight', 'Late blight risk']);
  await tap('Urgency');
  await choose('URGENT');
  await shown().toEqual(['Late blight risk']);
});

it('deletes by button or swipe, undoes, and keeps a deletion over a restart', async () => {
  const grower = await openWithHistory();
  const { page, tap } = grower;
  const [, { id }] = await analysesOf(grower);
  await grower.openTab('History');
  await tap('Delete: Colorado potato beetle');
  await expect.poll(() => titles(grower)).toEqual(['Early blight']);
  await tap('Undo');
  await expect.poll(() => titles(grower)).toEqual(BOTH);

  const card = (await grower.control('button', /^Early blight/).boundingBox())!;
  await page.mouse.move(card.x + 250, card.y + 70);
  await page.mouse.down();
  await page.mouse.move(card.x + 20, card.y + 70, { steps: 12 });
  await page.mouse.up();
  await grower.see('Undo');
  await expect.poll(() => titles(grower)).toEqual(['Colorado potato beetle']);

  await awaitStored(grower, `${id}","dueAt`);
  await page.reload();
  await expect.poll(() => analysesOf(grower)).toMatchObject([{ fieldName: null }]);
});

it('opens, searches and gives its advice offline, although it was never opened online', async () => {
  const grower = await openWithHistory();
  const { page, context } = grower;
  const [, { findings }] = await analysesOf(grower);
  await awaitStored(grower, 'early_blight');
  // A browser needs the network for the page itself, so only the data is cut off for the restart.
  await page.route(/\/(history|analyses|fields|alerts|me)\b/, (route) => route.abort());
  await page.reload();
  await grower.see('Free analyses left');
  await context.setOffline(true);

  await grower.openTab('History');
  await grower.see('You are offline');
  await expect.poll(() => titles(grower)).toEqual(BOTH);
  await grower.type('Search cause or field', 'joao');
  await expect.poll(() => titles(grower)).toEqual(['Early blight']);
  await grower.tap(/^Early blight/);
  await grower.see(findings[0].firstAction);
});

it('loads and draws only a part of 5,000 items, and more on scrolling', async () => {
  const grower = await trial.openGrower();
  const { page, api } = grower;
  const failed = { userId: api.id, scope: 'leaf', status: 'failed', countedAsFree: false } as const;
  const rows = Array.from({ length: 5000 }, (_, hours) => {
    const createdAt = new Date(Date.now() - hours * 3_600_000);
    return { ...failed, createdAt, takenAt: createdAt };
  });
  await trial.server.db.insert(analyses).values(rows.slice(0, 2500));
  await trial.server.db.insert(analyses).values(rows.slice(2500));
  const cursors = new Set<string | null>();
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/history') cursors.add(searchParams.get('cursor'));
  });
  await page.reload();
  await grower.openTab('History');
  await grower.see('No diagnosis');
  expect(cursors.size).toBeLessThanOrEqual(2);

  await page.mouse.move(180, 400);
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 1500);
        return cursors.size;
      },
      { timeout: 60_000 },
    )
    .toBeGreaterThanOrEqual(6);
  expect((await titles(grower)).length).toBeLessThan(100);
});
