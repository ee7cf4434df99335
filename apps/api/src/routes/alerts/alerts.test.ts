import { LOCALES, RISK_LABELS } from '@potato/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import type { Grower } from '../../../testing/client.ts';
import { BLIGHT_DAY, day, NOON, useFieldServer } from '../../../testing/fieldServer.ts';
import { checkDueFieldsJob } from '../../alerts/checkFields.job.ts';
import { fields } from '../../db/tables/fields.table.ts';
import { runErrand } from '../../errands/runErrand.ts';

const { server, stub, addField, changeField, rowOf, runJob } = await useFieldServer();

const blightOn = (...offsets: number[]) =>
  void (stub.weather = (offset) => offsets.includes(offset) && BLIGHT_DAY);
const alertsOf = async (grower: Grower) => (await grower.get('/alerts')).body.items;
const pushesOf = async (grower: Grower) => (await grower.post('/push/collect')).body.items;

async function growerWithField(settings: object = {}) {
  const grower = await server.signIn();
  await grower.patch('/me', { pushToken: 'local', ...settings });
  return { ...grower, field: await addField(grower) };
}

describe('the daily job', () => {
  it('raises one URGENT late blight alert and one push, however often it runs', async () => {
    const grower = await growerWithField();
    blightOn(0, 1, 2);
    await Promise.all([runJob(), runJob(), runJob()]);
    const alerts = await alertsOf(grower);
    expect(alerts).toMatchObject([
      {
        riskLabel: 'late_blight',
        urgency: 'URGENT',
        reason: '3 humid days ≥90% RH, 10–25\u00a0°C',
        validFrom: day(0),
        validTo: day(2),
        pushed: true,
      },
    ]);
    expect(await pushesOf(grower)).toMatchObject([
      { alertId: alerts[0].id, fieldId: grower.field.id, title: 'Late blight risk: North' },
    ]);
    await runJob();
    expect([await alertsOf(grower), await pushesOf(grower)]).toEqual([alerts, []]);
  });

  it('merges an overlap, and replaces the alert when the urgency rises', async () => {
    blightOn(4, 5);
    const grower = await growerWithField();
    const [{ alertId }] = await pushesOf(grower);
    blightOn(5, 6);
    await runJob();
    expect(await alertsOf(grower)).toMatchObject([
      { id: alertId, urgency: 'MEDIUM', validFrom: day(4), validTo: day(6) },
    ]);
    expect(await pushesOf(grower)).toEqual([]);
    blightOn(2, 3, 4);
    await runJob();
    const alerts = await alertsOf(grower);
    expect(alerts).toMatchObject([{ id: expect.not.stringMatching(alertId), urgency: 'URGENT' }]);
    expect(await pushesOf(grower)).toMatchObject([{ alertId: alerts[0].id }]);
  });

  it('stops showing an alert as active once the forecast or the stage rules it out', async () => {
    blightOn(1, 2);
    const grower = await growerWithField();
    const urgencyAfterRun = async () => (
      await runJob(),
      (await grower.get(`/fields/${grower.field.id}`)).body.latestUrgency
    );
    stub.fault = 'nulls';
    expect(await urgencyAfterRun()).toBe('URGENT');
    stub.reset();
    expect(await urgencyAfterRun()).toBeNull();
    blightOn(1, 2);
    expect(await urgencyAfterRun()).toBe('URGENT');
    expect(
      (await changeField(grower, grower.field.id, { stage: 'harvested' })).latestUrgency,
    ).toBeNull();
    expect(await alertsOf(grower)).toHaveLength(1);
  });

  it('asks for many fields at once, and is not stopped by one that fails', async () => {
    const grower = await growerWithField();
    const { id, ...row } = await rowOf(grower.field.id);
    await server.db
      .insert(fields)
      .values(Array.from({ length: 219 }, (_, at) => ({ ...row, lat: -56 - at / 100 })));
    stub.reset();
    expect(await runJob()).toMatchObject({ fields: 220, failed: 0 });
    expect(stub.requests).toHaveLength(5);
    blightOn(0, 1);
    stub.refusedLat = NOON.lat;
    expect(await runJob()).toMatchObject({ fields: 220, failed: 1, raised: 219, pushed: 219 });
    expect((await grower.get(`/fields/${id}`)).body.latestUrgency).toBeNull();
  });

  it('makes up a missed run, and leaves fields that are not due', async () => {
    const [missed, done] = [await growerWithField(), await growerWithField()];
    blightOn(0, 1);
    await server.db
      .update(fields)
      .set({ checkDueAt: new Date(day(-3)) })
      .where(eq(fields.id, missed.field.id));
    await checkDueFieldsJob.run(server.context, {});
    expect([(await alertsOf(missed)).length, (await alertsOf(done)).length]).toEqual([1, 0]);
    const { checkDueAt, timeZone } = await rowOf(missed.field.id);
    expect(checkDueAt.toLocaleString('sv', { timeZone })).toContain(`${day(1)} 05:00`);
  });

  it('runs by hand beside a running server, and says when fields failed', async () => {
    await growerWithField();
    blightOn(0, 1);
    const byHand = () =>
      runErrand(
        { ...server.context.settings, LOG_LEVEL: 'silent' },
        { name: 'checkAllFields', input: undefined },
      );
    expect(await byHand()).toBe('Fields checked: 1. New alerts: 1. Pushes: 1.');
    stub.fault = 'down';
    await expect(byHand()).rejects.toThrow('Fields that failed: 1');
  });
});

describe('a push', () => {
  it.each([{ alertsEnabled: false }, { pushToken: null }])(
    'waits while %j, and the alert stays in the app',
    async (settings) => {
      blightOn(0, 1);
      const grower = await growerWithField(settings);
      expect([await alertsOf(grower), await pushesOf(grower)]).toMatchObject([
        [{ pushed: false }],
        [],
      ]);
      await grower.patch('/me', { alertsEnabled: true, pushToken: 'local' });
      await runJob();
      expect(await pushesOf(await server.signIn())).toEqual([]);
      expect((await Promise.all([pushesOf(grower), pushesOf(grower)])).flat()).toHaveLength(1);
    },
  );

  it('is sent again after the sender failed', async () => {
    const grower = await growerWithField();
    blightOn(0, 1);
    expect(
      await runJob({ sender: { send: () => Promise.reject(new Error('away')) } }),
    ).toMatchObject({ raised: 1, failed: 1 });
    await runJob();
    expect(await pushesOf(grower)).toHaveLength(1);
  });
});

describe('an alert', () => {
  it('is read and deleted only by its grower, and does not come back', async () => {
    blightOn(0, 1);
    const [grower, other] = [await growerWithField(), await server.signIn()];
    const path = `/alerts/${(await alertsOf(grower))[0].id}`;
    expect([
      (await other.post(`${path}/read`)).status,
      (await other.delete(path)).status,
      await alertsOf(other),
    ]).toEqual([404, 404, []]);
    expect((await grower.post(`${path}/read`)).body).toMatchObject({
      readAt: expect.any(String),
      fieldName: 'North',
    });
    expect((await grower.delete(path)).status).toBe(204);
    blightOn(0, 1, 2);
    await runJob();
    expect([await alertsOf(grower), await pushesOf(grower)]).toEqual([[], []]);
  });

  it("is worded in each language, in the user's units", async () => {
    const week = [
      BLIGHT_DAY,
      BLIGHT_DAY,
      { tMin: -5 },
      ...Array(3).fill({ humidityAvg: 95, tMax: 28 }),
      { tMax: 35 },
    ];
    stub.weather = (offset) => week[offset] ?? false;
    const grower = await growerWithField({ units: 'F' });
    const texts = [];
    for (const locale of LOCALES) {
      await grower.patch('/me', { locale });
      const alerts = await alertsOf(grower);
      const reasons = RISK_LABELS.map(
        (risk) => alerts.find(({ riskLabel }: any) => riskLabel === risk).reason,
      );
      expect(reasons.map((reason) => /([\d–]+)\s°F/.exec(reason)![1])).toEqual([
        '50–77',
        '23',
        '95',
        '68–86',
      ]);
      texts.push(...alerts.flatMap(({ title, reason, advice }: any) => [title, reason, advice]));
    }
    expect(new Set(texts).size).toBe(4 * 4 * 3);
    expect(texts.join()).not.toContain('{{');
  });
});
