import { expect, it } from 'vitest';
import { signIn } from './support/actions.ts';
import { textsIn } from './support/phone.ts';
import { useTrial } from './support/trial.ts';

const trial = useTrial();

it('signs in with a code in the chosen language, lands on Fields and stays signed in', async () => {
  const phone = await trial.openSignedOut();
  await phone.choose('हिन्दी');
  await phone.expectAccessible();

  const t = textsIn('hi');
  await signIn({ ...phone, t }, '  Asha@Example.org ');
  const fields = phone.control('tab', t('common.tabs.Fields'));
  expect(await fields.getAttribute('aria-selected')).toBe('true');

  await phone.page.reload();
  await phone.see(t('diagnose.partTitle'));
});

it('explains a mistyped address and a wrong code', async () => {
  const { type, tap, see, text, expectAccessible } = await trial.openSignedOut();
  await type('E-mail', 'ben.example.org');
  await tap('Send the code');
  await see('Enter an address like');

  await type('E-mail', 'ben@example.org');
  await tap('Send the code');
  const code = (await text('Your code is').innerText()).slice(-6);
  await type('Code', code === '000000' ? '111111' : '000000');
  await tap('Sign in');
  await see('That code is wrong or has expired');
  await expectAccessible();

  await type('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await tap('Sign in');
  await see('History');
});

it('returns to Sign in when the server no longer takes the token', async () => {
  const { api, page, see } = await trial.openGrower();
  await see('Free analyses left');
  await api.post('/auth/sign-out');
  await page.reload();
  await see('Send the code');
});
