import { CAUSES, isMoreUrgent, type Label, type Urgency } from '@potato/core';
import { sumBy } from 'es-toolkit';
import { asSuspect, type Cause, type Knowledge } from '../knowledge/knowledge.ts';
import type { BlightWatch } from './blightRule.ts';
import type { Evidence } from './evidence.ts';
import { likeliestFirst, type Odds } from './odds.ts';
import { settledFacts, situationOf } from './situation.ts';
import type { Caution, RankedCause } from './verdict.ts';

const SHOWN = 3;
const WORTH_LISTING = 0.002;
const WORTH_NAMING = 0.15;
const SURELY_HEALTHY = 70;
/** No photo or description earns more than this without a laboratory. */
const HIGHEST_CONFIDENCE = 97;

interface Candidate {
  cause: Cause;
  share: number;
}

const labelOf = ({ id, category }: Cause): Label =>
  category === 'healthy' ? 'healthy' : (CAUSES.find((label) => label === id) ?? 'uncertain');

const percent = (share: number): number =>
  Math.min(HIGHEST_CONFIDENCE, Math.max(1, Math.round(100 * share)));

const atLeast = (urgency: Urgency, floor: Urgency): Urgency =>
  isMoreUrgent(floor, urgency) ? floor : urgency;

/** Healthy, old age and berries all mean that nothing is wrong, so they stand as one finding. */
function candidates(knowledge: Knowledge, odds: Odds, hasBerries: boolean): Candidate[] {
  const ranked = likeliestFirst(knowledge, odds);
  const harmless = ranked.filter(({ category }) => category === 'healthy');
  // Berries are poisonous, so their warning must not hide behind "healthy".
  const shown = hasBerries ? knowledge.cause('berries') : harmless[0];
  return ranked
    .filter((cause) => cause === shown || !harmless.includes(cause))
    .map((cause) => ({
      cause,
      share: cause === shown ? sumBy(harmless, ({ id }) => odds[id]) : odds[cause.id],
    }))
    .sort((one, other) => other.share - one.share);
}

function shortlist(ranked: Candidate[], places: number, watch: BlightWatch): Candidate[] {
  // A second suspect gives its place to a cause of the catalogue, unless it cannot wait.
  const [, ...lesserSuspects] = ranked.filter(({ cause }) => labelOf(cause) === 'uncertain');
  const best = ranked
    .filter(
      (one) => one.share >= WORTH_LISTING && (one.cause.actToday || !lesserSuspects.includes(one)),
    )
    .slice(0, places);
  const blight = ranked.find(({ cause }) => cause.id === 'late_blight');
  return watch.listed && blight && !best.includes(blight)
    ? [...best.slice(0, places - 1), blight]
    : best;
}

function cautionFor(
  label: Label,
  confidence: number,
  evidence: Evidence,
  watch: BlightWatch,
): Caution | null {
  const fromAfar = evidence.sight?.scope === 'field';
  if (watch.openChecks.length > 0)
    return evidence.scope === 'tuber' ? 'flesh_check' : 'mould_check';
  if (label !== 'healthy') return fromAfar ? 'close_up' : null;
  if (!fromAfar && !watch.listed && confidence >= SURELY_HEALTHY) return null;
  return evidence.scope === 'tuber' ? 'look_inside' : 'look_closer';
}

export function rankFindings(
  knowledge: Knowledge,
  evidence: Evidence,
  odds: Odds,
  watch: BlightWatch,
): RankedCause[] {
  const settled = settledFacts(evidence);
  const ranked = candidates(knowledge, odds, settled.get('berries') === true);
  const bestShare = ranked[0]?.share ?? 0;
  const unnamed = bestShare < WORTH_NAMING;

  const findings = shortlist(ranked, unnamed ? SHOWN - 1 : SHOWN, watch).map(
    ({ cause, share }): RankedCause => {
      const label = labelOf(cause);
      const confidence = percent(share);
      const situation = situationOf(cause, evidence, settled);
      const caution = cautionFor(label, confidence, evidence, watch);
      const own = label === 'uncertain' ? 'MONITOR' : situation.urgency;
      const urgency = label === 'healthy' && caution ? atLeast(own, 'MONITOR') : own;
      return {
        cause: cause.id,
        label,
        suspect: asSuspect(cause.id),
        confidence,
        urgency,
        situation: situation.id,
        caution,
      };
    },
  );
  if (unnamed) {
    const confidence = percent(bestShare);
    const caution = cautionFor('uncertain', confidence, evidence, watch);
    findings.unshift({
      cause: 'uncertain',
      label: 'uncertain',
      suspect: null,
      confidence,
      urgency: 'MONITOR',
      situation: null,
      caution,
    });
  }
  return findings.map((finding, rank) =>
    rank === 0 && watch.openChecks.length > 0
      ? { ...finding, urgency: atLeast(finding.urgency, 'MEDIUM') }
      : finding,
  );
}
