import { shiftDay } from '@potato/core';
import { expect } from 'vitest';
import type { StubWeather } from '../../apps/api/testing/weatherStub.ts';
import type { Grower } from './trial.ts';

/** Accra keeps UTC all year, so the field's today is that of `daysAgo`. */
const ACCRA = { lat: 5.6, lon: -0.2, regionLabel: 'Accra' };

export const daysAgo = (days: number) => shiftDay(new Date().toISOString().slice(0, 10), -days);

export const blightWeather: StubWeather = (offset) =>
  offset >= 1 && offset <= 3 && { humidityAvg: 92, humidHours: 14, tMin: 12, tMax: 20 };

/** Adds a field behind the app's back, and waits for its weather. */
export async function addField({ api }: Grower, values: object = {}): Promise<string> {
  const field = { name: 'North', stage: 'bulking', plantingDate: daysAgo(0), ...ACCRA, ...values };
  const { id } = (await api.post('/fields', field)).body;
  await expect
    .poll(async () => (await api.get(`/fields/${id}`)).body.weatherFetchedAt)
    .toBeTruthy();
  return id;
}

/** From a tab to the field form's second step. */
export async function startField({ openTab, tap, type, t }: Grower, name: string, area = '') {
  await openTab('Fields');
  await tap(t('diagnose.addField'));
  await type(t('fields.form.name'), name);
  await type(t('fields.form.areaHa'), area);
  await tap(t('common.next'));
}
