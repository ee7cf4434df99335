import { sumBy } from 'es-toolkit';
import type { Cause, Knowledge } from '../knowledge/knowledge.ts';
import { partOf, seenSigns, type Evidence } from './evidence.ts';
import { answerRatio } from './likelihood.ts';
import { oddsFrom, type Odds } from './odds.ts';

const PREVALENCE = { common: 1, occasional: 0.5, rare: 0.15 };
const ON_WRONG_PART = 0.03;
/** Photos seldom settle weather, herbicide or the blight that they mimic, so open cases hold more of them. */
const LEFT_OPEN = 3;

/** Kept back from the photo's verdict for causes that its signs fit, so that words can raise any cause. */
const FOR_SIGNS = 0.015;
/** What a cause lends to each look-alike that only the weather or the field's history can reveal. */
const FOR_LOOK_ALIKE = 0.015;
/** Frost gets this much more when the foliage is blackened, which no photo tells from blight. */
const FOR_FROST = 0.025;

function signOdds(knowledge: Knowledge, evidence: Evidence): Odds {
  const part = partOf(evidence);
  const signs = seenSigns(evidence).map(knowledge.fact);
  return oddsFrom(knowledge, (cause) =>
    signs.reduce(
      (weight, sign) => weight * answerRatio(cause, sign, part, true),
      PREVALENCE[cause.prevalence] *
        (cause.category === 'environmental' || cause.id === 'late_blight' ? LEFT_OPEN : 1) *
        (cause.parts.includes(part) ? 1 : ON_WRONG_PART),
    ),
  );
}

/** The odds from the photo alone, or from how common each cause is when there is no photo. */
export function photoOdds(knowledge: Knowledge, evidence: Evidence): Odds {
  const bySigns = signOdds(knowledge, evidence);
  if (!evidence.sight) return bySigns;
  const { causes: shares, signs } = evidence.sight;
  const lentShare = ({ id }: Cause) =>
    FOR_LOOK_ALIKE + (id === 'frost' ? FOR_FROST * (signs.blackened ?? 0) : 0);
  const lentTo = (cause: Cause) =>
    cause.category === 'environmental' && cause.parts.includes(partOf(evidence))
      ? sumBy(cause.lookAlikes, (id) => (id === 'healthy' ? 0 : (shares[id] ?? 0)))
      : 0;
  return oddsFrom(
    knowledge,
    (cause) =>
      Math.max(shares[cause.id] ?? 0, lentShare(cause) * lentTo(cause)) +
      FOR_SIGNS * bySigns[cause.id],
  );
}
