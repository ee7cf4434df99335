import { describe, expect, it } from 'vitest';
import { seedField } from '../apps/api/testing/seed.ts';
import type { StubWeather } from '../apps/api/testing/weatherStub.ts';
import { sharedMissing } from '../testing/shared.ts';
import { diagnose } from './support/actions.ts';
import { blackenedPhoto } from './support/photos.ts';
import { useTrial, type Grower } from './support/trial.ts';

const trial = useTrial();

const frostyNight: StubWeather = (offset) => offset === -2 && { tMin: -3, tMax: 9 };
const mildWetWeek: StubWeather = () => ({
  tMin: 12,
  tMax: 19,
  humidityAvg: 94,
  humidHours: 18,
  precipMm: 6,
});

async function photographAfter(weather: StubWeather) {
  trial.weather.weather = weather;
  const grower = await trial.openGrower();
  await seedField(grower.api, 'Low meadow', 'vegetative');
  await grower.page.reload();
  await diagnose(grower, blackenedPhoto(), { scope: 'plant', field: 'Low meadow' });
  return grower;
}

async function answerMouldAndSpread({ control, page }: Grower, answer: 'Yes' | 'No') {
  for (const question of [/white down/, /spreading/]) {
    const options = control('radiogroup', question);
    await Promise.all([
      page.waitForResponse('**/answers'),
      options.getByRole('radio', { name: answer, exact: true }).click(),
    ]);
  }
}

const findingOf = (grower: Grower) => grower.part('finding-name').innerText();

describe.skipIf(sharedMissing)('blackened foliage', () => {
  it('after −3 °C lists frost and late blight, and "no" to mould and spread gives frost', async () => {
    const grower = await photographAfter(frostyNight);
    const listed = [await findingOf(grower), await grower.part('alternatives').innerText()];
    expect(listed.join('\n').split('\n')).toEqual(
      expect.arrayContaining(['Frost damage', 'Late blight']),
    );
    await grower.expectAccessible();

    await answerMouldAndSpread(grower, 'No');
    await expect.poll(() => findingOf(grower)).toBe('Frost damage');
    await grower.see(/−3\s°C on/);
    await grower.see('Cold enough for frost');
    await grower.see('Open-Meteo');
    expect((await grower.api.get('/me')).body.freeChatsUsed).toBe(0);

    await grower.context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await grower.tap('Damage record');
    await grower.page.getByRole('dialog').getByRole('button', { name: 'Share' }).click();
    await grower.see('Copied');
    const record = await grower.page.evaluate('navigator.clipboard.readText()');
    expect(record).toMatch(/Low meadow.*Frost damage.*−3/s);
  });

  it('after −3 °C, "yes" to mould and spread gives late blight, URGENT', async () => {
    const grower = await photographAfter(frostyNight);
    await answerMouldAndSpread(grower, 'Yes');
    await expect.poll(() => findingOf(grower)).toBe('Late blight');
    expect(await grower.part('verdict').innerText()).toContain('URGENT');
  });

  it('after a mild wet week gives late blight', async () => {
    expect(await findingOf(await photographAfter(mildWetWeek))).toBe('Late blight');
  });
});
