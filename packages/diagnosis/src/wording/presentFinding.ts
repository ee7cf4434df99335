import type { Finding } from '@potato/core';
import type { Cause } from '../knowledge/knowledge.ts';
import type { RankedCause } from '../weighing/verdict.ts';
import type { Speaker } from './speaker.ts';

const ADVICE = ['symptoms', 'action', 'avoid', 'confirm', 'lookAgain', 'recovery'] as const;
type Advice = Record<(typeof ADVICE)[number], string>;

const firstSentence = (text: string): string => text.split(/(?<=[.!?।])\s/, 1).join('');

/** A name as it stands inside a sentence: lower case, unless it begins with a proper noun or initials. */
export const inSentence = (name: string): string =>
  /^(Colorado|Rhizoctonia|Verticillium|Fusarium|\p{Lu}{2})/u.test(name)
    ? name
    : name.charAt(0).toLowerCase() + name.slice(1);

function ownAdvice(speaker: Speaker, cause: Cause | null, situationId: string | null): Advice {
  // A stored verdict may name a situation that the knowledge base has since dropped.
  const situation = cause?.situations.find(({ id }) => id === situationId);
  const textOf = (part: keyof Advice) =>
    cause
      ? speaker.text(
          situation?.[part] ?? (part === 'recovery' ? cause.answers.recovery : cause[part]),
        )
      : speaker.say(`uncertain.${part}`);
  return Object.fromEntries(ADVICE.map((part) => [part, textOf(part)])) as Advice;
}

export const awaitsBlightCheck = ({ caution }: RankedCause): boolean =>
  caution === 'mould_check' || caution === 'flesh_check';

function withCaution(speaker: Speaker, ranked: RankedCause, advice: Advice): Advice {
  const { caution, cause } = ranked;
  if (!caution) return advice;
  const say = (key: string) => speaker.say(`caution.${key}`);
  if (caution === 'close_up') return { ...advice, action: `${advice.action} ${say(caution)}` };
  if (!awaitsBlightCheck(ranked)) return { ...advice, action: say(caution) };
  const onFoliage = caution === 'mould_check';
  if (cause === 'late_blight') {
    return {
      ...advice,
      action: onFoliage
        ? `${say('blightFirst')} ${advice.action}`
        : `${advice.action} ${say(caution)}`,
    };
  }
  // Another cause's own advice may say that no spray is needed, which must wait for the check.
  return {
    ...advice,
    action: `${say(caution)} ${say(onFoliage ? 'keepProtecting' : 'keepApart')}`,
    avoid: say('avoid'),
  };
}

function howToTell(speaker: Speaker, cause: Cause, first: RankedCause): string {
  if (first.cause === 'uncertain')
    return speaker.say('lookFor', { tell: speaker.text(cause.tell) });
  return speaker.say('howToTell', {
    tell: speaker.text(cause.tell),
    firstName: inSentence(speaker.name(first.cause)),
    firstTell: speaker.text(speaker.knowledge.cause(first.cause).tell),
  });
}

export function presentFinding(speaker: Speaker, ranked: RankedCause, all: RankedCause[]): Finding {
  const cause = ranked.cause === 'uncertain' ? null : speaker.knowledge.cause(ranked.cause);
  const [first = ranked] = all;
  const { action, ...advice } = withCaution(
    speaker,
    ranked,
    ownAdvice(speaker, cause, ranked.situation),
  );
  return {
    rank: all.indexOf(ranked) + 1,
    label: ranked.label,
    suspect: ranked.suspect,
    name: speaker.name(ranked.cause),
    category: cause?.category ?? null,
    confidence: ranked.confidence,
    urgency: ranked.urgency,
    actToday: cause?.actToday ?? false,
    ...advice,
    recommendation: action,
    firstAction: firstSentence(action),
    otherwise: cause?.otherwise ? speaker.text(cause.otherwise) : null,
    reporting: cause?.regulated ? speaker.say('reporting') : null,
    howToTell: cause && ranked !== first ? howToTell(speaker, cause, first) : null,
  };
}
