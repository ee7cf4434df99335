import type { Cause, Knowledge } from '../knowledge/knowledge.ts';
import { recordedChance, unstatedWeather, type WeatherFact } from '../weather/weatherFacts.ts';
import { seenSigns, type Evidence } from './evidence.ts';
import { softRatio } from './likelihood.ts';
import { likeliestFirst, oddsFrom, type Odds } from './odds.ts';

/** A photo this sure is not overturned by the weather, nor by context before blight is checked. */
export const SURE_PHOTO = 0.8;
const OUT_OF_SEASON = 0.3;
/** How close the weather alone may bring a rival to the photo's answer. */
const RUNNER_UP = 0.7;

export const stageRatio = (cause: Cause, { stage }: Evidence): number =>
  stage === null || cause.stages.includes(stage) ? 1 : OUT_OF_SEASON;

export function weatherRatio(knowledge: Knowledge, cause: Cause, recorded: WeatherFact): number {
  if (!recorded.causes.includes(cause.id)) return 1;
  const fact = knowledge.fact(recorded.fact);
  return softRatio(cause, fact, recordedChance(recorded, fact.background));
}

/** Adds the stage and the weather record to what the photo gave. */
export function contextOdds(knowledge: Knowledge, evidence: Evidence, byPhoto: Odds): Odds {
  const byStage = oddsFrom(knowledge, (cause) => byPhoto[cause.id] * stageRatio(cause, evidence));
  const weather = unstatedWeather(evidence);
  const withWeather = (cause: Cause) =>
    weather.reduce(
      (weight, recorded) => weight * weatherRatio(knowledge, cause, recorded),
      byStage[cause.id],
    );

  const [leader] = likeliestFirst(knowledge, byStage);
  if (!evidence.sight || !leader || leader.category === 'environmental')
    return oddsFrom(knowledge, withWeather);

  // Every crop in a district had the same cold night; only one that looks frosted may be called so.
  const signs = seenSigns(evidence);
  const photoIsOpen =
    leader.id !== 'healthy' && (evidence.sight.causes[leader.id] ?? 0) < SURE_PHOTO;
  const mayLead = (cause: Cause) =>
    cause === leader ||
    (photoIsOpen && signs.some((sign) => (cause.likelihoods.get(sign) ?? 0) >= 0.7));
  const ceiling = (cause: Cause) =>
    mayLead(cause) ? Infinity : Math.max(byStage[cause.id], RUNNER_UP * byStage[leader.id]);
  return oddsFrom(knowledge, (cause) => Math.min(withWeather(cause), ceiling(cause)));
}
