import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { day, useFieldServer } from '../../testing/fieldServer.ts';
import { dailyWeather, fields } from '../db/tables/fields.table.ts';
import { readDays, storeDays } from './weather.store.ts';
import { weatherBeforePhoto } from './weatherBeforePhoto.ts';

const { server, stub, addField, postField, rowOf, runJob } = await useFieldServer();

const newField = async () => (await addField(await server.signIn())).id;

async function weatherOf(id: string, offset = 0) {
  const takenAt = new Date(Date.now() + offset * 86_400_000);
  const { weather = [], takenOn } = await weatherBeforePhoto(
    server.context,
    await rowOf(id),
    takenAt,
  );
  expect(takenOn).toBe(day(offset));
  return weather.sort((one, other) => one.daysAgo - other.daysAgo);
}

it("gives 45 stored days and last night, but not the rest of today's forecast", async () => {
  stub.weather = (offset) => ({ tMin: offset });
  const id = await newField();
  stub.reset();
  const weather = await weatherOf(id);
  expect(weather).toHaveLength(46);
  expect(weather[0]).toEqual({ daysAgo: 0, tMin: 0 });
  expect(weather[45]).toMatchObject({ daysAgo: 45, tMin: -45, windMaxKmh: 12, windDirection: 270 });
  expect(stub.requests).toEqual([]);
});

it('has the weather for a photo sent right after its field was saved', async () => {
  stub.weather = (offset) => offset === -2 && { tMin: -3 };
  stub.delayMs = 100;
  const { body } = await postField(await server.signIn());
  expect((await weatherOf(body.id))[2]).toMatchObject({ daysAgo: 2, tMin: -3 });
});

it.each([-20, -120])(
  'counts back from a photo taken on day %i, and leaves out the days after',
  async (taken) => {
    stub.weather = (offset) => ({ tMin: offset === taken - 1 ? -3 : offset > taken ? -9 : 8 });
    const weather = await weatherOf(await newField(), taken);
    expect(weather).toHaveLength(46);
    expect(weather.filter(({ tMin }) => tMin! < 0)).toMatchObject([{ daysAgo: 1, tMin: -3 }]);
  },
);

it('does not take a night that was only ever forecast for a record', async () => {
  const id = await newField();
  await server.db.update(fields).set({ weatherFetchedAt: new Date(Date.now() - 86_400_000) });
  stub.fault = 'down';
  expect((await weatherOf(id))[0]!.daysAgo).toBe(1);
});

it('replaces a forecast with what was observed, and never lets it pass as observed', async () => {
  const id = await newField();
  await server.db
    .update(dailyWeather)
    .set({ isForecast: true, tMin: -4 })
    .where(eq(dailyWeather.date, day(-1)));
  const [forecast] = await readDays(server.db, id, day(-1), day(-1));
  stub.weather = (offset) => Math.abs(offset) === 1 && { tMin: null };
  await runJob();
  await storeDays(server.db, [{ ...forecast!, fieldId: id }]);
  expect(await readDays(server.db, id, day(-1), day(1))).toMatchObject([
    { isForecast: false, tMin: null, tMax: 19 },
    { isForecast: true },
    { isForecast: true, tMin: 9 },
  ]);
});

it('goes on without a source that hangs, and asks it once for a batch of photos', async () => {
  const [field] = await server.db
    .insert(fields)
    .values({ ...(await rowOf(await newField())), id: undefined, weatherFetchedAt: null })
    .returning();
  stub.reset();
  stub.delayMs = 600_000;
  expect([await weatherOf(field!.id), await weatherOf(field!.id)]).toEqual([[], []]);
  expect(stub.requests).toHaveLength(1);
});
