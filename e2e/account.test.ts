import { FREE_CONVERSATIONS } from '@potato/core';
import { expect, it } from 'vitest';
import { grantOperator } from '../apps/api/src/users/grants.ts';
import { blackPhoto } from '../apps/api/testing/samples.ts';
import { seedAnalysis } from '../apps/api/testing/seed.ts';
import { signIn, takePhoto } from './support/actions.ts';
import { addField, blightWeather } from './support/fields.ts';
import { textsIn } from './support/phone.ts';
import { useTrial, type Grower } from './support/trial.ts';

const trial = useTrial();

const planOf = async ({ api }: Grower) => (await api.get('/me')).body.plan;

const storedKeys = ({ page }: Grower) => page.evaluate<string[]>('Object.keys(localStorage)');

it('acceptance 6: after the checkout the plan is Pro, and a fourth chat opens', async () => {
  const grower = await trial.openGrower();
  const { api, tap, see, control } = grower;
  for (let chat = 0; chat < FREE_CONVERSATIONS; chat++) {
    await api.post(`/analyses/${await seedAnalysis(trial.server, api.id)}/conversations`, {});
  }
  await seedAnalysis(trial.server, api.id, { early_blight: 1 });
  await grower.page.reload();
  await grower.openTab('History');
  await tap(/^Early blight/);
  await tap('Refine in chat');

  await control('switch', 'Try a failed payment').click();
  await tap('Get Pro');
  await see('Your plan has not changed');
  await grower.expectAccessible();
  expect(await planOf(grower)).toBe('free');

  await control('switch', 'Try a failed payment').click();
  await grower.choose('Yearly');
  await tap('Get Pro');
  await see('You have Pro');
  await tap('Carry on');
  await tap('Refine in chat');
  await grower.part('reply').waitFor();

  await grower.page.reload();
  await grower.openTab('Settings');
  await see('Pro plan');
});

it('restores a purchase that never reached the server, for its buyer only', async () => {
  const grower = await trial.openGrower();
  const { page, tap, see } = grower;
  await grower.openTab('Settings');
  await tap('See Pro');
  await page.route('**/billing/receipts', (route) => route.abort());
  await tap('Get Pro');
  await see('The server cannot be reached');
  await page.unrouteAll();
  await tap('Restore a purchase');
  await see('You have Pro');

  await tap('Carry on');
  await tap('Sign out');
  await signIn(grower, 'brother@example.org');
  await grower.openTab('Settings');
  await tap('See Pro');
  await tap('Restore a purchase');
  await see('No current purchase was found');
});

it('acceptance 11: in Hindi, no English is left on any tab', async () => {
  trial.weather.weather = blightWeather;
  const grower = await trial.openGrower();
  const hindi = textsIn('hi');
  const fieldId = await addField(grower, { name: 'उत्तर', regionLabel: 'आगरा' });
  await seedAnalysis(trial.server, grower.api.id, { early_blight: 1 }, fieldId);
  await grower.page.reload();
  await grower.openTab('History');
  await grower.see('Early blight');
  await grower.openTab('Settings');
  await grower.expectAccessible();
  await grower.choose('हिन्दी');

  // Hindi itself writes a time with "am" or "pm".
  const names = /\S+@\S+|English|Español|Português|Pro|Open-Meteo.com|\d\s[ap]m/g;
  async function englishWords() {
    const texts = await grower.text(/[a-z]{2}/i).allInnerTexts();
    // A push keeps the language that it was sent in.
    const pushed = (await grower.part('push').allInnerTexts()).join();
    const own = texts.filter((text) => !pushed.includes(text));
    return (
      own
        .join(' ')
        .replace(names, '')
        .match(/[a-z]{2,}/gi) ?? []
    );
  }

  for (const tab of ['Settings', 'Diagnose', 'Alerts', 'History', 'Fields']) {
    await grower.control('tab', hindi(`common.tabs.${tab}`)).click();
    await expect.poll(englishWords, { message: tab }).toEqual([]);
  }
  await grower.tap(/^उत्तर/);
  await grower.see(hindi('fields.risks'));
  await expect.poll(englishWords).toEqual([]);
});

it('warns of unsent photos before signing out, then leaves nothing on the phone', async () => {
  const grower = await trial.openGrower();
  const ownKeys = async () =>
    (await storedKeys(grower)).filter((key) => key.includes(grower.api.id));
  await grower.see('Free analyses left');
  await grower.context.setOffline(true);
  await takePhoto(grower, await blackPhoto());
  await grower.see('Pending');
  await grower.openTab('History');
  await grower.see('Waiting to be sent');
  await expect.poll(ownKeys).toHaveLength(2);

  await grower.openTab('Settings');
  await grower.tap('Sign out');
  await grower.see('Photos not sent yet: 1');
  await grower.tap('Sign out');
  await grower.see(grower.t('signIn.sendCode'));
  await expect.poll(ownKeys).toEqual([]);
});

it('deletes the account with its records, so that the same address starts afresh', async () => {
  const grower = await trial.openGrower();
  await seedAnalysis(trial.server, grower.api.id, undefined, await addField(grower));
  await grower.openTab('Settings');
  await grower.tap('Delete my account');
  await grower.tap('Erase all');
  await grower.see('Your account was deleted.');
  expect((await grower.api.get('/me')).status).toBe(401);

  await signIn(grower, grower.api.email);
  await grower.see('Add your first field');
  await grower.openTab('History');
  await grower.see('Nothing here yet');
});

it('shows Admin to an operator only, with the incorrect ratings and the share correct', async () => {
  const grower = await trial.openGrower();
  const { api, see, choose } = grower;
  for (const rating of [
    { correct: true, note: 'Spot on' },
    { correct: false, correctLabel: 'frost', note: 'It froze' },
  ]) {
    const id = await seedAnalysis(trial.server, api.id, { early_blight: 1 });
    await api.post(`/analyses/${id}/rating`, rating);
  }
  await grower.openTab('Settings');
  await see(api.email);
  expect(await grower.control('button', 'Admin').count()).toBe(0);

  await grantOperator(trial.server.context, { email: api.email, revoke: false });
  await grower.page.reload();
  await grower.openTab('Settings');
  await grower.tap('Admin');
  await see('Spot on');
  await grower.expectAccessible();
  await choose('Incorrect');
  await see('The grower says: Frost');
  expect(await grower.text('Spot on').count()).toBe(0);
  await choose('By cause');
  await see('Rated correct: 1 of 2');
  await grower.expectAccessible();
});

it('says so when the server has neither a store nor weather', async () => {
  const grower = await trial.openGrower();
  const json = { weatherConnected: false, billing: 'none' };
  await grower.page.route('**/service', (route) => route.fulfill({ json }));
  await grower.openTab('Alerts');
  await grower.see('Weather is not connected');
  await grower.openTab('Settings');
  await grower.tap('See Pro');
  await grower.see('Pro is not on sale here');
  expect(await grower.control('button', 'Get Pro').count()).toBe(0);
});
