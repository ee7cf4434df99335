import { maxBy, meanBy, round } from 'es-toolkit';
import type { CauseId, FactId } from '../ids.ts';
import type { Statement } from '../weighing/evidence.ts';
import type { Intent, Reading } from './reading.ts';

/** The model's probabilities for one passage, in the order of its labels. */
export interface Scores {
  mentioned: ArrayLike<number>;
  /** For each fact: stated, denied, doubted. */
  polarity: ArrayLike<number>;
  intents: ArrayLike<number>;
  causes: ArrayLike<number>;
}

interface Labels {
  facts: FactId[];
  intents: Intent[];
  causes: CauseId[];
}

const FAINTLY_READ = 0.15;
const CLEARLY_READ = 0.7;
const DOUBTED = 0.35;
/** A reply is likely to be about what was asked. */
const ASKED_ODDS = 4;
const INTENDED = 0.4;
/** Missing a poisoning is far worse than a needless warning. */
const EXPOSED = 0.25;
const NEGLIGIBLE = 0.002;

function statementAt(
  { mentioned, polarity }: Scores,
  index: number,
  asked: boolean,
): Statement | null {
  const read = mentioned[index] ?? 0;
  const chance = asked ? (ASKED_ODDS * read) / (ASKED_ODDS * read + 1 - read) : read;
  if (chance < FAINTLY_READ) return null;
  const [stated = 0, denied = 0, doubted = 0] = [0, 1, 2].map((way) => polarity[3 * index + way]);
  const lean = stated + DOUBTED * doubted - denied;
  return {
    value: lean > 0 ? 'yes' : 'no',
    volunteered: !asked,
    certainty: round(Math.min(1, (Math.abs(lean) * chance) / CLEARLY_READ), 2),
  };
}

export function interpret(
  labels: Labels,
  passages: Scores[],
  pendingQuestion: string | null,
): Omit<Reading, 'named'> {
  const facts = labels.facts.flatMap((fact, index) => {
    const statements = passages.flatMap(
      (scores) => statementAt(scores, index, fact === pendingQuestion) ?? [],
    );
    // Of two equally clear statements the later one corrects the earlier.
    const clearest = maxBy(statements.reverse(), ({ certainty }) => certainty);
    return clearest ? [[fact, clearest] as const] : [];
  });
  const intents = labels.intents
    .map((intent, index) => ({
      intent,
      chance: Math.max(...passages.map(({ intents }) => intents[index] ?? 0)),
    }))
    .filter(({ intent, chance }) => chance >= (intent === 'exposure' ? EXPOSED : INTENDED))
    .sort((one, other) => other.chance - one.chance)
    .map(({ intent }) => intent);
  const causes = labels.causes
    .map(
      (cause, index) =>
        [
          cause,
          round(
            meanBy(passages, ({ causes }) => causes[index] ?? 0),
            3,
          ),
        ] as const,
    )
    .filter(([, share]) => share >= NEGLIGIBLE);
  return { facts: Object.fromEntries(facts), intents, causes: Object.fromEntries(causes) };
}
