import { expect, it } from 'vitest';
import { checkAllFields } from '../apps/api/src/alerts/checkAllFields.ts';
import { addField, blightWeather } from './support/fields.ts';
import { useTrial, type Grower } from './support/trial.ts';

const trial = useTrial();

const alertsOf = async ({ api }: Grower) => (await api.get('/alerts')).body.items;

async function openWithField() {
  const grower = await trial.openGrower();
  await addField(grower);
  await expect.poll(async () => (await grower.api.get('/me')).body.pushToken).toBeTruthy();
  await grower.page.reload();
  return grower;
}

/** The app collects its pushes whenever it comes to the front. Resolves to what it was handed. */
async function comeToFront({ page }: Grower) {
  const [response] = await Promise.all([
    page.waitForResponse('**/push/collect'),
    page.evaluate("dispatchEvent(new Event('visibilitychange'))"),
  ]);
  return (await response.json()).items;
}

it('acceptance 7 and 8: humid days raise one urgent alert and one push, once', async () => {
  const grower = await openWithField();
  await grower.openTab('Alerts');
  await grower.see('No alerts so far');
  await grower.expectAccessible();

  trial.weather.weather = blightWeather;
  await checkAllFields(trial.server.context);
  await comeToFront(grower);
  const push = grower.part('push');
  expect(await push.innerText()).toContain('Late blight risk');
  await grower
    .control('button', /^Late blight risk, North.*URGENT, 3 humid days.*Unread$/)
    .waitFor();
  await grower.expectAccessible();

  await push.getByRole('button').first().click();
  await grower.see('Active risks');
  await grower.see('Hutton criteria');
  expect(await push.count()).toBe(0);
  await grower.expectAccessible();
  await expect.poll(async () => (await alertsOf(grower))[0].readAt).toBeTruthy();

  await checkAllFields(trial.server.context);
  expect(await comeToFront(grower)).toEqual([]);
  expect(await push.count()).toBe(0);
  expect(await alertsOf(grower)).toMatchObject([{ urgency: 'URGENT', pushed: true }]);
  await grower.tap('Back');
  await grower.openTab('Fields');
  await grower.control('button', /^North.*URGENT$/).waitFor();
});

it('keeps an alert in the app, with no push, while notifications are off', async () => {
  const grower = await openWithField();
  await grower.openTab('Settings');
  await grower.control('switch', 'Weather alerts').click();
  await expect.poll(async () => (await grower.api.get('/me')).body.alertsEnabled).toBe(false);

  trial.weather.weather = (offset) => offset === 2 && { tMin: -2 };
  await checkAllFields(trial.server.context);
  await grower.openTab('Alerts');
  await grower.control('button', /^Frost.*North.*URGENT/).waitFor();
  expect(await alertsOf(grower)).toMatchObject([{ riskLabel: 'frost', pushed: false }]);
});
