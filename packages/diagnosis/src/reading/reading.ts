import type { CauseId, CauseShares, FactId } from '../ids.ts';
import { TOPICS } from '../knowledge/knowledge.schema.ts';
import type { Statement } from '../weighing/evidence.ts';

export const INTENTS = [
  ...TOPICS,
  'confirm',
  'why',
  'could_be',
  'action',
  'what',
  'dose',
  'exposure',
  'guess',
  'thanks',
  'greeting',
  'offtopic',
  'yes',
  'no',
  'unsure',
] as const;
export type Intent = (typeof INTENTS)[number];

export interface Reading {
  facts: Record<FactId, Statement>;
  /** Likeliest first. */
  intents: Intent[];
  /** What the words suggest as a whole; the share left over suggests nothing. */
  causes: CauseShares;
  /** The cause that the grower names, as a guess or in a question. */
  named: CauseId | null;
}

export interface Reader {
  read(text: string, pendingQuestion: string | null): Promise<Reading>;
}
