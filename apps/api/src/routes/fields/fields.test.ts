import { describe, expect, it } from 'vitest';
import { day, NOON, useFieldServer } from '../../../testing/fieldServer.ts';
import { analyses } from '../../db/tables/analyses.table.ts';
import { alerts, dailyWeather } from '../../db/tables/fields.table.ts';

const { server, stub, addField, postField, changeField, rowOf, runJob } = await useFieldServer();

describe('a field', () => {
  it('is made from a typed region, and has no GDD on the day of planting', async () => {
    const grower = await server.signIn();
    const [{ label, lat, lon }] = (await grower.get('/geo/search?q=idaho falls')).body.items;
    const plantingDate = new Date().toLocaleDateString('sv', { timeZone: 'America/Boise' });
    const { id } = await addField(grower, {
      lat,
      lon,
      regionLabel: label,
      plantingDate,
      stage: 'vegetative',
      areaHa: '1,5',
    });
    expect((await grower.get('/fields')).body.items).toMatchObject([
      {
        id,
        regionLabel: 'Idaho Falls, Idaho, United States',
        coarseLocation: false,
        areaHa: 1.5,
        gddTotal: 0,
        gddMissingDays: 0,
      },
    ]);
    expect(stub.requests[0]!.searchParams.get('timezone')).toBe('America/Boise');
  });

  it('is coarse at the centre of a state, until it moves to a point of its own', async () => {
    const grower = await server.signIn();
    const [{ lat, lon }] = (await grower.get('/geo/search?q=uttar prad')).body.items;
    const field = await addField(grower, { lat, lon, regionLabel: undefined });
    expect(field).toMatchObject({ coarseLocation: true, regionLabel: 'Uttar Pradesh, India' });
    expect(await changeField(grower, field.id, { lat: 27.18, lon: 78.01 })).toMatchObject({
      coarseLocation: false,
      regionLabel: 'Agra, Uttar Pradesh, India',
    });
  });

  it.each([
    { name: '  ' },
    { name: 'x'.repeat(61) },
    { lat: 91 },
    { plantingDate: '2026-02-30' },
    { plantingDate: '0000-01-01' },
    { stage: 'flowering' },
    { areaHa: 'two' },
  ])('is refused with %j, naming the cause', async (values) => {
    const { status, body } = await postField(await server.signIn(), values);
    expect([status, body.message]).toEqual([400, expect.stringContaining(Object.keys(values)[0]!)]);
  });

  it('is saved once when the request is repeated', async () => {
    const grower = await server.signIn();
    const replies = await Promise.all(
      [1, 2, 3].map(() => postField(grower, {}, { 'idempotency-key': 'k' })),
    );
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await grower.get('/fields')).body.items).toHaveLength(1);
  });

  it('keeps what a change does not name', async () => {
    const grower = await server.signIn();
    const field = await addField(grower, { variety: 'Kufri Pukhraj', areaHa: 2 });
    const changed = await changeField(grower, field.id, { name: 'South', areaHa: null });
    expect(changed).toEqual({
      ...field,
      name: 'South',
      areaHa: null,
      weatherFetchedAt: expect.any(String),
    });
  });

  it("is not found by another user's token", async () => {
    const path = `/fields/${(await addField(await server.signIn())).id}`;
    const other = await server.signIn();
    const replies = [
      other.get(path),
      other.get(`${path}/outlook`),
      other.patch(path, { name: 'Mine' }),
      other.delete(path),
    ];
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    expect((await other.get('/fields')).body.items).toEqual([]);
  });

  it('takes its alerts and weather with it, and leaves its analyses', async () => {
    stub.weather = () => ({ tMin: -2 });
    const grower = await server.signIn();
    const { id } = await addField(grower);
    await server.db.insert(analyses).values({
      userId: grower.id,
      fieldId: id,
      scope: 'leaf',
      status: 'failed',
      countedAsFree: false,
      takenAt: new Date(),
    });
    expect(await server.db.$count(alerts)).toBe(1);
    expect((await grower.delete(`/fields/${id}`)).status).toBe(204);
    expect([await server.db.$count(alerts), await server.db.$count(dailyWeather)]).toEqual([0, 0]);
    expect(await server.db.select().from(analyses)).toMatchObject([{ fieldId: null }]);
  });

  it("drops the old place's weather and alerts when it moves far, but not when it is nudged", async () => {
    stub.weather = () => ({ tMin: -2 });
    const grower = await server.signIn();
    const { id } = await addField(grower);
    stub.fault = 'down';
    expect(await changeField(grower, id, { lat: NOON.lat - 0.01 })).toMatchObject({
      latestUrgency: 'URGENT',
      gddMissingDays: 0,
    });
    expect(await changeField(grower, id, { lat: NOON.lat - 1 })).toMatchObject({
      latestUrgency: null,
      gddMissingDays: 10,
      weatherFetchedAt: null,
    });
  });
});

describe('growing degree days', () => {
  it('come to 42 after four days of 10 to 25 °C', async () => {
    stub.weather = () => ({ tMin: 10, tMax: 25 });
    expect((await addField(await server.signIn(), { plantingDate: day(-4) })).gddTotal).toBe(42);
  });

  it('count a null day as missing, and fill it once the source has it', async () => {
    stub.weather = (offset) => offset === -20 && { tMin: null };
    const grower = await server.signIn();
    const field = await addField(grower, { plantingDate: day(-30) });
    expect(field).toMatchObject({ gddTotal: 29 * 7, gddMissingDays: 1 });
    stub.reset();
    await runJob();
    expect((await grower.get(`/fields/${field.id}`)).body).toMatchObject({
      gddTotal: 30 * 7,
      gddMissingDays: 0,
    });
  });

  it('reach back through the archive when planting is moved earlier, and only once', async () => {
    const grower = await server.signIn();
    const { id } = await addField(grower);
    expect(await changeField(grower, id, { plantingDate: day(-130) })).toMatchObject({
      gddTotal: 130 * 7,
      gddMissingDays: 0,
    });
    stub.reset();
    await runJob();
    expect(stub.requests.map(({ searchParams }) => searchParams.get('past_days'))).toEqual(['2']);
  });

  it('keep the recent days when the source has no archive', async () => {
    stub.fault = 'no_archive';
    expect(await addField(await server.signIn(), { plantingDate: day(-100) })).toMatchObject({
      gddTotal: 92 * 7,
      gddMissingDays: 8,
    });
  });

  it('suggest a stage without changing it, until the grower has answered', async () => {
    const grower = await server.signIn();
    const field = await addField(grower, { plantingDate: day(-60), stage: 'vegetative' });
    expect(field).toMatchObject({ stage: 'vegetative', suggestedStage: 'tuber_initiation' });
    expect(
      (await changeField(grower, field.id, { name: 'South', stage: 'vegetative' })).suggestedStage,
    ).toBe('tuber_initiation');
    expect(
      (await changeField(grower, field.id, { stage: 'vegetative' })).suggestedStage,
    ).toBeNull();
  });
});

describe('the outlook', () => {
  it('marks Hutton days and cold nights, with no alert', async () => {
    const humid = { tMin: 11, humidHours: 6 };
    stub.weather = (offset) =>
      ({ '-1': humid, 0: humid, 2: humid, 4: { tMin: 3 } })[offset] ?? false;
    const grower = await server.signIn();
    const { id } = await addField(grower, { stage: 'sprouting' });
    const { days, activeAlerts } = (await grower.get(`/fields/${id}/outlook`)).body;
    expect(days.map(({ marks }: any) => marks.join())).toEqual([
      'hutton',
      '',
      '',
      '',
      'ground_frost',
      '',
      '',
    ]);
    expect(days[0]).toMatchObject({
      date: day(0),
      isForecast: true,
      windMaxKmh: 12,
      precipProb: 10,
    });
    expect(activeAlerts).toEqual([]);
  });

  it.each(['down', 'nulls', 'garbled'] as const)(
    'shows no number from a source that is %s',
    async (fault) => {
      stub.fault = fault;
      const grower = await server.signIn();
      const field = await addField(grower);
      expect(field).toMatchObject({
        weatherFetchedAt: null,
        gddTotal: 0,
        gddMissingDays: 10,
        latestUrgency: null,
      });
      expect((await grower.get(`/fields/${field.id}/outlook`)).body).toEqual({
        days: [],
        activeAlerts: [],
      });
      expect((await rowOf(field.id)).checkDueAt.getTime()).toBeLessThan(Date.now() + 11 * 60_000);
    },
  );
});
