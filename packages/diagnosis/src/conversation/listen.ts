import { createHash } from 'node:crypto';
import { foldText, type Answer, type ContextTag, type MessageInput } from '@potato/core';
import { pickBy, sum, uniq } from 'es-toolkit';
import type { CauseId, FactId } from '../ids.ts';
import type { Knowledge } from '../knowledge/knowledge.ts';
import type { Intent, Reader, Reading } from '../reading/reading.ts';
import {
  FIRM,
  firmAnswer,
  type Evidence,
  type Impression,
  type Statement,
} from '../weighing/evidence.ts';
import { presentQuestion } from '../wording/presentQuestion.ts';
import type { Speaker } from '../wording/speaker.ts';
import { statementsOf } from './takeAnswer.ts';

/** A chip is only the grower's hunch; its follow-up questions gather the evidence. */
const CHIPS: Record<ContextTag, { guess: CauseId; followUps: string[] }> = {
  frost: { guess: 'frost', followUps: ['frost_night', 'other_plants_hurt'] },
  wind: { guess: 'wind_damage', followUps: ['strong_wind', 'sprayed_nearby'] },
  herbicide_drift: { guess: 'herbicide_hormonal', followUps: ['sprayed_nearby', 'pattern'] },
  soil_compaction: { guess: 'compaction', followUps: ['compacted', 'wheel_tracks'] },
};

/** Words that yield no fact must suggest a cause this strongly to count as understood. */
const TELLING = 0.6;
const HINTED = 0.3;
/** An endless chat must not make each reply slower than the last. */
const MOST_IMPRESSIONS = 30;

export interface Heard {
  evidence: Evidence;
  /** What this message firmly stated. */
  stated: Record<FactId, Statement>;
  /** What it stated with doubt, outside a question. */
  hinted: FactId[];
  intents: Intent[];
  named: CauseId | null;
  /** Whether the words, as a whole, were taken as a description. */
  described: boolean;
  chipped: boolean;
}

const NOTHING_READ: Reading = { facts: {}, intents: [], causes: {}, named: null };

/** A later statement corrects an earlier one, but a doubtful one never displaces a firm one. */
export function withStatements(
  evidence: Evidence,
  statements: Record<FactId, Statement>,
): Evidence {
  const accepted = Object.entries(statements).filter(([fact, { value, certainty }]) => {
    const earlier = evidence.statements[fact];
    if (earlier?.value === value) return certainty >= earlier.certainty;
    return certainty >= FIRM || firmAnswer(evidence, fact) === null;
  });
  return { ...evidence, statements: { ...evidence.statements, ...Object.fromEntries(accepted) } };
}

/** Typing an option's words is the same as tapping it. */
function typedOption(speaker: Speaker, pending: string | null, text: string): Answer | null {
  if (!pending) return null;
  const words = (typed: string) => foldText(typed).replace(/\p{P}/gu, '');
  const option = presentQuestion(speaker, pending).options.find(
    (each) => words(each.text) === words(text),
  );
  return option ? { questionId: pending, value: option.value } : null;
}

function bareAnswer(
  knowledge: Knowledge,
  pending: string | null,
  { intents, facts }: Reading,
): Answer | null {
  const word = intents.find((intent) => intent === 'yes' || intent === 'no' || intent === 'unsure');
  if (!pending || !word) return null;
  const choice = knowledge.choices.get(pending);
  const firmlyRead = (fact: FactId) => (facts[fact]?.certainty ?? 0) >= FIRM;
  if ((choice?.facts ?? [pending]).some(firmlyRead)) return null;
  if (word === 'unsure') return { questionId: pending, value: 'unknown' };
  if (!choice) return { questionId: pending, value: word };
  return word === 'no' && choice.deniable ? { questionId: pending, value: 'none' } : null;
}

function impressionOf(text: string, { facts, causes, intents }: Reading): Impression | null {
  const firm = Object.entries(facts).flatMap(([fact, { value, certainty }]) =>
    value !== 'unknown' && certainty >= FIRM ? [[fact, value] as const] : [],
  );
  // A question or a bare guess names a cause without describing anything.
  if (firm.length === 0 && (intents.length > 0 || sum(Object.values(causes)) < TELLING))
    return null;
  const key = createHash('sha256').update(foldText(text)).digest('base64url').slice(0, 12);
  return { key, causes, facts: Object.fromEntries(firm) };
}

/** Turns one message, typed or tapped, into evidence. */
export async function listen(
  speaker: Speaker,
  reader: Reader,
  before: Evidence,
  message: MessageInput,
): Promise<Heard> {
  const { knowledge } = speaker;
  const option = message.answer ?? typedOption(speaker, before.pending, message.text);
  const reading =
    message.text && !option ? await reader.read(message.text, before.pending) : NOTHING_READ;
  const answer = option ?? bareAnswer(knowledge, before.pending, reading);
  // "Did the frost do this?" reports no frost.
  const asks = reading.intents.includes('could_be');
  const read = Object.entries(reading.facts).filter(
    ([, { certainty }]) => !asks || certainty >= FIRM,
  );
  const statements = {
    ...Object.fromEntries(read),
    ...(answer && statementsOf(knowledge, before, answer)),
  };
  const impression = impressionOf(message.text, reading);
  const chips = message.contextTags.map((tag) => CHIPS[tag]);
  const guessed = reading.intents.includes('guess') ? reading.named : null;
  return {
    evidence: {
      ...withStatements(before, statements),
      impressions: impression
        ? [...before.impressions.filter(({ key }) => key !== impression.key), impression].slice(
            -MOST_IMPRESSIONS,
          )
        : before.impressions,
      guess: guessed ?? chips[0]?.guess ?? before.guess,
      followUps: uniq([...chips.flatMap(({ followUps }) => followUps), ...before.followUps]),
    },
    stated: pickBy(statements, ({ certainty }) => certainty >= FIRM) as Heard['stated'],
    hinted: read.flatMap(([fact, { value, certainty }]) =>
      value === 'yes' && certainty >= HINTED && certainty < FIRM && reading.intents.length === 0
        ? [fact]
        : [],
    ),
    intents: reading.intents,
    named: reading.named,
    described: impression !== null,
    chipped: chips.length > 0,
  };
}
