import type { Locale } from '@potato/core';
import { expect, it } from 'vitest';
import { sharedMissing } from '../apps/api/testing/samples.ts';
import { seedAnalysis } from '../apps/api/testing/seed.ts';
import { diagnose } from './support/actions.ts';
import { blackenedPhoto } from './support/photos.ts';
import { useTrial, type Grower } from './support/trial.ts';

const trial = useTrial();

/** Result, for an analysis that is torn between late blight and frost. */
async function openDoubtfulResult(grower: Grower) {
  await seedAnalysis(trial.server, grower.api.id);
  await grower.openTab('History');
  await grower.page
    .getByRole('button', { name: /^Late blight/ })
    .first()
    .click();
}

async function openChat() {
  const grower = await trial.openGrower();
  await openDoubtfulResult(grower);
  await grower.tap('Refine in chat');
  await grower.part('reply').waitFor();
  return grower;
}

async function awaitReplyTo({ part }: Grower, action: () => Promise<void>) {
  const replies = await part('reply').count();
  await action();
  await part('reply').nth(replies).waitFor();
}

const say = (grower: Grower, words: string) =>
  awaitReplyTo(grower, async () => {
    await grower.type(grower.t('chat.placeholder'), words);
    await grower.tap(grower.t('chat.send'));
  });

it.skipIf(sharedMissing).each<[Locale, string[]]>([
  [
    'es',
    [
      'Antenoche cayó una helada fuerte, bajó a 3 bajo cero y amaneció todo negro',
      'No tiene moho blanco por debajo de las hojas',
      'No se está extendiendo, sigue igual desde ese día',
    ],
  ],
  [
    'hi',
    [
      'परसों रात खेत में पाला जमा था और सुबह सारी पत्तियाँ काली मिलीं',
      'पत्तियों के नीचे कोई सफ़ेद फफूंद नहीं है',
      'उसके बाद से यह आगे नहीं फैला',
    ],
  ],
])('a conversation in %s changes the diagnosis to frost', async (locale, messages) => {
  const grower = await trial.openGrower(locale);
  const frost = trial.server.context.diagnoser.nameOf('frost', locale);
  await diagnose(grower, blackenedPhoto(), { scope: 'plant' });
  expect(await grower.part('finding-name').innerText()).not.toBe(frost);

  await grower.tap(grower.t('result.startChat'));
  await grower.part('reply').waitFor();
  for (const words of messages) await say(grower, words);
  expect(await grower.part('current-finding').innerText()).toContain(frost);
  await grower.expectAccessible();

  await grower.tap(grower.t('common.back'));
  expect(await grower.part('finding-name').innerText()).toBe(frost);
  await grower.see(grower.t('result.previous').split('{{')[0]!.trim());
});

it('acceptance 5: a fourth chat opens the Paywall', async () => {
  const grower = await trial.openGrower();
  for (let chat = 0; chat < 3; chat++) {
    const analysisId = await seedAnalysis(trial.server, grower.api.id);
    await grower.api.post(`/analyses/${analysisId}/conversations`);
  }
  await openDoubtfulResult(grower);
  await grower.tap('Refine in chat');
  await grower.control('heading', grower.t('paywall.title')).waitFor();
});

it('takes a tapped answer as a fact, which a tap corrects', async () => {
  const grower = await openChat();
  await awaitReplyTo(grower, () => grower.choose('No'));
  await grower.tap('Correct: No white mould');
  await awaitReplyTo(grower, () => grower.choose('Yes'));

  expect(await grower.part('facts').innerText()).not.toContain('No white mould');
  expect(await grower.part('current-finding').innerText()).toContain('Late blight');
  await awaitReplyTo(grower, () => grower.tap('Wind'));
  expect(await grower.part('grower-message').last().innerText()).toBe('Wind');
});

it('keeps the text of a failed send, and stores its retry once', async () => {
  const grower = await openChat();
  const words = 'It started in the low corner';
  await grower.page.route('**/messages', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await grower.type('Write a message', words);
  await grower.tap('Send');
  await grower.see('Not sent');
  expect(await grower.control('textbox', 'Write a message').inputValue()).toBe(words);

  await grower.page.unrouteAll();
  await awaitReplyTo(grower, () => grower.page.getByRole('textbox').press('Enter'));
  expect(await grower.part('grower-message').allInnerTexts()).toEqual([words]);
});

it('refuses an overlong message, and can be read but not sent offline', async () => {
  const grower = await openChat();
  const send = grower.control('button', 'Send');
  await grower.type('Write a message', 'a'.repeat(2001));
  await grower.see('the limit is 2,000');
  expect(await send.isDisabled()).toBe(true);

  await grower.type('Write a message', 'Is it frost?');
  await grower.context.setOffline(true);
  await grower.tap('Back');
  await grower.tap('Continue the chat');
  await grower.see('You can read the chat');
  expect(await grower.part('reply').count()).toBe(1);
  expect(await send.isDisabled()).toBe(true);

  await grower.context.setOffline(false);
  await awaitReplyTo(grower, () => send.click());
});
