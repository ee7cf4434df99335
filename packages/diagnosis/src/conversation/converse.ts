import type { MessageInput } from '@potato/core';
import { compact } from 'es-toolkit';
import type { Reader } from '../reading/reading.ts';
import { conclude } from '../weighing/conclude.ts';
import { SURE_PHOTO } from '../weighing/contextOdds.ts';
import type { Evidence } from '../weighing/evidence.ts';
import type { Verdict } from '../weighing/verdict.ts';
import { awaitsBlightCheck } from '../wording/presentFinding.ts';
import { presentQuestion } from '../wording/presentQuestion.ts';
import type { Speaker } from '../wording/speaker.ts';
import { answerIntents } from './answerIntents.ts';
import { listen, type Heard } from './listen.ts';
import { askNext } from './nextQuestion.ts';
import { isGuess, leaderOf, leadingFinding, mentionWithConfidence } from './standing.ts';
import { tellChange, tellUnderstood } from './tellChange.ts';

export interface Spoken {
  evidence: Evidence;
  verdict: Verdict;
  reply: string;
}

interface Step {
  evidence: Evidence;
  next: string | null;
}

const paragraphs = (parts: (string | false | null)[]): string => compact(parts).join('\n\n');

function tellDoubt(speaker: Speaker, evidence: Evidence, verdict: Verdict): string {
  const leader = leaderOf(verdict);
  if (leader.cause === 'uncertain') return speaker.say('chat.openUnknown');
  const first = mentionWithConfidence(speaker, leader);
  const [, rival] = verdict.findings;
  if (rival && leader.confidence < 100 * SURE_PHOTO) {
    return speaker.say('chat.openDoubt', { first, second: mentionWithConfidence(speaker, rival) });
  }
  const byPhotoAlone = (evidence.sight?.causes[leader.cause] ?? 0) >= SURE_PHOTO;
  return speaker.say(byPhotoAlone ? 'chat.openSure' : 'chat.openSettled', { first });
}

export function openConversation(speaker: Speaker, before: Evidence): Spoken {
  const evidence = askNext(speaker.knowledge, before);
  const verdict = conclude(speaker.knowledge, evidence);
  if (
    leaderOf(verdict).cause === 'uncertain' &&
    speaker.knowledge.choices.has(evidence.pending ?? '')
  ) {
    // The options are only on offer, so the question can still be put if a description leaves it open.
    const offered = { ...evidence, asked: before.asked };
    return { evidence: offered, verdict, reply: speaker.say('chat.openOffer') };
  }
  const next = evidence.pending
    ? presentQuestion(speaker, evidence.pending).text
    : speaker.say('chat.invite');
  return { evidence, verdict, reply: paragraphs([tellDoubt(speaker, evidence, verdict), next]) };
}

function closing(speaker: Speaker, verdict: Verdict): string {
  const { recommendation, confirm } = leadingFinding(speaker, verdict);
  return isGuess(leaderOf(verdict))
    ? speaker.say('chat.doneUnsure', { confirm })
    : speaker.say('chat.done', { action: recommendation });
}

/** The grower passed over a blight check: it stays pending for one more message. */
function skippedCheck({ evidence }: Heard, verdict: Verdict): string | null {
  const { pending, asked, statements } = evidence;
  if (!pending || statements[pending]?.value === 'unknown') return null;
  const firstTime = asked.indexOf(pending) === asked.lastIndexOf(pending);
  return firstTime && awaitsBlightCheck(leaderOf(verdict)) && verdict.questions.includes(pending)
    ? pending
    : null;
}

function goOn(speaker: Speaker, heard: Heard, verdict: Verdict, adviceIsNew: boolean): Step {
  const skipped = skippedCheck(heard, verdict);
  if (skipped && !heard.chipped) {
    const evidence = { ...heard.evidence, asked: [...heard.evidence.asked, skipped] };
    return { evidence, next: speaker.say('chat.stillOpen', { fact: speaker.fact(skipped, true) }) };
  }
  // A chip's own questions go first, and the check that it interrupted comes back after them.
  const asked = heard.evidence.asked.filter((question) => question !== skipped);
  const evidence = askNext(speaker.knowledge, { ...heard.evidence, asked });
  if (evidence.pending) return { evidence, next: presentQuestion(speaker, evidence.pending).text };
  return {
    evidence,
    next: adviceIsNew && !heard.intents.includes('action') ? closing(speaker, verdict) : null,
  };
}

/** Words the question whose options the opening only offered. */
function putOffered(speaker: Speaker, evidence: Evidence): Step {
  const { pending, asked } = evidence;
  if (!pending || asked.includes(pending)) return { evidence, next: null };
  const next = presentQuestion(speaker, pending).text;
  return { evidence: { ...evidence, asked: [...asked, pending] }, next };
}

function notUnderstood(speaker: Speaker, { evidence: { pending }, intents }: Heard): string {
  if (intents.includes('greeting'))
    return `${speaker.say('chat.greeting')} ${speaker.say('chat.invite')}`;
  const bareWord = intents.some((intent) => ['yes', 'no', 'unsure'].includes(intent));
  if (bareWord) return speaker.say(pending ? 'chat.whichOne' : 'chat.invite');
  return speaker.say(pending ? 'chat.notUnderstood' : 'chat.notUnderstoodOpen');
}

export async function converse(
  speaker: Speaker,
  reader: Reader,
  before: Evidence,
  earlier: Verdict,
  message: MessageInput,
): Promise<Spoken> {
  const heard = await listen(speaker, reader, before, message);
  if (heard.intents.includes('exposure')) {
    // A person's health comes before the crop, so the reply holds nothing else.
    const { evidence } = heard;
    return {
      evidence,
      verdict: conclude(speaker.knowledge, evidence),
      reply: speaker.say('chat.exposure'),
    };
  }
  const verdict = conclude(speaker.knowledge, heard.evidence);
  const understood = tellUnderstood(speaker, heard, before);
  const answers = answerIntents(speaker, heard, verdict);
  if (!understood && !heard.described) {
    const { evidence, next } = putOffered(speaker, heard.evidence);
    const reply = paragraphs([paragraphs(answers) || notUnderstood(speaker, heard), next]);
    return { evidence, verdict, reply };
  }
  const [was, now] = [leaderOf(earlier), leaderOf(verdict)];
  const moved =
    was.cause !== now.cause || was.situation !== now.situation || was.caution !== now.caution;
  const learned =
    heard.described ||
    heard.hinted.length > 0 ||
    Object.values(heard.stated).some(({ value }) => value !== 'unknown');
  const change = (learned || moved) && tellChange(speaker, earlier, verdict, heard.described);
  const { evidence, next } = goOn(speaker, heard, verdict, moved || before.pending !== null);
  return {
    evidence,
    verdict,
    reply: paragraphs([compact([understood, change]).join(' '), ...answers, next]),
  };
}
