import { compact } from 'es-toolkit';
import type { Verdict } from '../weighing/verdict.ts';
import { presentReason } from '../wording/presentReason.ts';
import type { Speaker } from '../wording/speaker.ts';
import type { Heard } from './listen.ts';
import { isGuess, leaderOf, leadingFinding, mention, mentionWithConfidence } from './standing.ts';

const NOTICEABLE = 4;
const DECIDING_REASONS = 2;
const WAYS_TO_ACKNOWLEDGE = 3;

/** What was understood from this message. */
export function tellUnderstood(
  speaker: Speaker,
  heard: Heard,
  before: Heard['evidence'],
): string | null {
  if (Object.values(heard.stated).some(({ chosen }) => chosen === 'none'))
    return speaker.say('chat.noneOfThem');
  const { knowledge } = speaker;
  const stated = Object.entries(heard.stated).filter(([id]) => knowledge.facts.has(id));
  const implied = stated.flatMap(([id, { value }]) =>
    value === 'yes' ? knowledge.fact(id).implies : [],
  );
  const facts = stated
    .filter(([id, { value }]) => value !== 'unknown' && !implied.includes(id))
    .map(([id, statement]) => speaker.statement(id, statement));
  if (facts.length > 0) {
    return speaker.say(`chat.noted_${before.asked.length % WAYS_TO_ACKNOWLEDGE}`, {
      facts: speaker.list(facts),
    });
  }
  const hinted = heard.hinted.map((id) => speaker.fact(id, true));
  if (hinted.length > 0) return speaker.say('chat.hinted', { facts: speaker.list(hinted) });
  const unknown = Object.keys(heard.stated);
  if (unknown.length > 0)
    return speaker.say(
      unknown.some((id) => before.statements[id]) ? 'chat.withdrawn' : 'chat.unsure',
    );
  if (heard.chipped) return speaker.say('chat.chip');
  if (heard.named && heard.intents.includes('guess'))
    return speaker.say('chat.guess', { name: mention(speaker, heard.named) });
  return null;
}

function tellCause(
  speaker: Speaker,
  before: Verdict,
  after: Verdict,
  described: boolean,
): string | null {
  const was = leaderOf(before);
  const now = leaderOf(after);
  if (now.cause === 'uncertain') return speaker.say('chat.stillUnknown');
  const first = mentionWithConfidence(speaker, now);
  if (now.cause === was.cause) {
    const shift = now.confidence - was.confidence;
    const key = Math.abs(shift) < NOTICEABLE ? 'same' : shift > 0 ? 'stronger' : 'weaker';
    // After a plain answer, saying the same figure again only delays the next question.
    if (key === 'same' && !described) return null;
    return speaker.say(`chat.${key}`, {
      first,
      name: mention(speaker, now.cause),
      confidence: now.confidence,
    });
  }
  if (isGuess(was) && isGuess(now)) return speaker.say('chat.guessed', { first });
  if (was.cause === 'uncertain') return speaker.say('chat.found', { first });
  const reasons = after.inFavour
    .slice(0, DECIDING_REASONS)
    .map((reason) => presentReason(speaker, reason, after.takenOn));
  return compact([
    speaker.say('chat.changed', { first, before: mention(speaker, was.cause) }),
    reasons.length > 0 && speaker.say('chat.because', { reasons: speaker.list(reasons) }),
  ]).join(' ');
}

/** What changed and why. */
export function tellChange(
  speaker: Speaker,
  before: Verdict,
  after: Verdict,
  described: boolean,
): string {
  const was = leaderOf(before);
  const now = leaderOf(after);
  const actToday = now.cause !== was.cause && leadingFinding(speaker, after).actToday;
  const urgency = actToday
    ? speaker.say('chat.actToday')
    : !isGuess(now) &&
      (now.urgency !== was.urgency || isGuess(was)) &&
      speaker.say('chat.urgency', { urgency: speaker.say(`urgency.${now.urgency}`) });
  return compact([tellCause(speaker, before, after, described), urgency]).join(' ');
}
