import { expect, it } from 'vitest';
import { seedAnalysis } from '../apps/api/testing/seed.ts';
import { addField, blightWeather, daysAgo, startField } from './support/fields.ts';
import { useTrial, type Grower } from './support/trial.ts';

const trial = useTrial();

const fieldsOf = async ({ api }: Grower) => (await api.get('/fields')).body.items;

it('acceptance 1: a field with a typed region, planted today, has GDD 0', async () => {
  const grower = await trial.openGrower();
  const { openTab, tap, type, choose, see, control, expectAccessible } = grower;
  await openTab('Fields');
  await see('Add your first field');
  await expectAccessible();

  await startField(grower, 'Low meadow', '1,5');
  await type('Nearest town', 'idaho falls');
  await control('radio', /^Idaho Falls/).waitFor();
  await expectAccessible();
  await choose(/^Idaho Falls/);
  await tap('Next');
  await tap('Save');
  await see('Pick the stage that the crop is in.');
  await choose('Vegetative');
  await expectAccessible();
  await tap('Save');

  await see('1.5 ha');
  await expect.poll(() => grower.part('forecast-day').count()).toBe(7);
  await see('Weather data by Open-Meteo.com');
  await expectAccessible();
  await tap('Back');
  await control('button', 'Low meadow, Vegetative, 0 GDD (°C)').waitFor();
  await expectAccessible();
  expect(await fieldsOf(grower)).toMatchObject([{ areaHa: 1.5, coarseLocation: false }]);
});

it('acceptance 10: four days of 10 to 25 °C give 42 GDD, or 75.6 in °F', async () => {
  trial.weather.weather = () => ({ tMin: 10, tMax: 25 });
  const grower = await trial.openGrower();
  await addField(grower, { plantingDate: daysAgo(4) });
  await grower.page.reload();
  await grower.openTab('Fields');
  await grower.see(/^42 GDD \(°C\)$/);

  await grower.openTab('Settings');
  await grower.choose('°F');
  await grower.openTab('Fields');
  await grower.tap('North, Bulking, 75.6 GDD (°F)');
  await grower.control('img', /From 50\s°F to 77\s°F/).waitFor();
});

it('acceptance 12: a deleted field takes its alerts along, and leaves its analyses', async () => {
  trial.weather.weather = blightWeather;
  const grower = await trial.openGrower();
  const { page, openTab, tap, see, text, control } = grower;
  await seedAnalysis(trial.server, grower.api.id, { early_blight: 1 }, await addField(grower));
  await page.reload();
  await openTab('History');
  await control('button', /^Early blight.*North/).waitFor();
  await openTab('Alerts');
  await tap(/^Late blight risk, North/);

  await tap('Delete the field');
  await tap('Cancel');
  expect(await fieldsOf(grower)).toHaveLength(1);
  await tap('Delete the field');
  await tap('Delete');
  await see('Add your first field');

  await openTab('Alerts');
  await see('No alerts so far');
  await openTab('History');
  await control('button', /^Early blight.*No field/).waitFor();
  expect(await text('Late blight risk').count()).toBe(0);
});

it('names a field after the town near its GPS position, and diagnoses there', async () => {
  const grower = await trial.openGrower();
  await grower.context.grantPermissions(['geolocation']);
  await grower.context.setGeolocation({ latitude: 31.33, longitude: 75.58 });
  await startField(grower, 'Canal side');
  await grower.tap('Use my position');
  await grower.see('31.3300, 75.5800');
  await grower.tap('Next');
  await grower.choose('Bulking');
  await grower.tap('Save');
  await grower.see(/Jalandhar/);

  await grower.tap('Diagnose here');
  await grower.control('button', 'Field (optional): Canal side').waitFor();
});

it('leads from a denied position to typing, and from a whole state to its town', async () => {
  const grower = await trial.openGrower();
  await grower.context.grantPermissions([]);
  await startField(grower, 'Canal side');
  await grower.tap('Use my position');
  await grower.see('The app may not use your position');

  await grower.page.keyboard.type('uttar prad');
  await grower.choose(/^Uttar Pradesh/);
  await grower.see('Which town is nearest to the field?');
  await grower.type('Nearest town', 'आगरा');
  await grower.choose(/^Agra, Uttar Pradesh/);
  await grower.tap('Next');
  await grower.see('Growth stage');
});

it('loses nothing that was typed: not to Back, a bad area or a failed save', async () => {
  const grower = await trial.openGrower();
  const { page, tap, type, see } = grower;
  await addField(grower);
  await page.reload();
  await grower.openTab('Fields');
  await tap(/^North/);
  await tap('Edit the field');
  await type('Name', 'North slope');
  await tap('Back');
  await see('Leave without saving?');
  await tap('Cancel');

  await type('Area in hectares (optional)', 'two');
  await tap('Save');
  await see('Enter a number above 0');
  await type('Area in hectares (optional)', '2');
  await grower.context.setOffline(true);
  await tap('Save');
  await see('Try again when you have a signal');
  await grower.context.setOffline(false);
  await tap('Save');
  await see('2 ha');
  expect(await fieldsOf(grower)).toMatchObject([{ name: 'North slope', regionLabel: 'Accra' }]);
});

it('shows missing days and a cold night, and asks about a stage that is overdue', async () => {
  trial.weather.weather = (offset) => {
    if (offset === -10 || offset === -11) return { tMax: null };
    return offset === 2 ? { tMin: 2 } : { tMin: 10, tMax: 25 };
  };
  const grower = await trial.openGrower();
  await addField(grower, { stage: 'vegetative', plantingDate: daysAgo(42) });
  await grower.page.reload();
  await grower.openTab('Fields');
  await grower.tap('North, Vegetative, 420 GDD (°C), Days missing: 2');
  await grower.see('A night cold enough for ground frost');
  await grower.see('This forecast raises no alert');
  await grower.see('The warmth so far suggests “Tuber initiation”');

  await grower.tap('Update stage');
  await grower.choose('Tuber initiation');
  await grower.tap('Save');
  await grower.text('The warmth so far suggests').waitFor({ state: 'hidden' });
  expect(await fieldsOf(grower)).toMatchObject([{ stage: 'tuber_initiation' }]);
});

it('shows no number while the weather source is down', async () => {
  trial.weather.fault = 'down';
  const grower = await trial.openGrower();
  const field = { name: 'North', lat: 52.1, lon: 5.18, stage: 'bulking' };
  await grower.api.post('/fields', { ...field, plantingDate: daysAgo(30) });
  await grower.page.reload();
  await grower.openTab('Fields');
  await grower.tap('North, Bulking, GDD not known');
  await grower.see('Waiting for the forecast');
  expect(await grower.text('raises no alert').count()).toBe(0);
});
