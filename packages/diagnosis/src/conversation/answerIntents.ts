import { compact, uniq } from 'es-toolkit';
import type { CauseId } from '../ids.ts';
import type { Topic } from '../knowledge/knowledge.schema.ts';
import type { Intent } from '../reading/reading.ts';
import { settledFacts } from '../weighing/situation.ts';
import type { Reason, Verdict } from '../weighing/verdict.ts';
import { weigh } from '../weighing/weigh.ts';
import { awaitsBlightCheck } from '../wording/presentFinding.ts';
import { presentReason } from '../wording/presentReason.ts';
import type { Speaker } from '../wording/speaker.ts';
import type { Heard } from './listen.ts';
import { leaderOf, leadingFinding, mention, mentionWithConfidence } from './standing.ts';

/** Below this confidence an answer says which cause it assumes. */
const TAKEN_AS_GIVEN = 80;
const WORTH_CONSIDERING = 5;
const MOST_ANSWERS = 3;
const POISONOUS = [
  { fact: 'berries', cause: 'berries' },
  { fact: 'green_skin', cause: 'greening' },
] as const;

function why(speaker: Speaker, verdict: Verdict): string {
  const { cause } = leaderOf(verdict);
  const { symptoms } = leadingFinding(speaker, verdict);
  if (cause === 'uncertain') return symptoms;
  const name = mention(speaker, cause);
  const listed = (key: string, items: string[]) =>
    items.length > 0 && speaker.say(`chat.${key}`, { name, list: speaker.list(items) });
  const worded = (reasons: Reason[]) =>
    reasons.map((reason) => presentReason(speaker, reason, verdict.takenOn));
  return compact([
    listed(
      'seen',
      verdict.seen.map((sign) => speaker.fact(sign, true)),
    ),
    listed('inFavour', worded(verdict.inFavour)) ||
      speaker.say('chat.looksLike', { name, symptoms }),
    listed('against', worded(verdict.against)),
  ]).join(' ');
}

function couldBe(speaker: Speaker, heard: Heard, verdict: Verdict, named: CauseId | null): string {
  const first = leaderOf(verdict);
  if (named === first.cause)
    return speaker.say('chat.couldBeFirst', { first: mentionWithConfidence(speaker, first) });
  if (!named) {
    const others = verdict.findings.slice(1).map((other) => mentionWithConfidence(speaker, other));
    return others.length > 0
      ? speaker.say('chat.others', { list: speaker.list(others) })
      : whatItIs(speaker, verdict);
  }
  const confidence = Math.round(100 * weigh(speaker.knowledge, heard.evidence)[named]);
  if (named === 'late_blight' && awaitsBlightCheck(first))
    return leadingFinding(speaker, verdict).recommendation;
  return speaker.say(confidence >= WORTH_CONSIDERING ? 'chat.couldBe' : 'chat.unlikely', {
    name: mention(speaker, named),
    confidence,
    tell: speaker.text(speaker.knowledge.cause(named).tell),
  });
}

function whatItIs(speaker: Speaker, verdict: Verdict): string {
  const first = leaderOf(verdict);
  const { symptoms } = leadingFinding(speaker, verdict);
  return first.cause === 'uncertain'
    ? symptoms
    : speaker.say('chat.itIs', { first: mentionWithConfidence(speaker, first), symptoms });
}

function aboutTopic(speaker: Speaker, topic: Topic, verdict: Verdict): string {
  const first = leaderOf(verdict);
  const finding = leadingFinding(speaker, verdict);
  if (first.cause === 'uncertain') return finding.recovery;
  const blightOpen = awaitsBlightCheck(first) && first.cause !== 'late_blight';
  if (blightOpen && (topic === 'spraying' || topic === 'organic')) return finding.recommendation;
  const answer =
    topic === 'recovery'
      ? finding.recovery
      : speaker.text(speaker.knowledge.cause(first.cause).answers[topic]);
  return first.confidence >= TAKEN_AS_GIVEN && !blightOpen
    ? answer
    : speaker.say('chat.assuming', { name: mention(speaker, first.cause), answer });
}

/** What the grower saw is poisonous whatever the diagnosis is. */
function poisonWarnings(speaker: Speaker, { evidence }: Heard): string[] {
  const settled = settledFacts(evidence);
  return POISONOUS.filter(({ fact }) => settled.get(fact)).map(({ cause }) =>
    speaker.text(speaker.knowledge.cause(cause).answers.eating),
  );
}

function answerIntent(
  speaker: Speaker,
  intent: Intent,
  heard: Heard,
  verdict: Verdict,
): string | null {
  switch (intent) {
    case 'why':
      return why(speaker, verdict);
    case 'could_be':
      return couldBe(speaker, heard, verdict, heard.named);
    case 'what':
      // After a description, the revised diagnosis is the answer.
      return heard.described ? null : whatItIs(speaker, verdict);
    case 'action':
      return leadingFinding(speaker, verdict).recommendation;
    case 'confirm':
      return leadingFinding(speaker, verdict).confirm;
    case 'dose':
      return speaker.say('chat.dose');
    case 'thanks':
    case 'offtopic':
      return heard.described ? null : speaker.say(`chat.${intent}`);
    case 'exposure':
    case 'greeting':
    case 'guess':
    case 'yes':
    case 'no':
    case 'unsure':
      return null;
    case 'eating':
      return uniq([...poisonWarnings(speaker, heard), aboutTopic(speaker, intent, verdict)]).join(
        ' ',
      );
    default:
      return aboutTopic(speaker, intent, verdict);
  }
}

/** Every answer is a text of the knowledge base; none is generated. */
export const answerIntents = (speaker: Speaker, heard: Heard, verdict: Verdict): string[] =>
  uniq(compact(heard.intents.map((intent) => answerIntent(speaker, intent, heard, verdict)))).slice(
    0,
    MOST_ANSWERS,
  );
