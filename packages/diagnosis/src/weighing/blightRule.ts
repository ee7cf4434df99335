import type { FactId } from '../ids.ts';
import type { Part } from '../knowledge/knowledge.schema.ts';
import type { Knowledge } from '../knowledge/knowledge.ts';
import { SURE_PHOTO } from './contextOdds.ts';
import { firmAnswer, partOf, seenSigns, type Evidence } from './evidence.ts';
import { oddsFrom, type Odds } from './odds.ts';

const CHECKS: Record<Part, FactId[]> = {
  foliage: ['white_mould', 'spreading'],
  tuber: ['rusty_flesh'],
};
const WARNING_SIGNS: FactId[] = ['blackened', 'dark_blotches', 'white_mould', 'rusty_flesh'];

const SUGGESTED = 0.15;
const POSSIBLE = 0.03;
/** Just enough to keep first place. */
const AHEAD = 1.1;

/** Late blight is never cleared by context alone: only the grower's own checks can clear it. */
export interface BlightWatch {
  /** The checks still to be answered, while the photo, or all the evidence together, suggests blight. */
  openChecks: FactId[];
  /** It stays among the three findings. */
  listed: boolean;
  /** It stays first. */
  first: boolean;
}

export function watchBlight(evidence: Evidence, odds: Odds): BlightWatch {
  const checks = CHECKS[partOf(evidence)];
  const unanswered = checks.filter((check) => firmAnswer(evidence, check) === null);
  const ruledOut = checks.every((check) => firmAnswer(evidence, check) === 'no');
  const byPhoto = evidence.sight?.causes.late_blight ?? 0;
  const suggested =
    byPhoto >= SUGGESTED ||
    odds.late_blight >= Math.max(SUGGESTED, ...Object.values(odds)) ||
    seenSigns(evidence).includes('blackened') ||
    WARNING_SIGNS.some((sign) => firmAnswer(evidence, sign) === 'yes');
  return {
    openChecks: suggested ? unanswered : [],
    listed: !ruledOut && (suggested || byPhoto >= POSSIBLE || evidence.guess === 'late_blight'),
    first: byPhoto >= SURE_PHOTO && unanswered.length > 0,
  };
}

/** Lifts blight's odds rather than only its rank, so that the confidences shown stay in order. */
export function holdBlight(knowledge: Knowledge, odds: Odds, watch: BlightWatch): Odds {
  if (watch.openChecks.length === 0) return odds;
  const rivals = knowledge.causes.filter(({ id }) => id !== 'late_blight');
  const best = Math.max(...rivals.map(({ id }) => odds[id]));
  const healthy = rivals.reduce(
    (total, { id, category }) => total + (category === 'healthy' ? odds[id] : 0),
    0,
  );
  const toBeat = watch.first || healthy >= best ? Math.max(best, healthy) : 0;
  return oddsFrom(knowledge, ({ id }) =>
    id === 'late_blight' ? Math.max(odds[id], AHEAD * toBeat) : odds[id],
  );
}
