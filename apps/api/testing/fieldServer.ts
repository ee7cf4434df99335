import { shiftDay } from '@potato/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, expect, vi } from 'vitest';
import { checkFields } from '../src/alerts/checkFields.ts';
import { fields } from '../src/db/tables/fields.table.ts';
import type { Grower } from './client.ts';
import { useTestServer } from './testServer.ts';
import { startWeatherStub } from './weatherStub.ts';

/** A spot in the southern ocean where it is about noon now, so that no test meets midnight. */
export const NOON = { lat: -55, lon: (12 - new Date().getUTCHours()) * 14.9 };

/** A date there: 0 is today. */
export const day = (offset: number) =>
  shiftDay(new Date(Date.now() + NOON.lon * 240_000).toISOString().slice(0, 10), offset);

export const BLIGHT_DAY = { humidityAvg: 92, tMin: 12, tMax: 20 };

/** The real server with a weather stub. Each test starts with no field and fair weather. */
export async function useFieldServer() {
  const stub = await startWeatherStub();
  const server = useTestServer({ env: { WEATHER_URL: stub.url } });
  afterAll(() => stub.stop());
  beforeEach(async () => {
    await server.db.delete(fields);
    stub.reset();
  });

  const rowOf = async (id: string) =>
    (await server.db.select().from(fields).where(eq(fields.id, id)))[0]!;
  const checksDone = () =>
    vi.waitFor(
      async () => {
        const { rows }: any = await server.db.execute(
          "select 1 from pgboss.job where name = 'check-saved-field' and state < 'completed'",
        );
        expect(rows).toEqual([]);
      },
      { timeout: 30_000, interval: 20 },
    );
  const postField = (grower: Grower, values: object = {}, headers?: Record<string, string>) =>
    grower.post(
      '/fields',
      {
        name: 'North',
        ...NOON,
        regionLabel: 'Here',
        plantingDate: day(-10),
        stage: 'bulking',
        ...values,
      },
      headers,
    );

  return {
    stub,
    server,
    rowOf,
    postField,
    /** Resolves to the field once its first check is done. */
    async addField(grower: Grower, values?: object) {
      const { body } = await postField(grower, values);
      await checksDone();
      return (await grower.get(`/fields/${body.id}`)).body;
    },
    async changeField(grower: Grower, id: string, patch: object) {
      expect((await grower.patch(`/fields/${id}`, patch)).status).toBe(200);
      await checksDone();
      return (await grower.get(`/fields/${id}`)).body;
    },
    runJob: (options?: Parameters<typeof checkFields>[1]) => checkFields(server.context, options),
  };
}
