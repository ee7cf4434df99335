import { sum } from 'es-toolkit';
import type { FactId } from '../ids.ts';
import type { Cause, Choice, Knowledge } from '../knowledge/knowledge.ts';
import { recordedFacts, recordSettles } from '../weather/weatherFacts.ts';
import { watchBlight } from './blightRule.ts';
import { firmAnswer, partOf, type Evidence } from './evidence.ts';
import { expectedGain } from './information.ts';
import { chanceOfYes } from './likelihood.ts';
import { likeliestFirst, type Odds } from './odds.ts';
import { settledFacts, situationOf } from './situation.ts';

/** The causes behind these hold too little of the doubt to choose a question. */
const RIVALS = 20;
/** In bits; a question that removes less doubt would not change the advice. */
const WORTH_ASKING = 0.05;
const SETTLED = 0.93;
/** From here on it is worth asking what decides the leading cause's urgency. */
const LIKELY = 0.7;

/** Facts that the grower, the photo or the weather record has already spoken to. */
export function closedFacts(knowledge: Knowledge, evidence: Evidence): Set<FactId> {
  const settled = settledFacts(evidence);
  const closed = new Set([
    ...settled.keys(),
    ...Object.keys(evidence.statements).filter(
      (fact) => evidence.statements[fact]?.value === 'unknown',
    ),
    ...recordedFacts(evidence)
      .filter(recordSettles)
      .map(({ fact }) => fact),
  ]);
  for (const fact of knowledge.facts.values()) {
    if (settled.get(fact.id)) fact.implies.forEach((broader) => closed.add(broader));
    if (fact.implies.some((broader) => firmAnswer(evidence, broader) === 'no')) closed.add(fact.id);
  }
  return closed;
}

/** A choice would repeat itself if one option was settled or asked, or half were offered before. */
function openChoices(knowledge: Knowledge, evidence: Evidence, closed: Set<FactId>): Choice[] {
  const choices = [...knowledge.choices.values()];
  const holding = [...settledFacts(evidence)].flatMap(([fact, holds]) =>
    holds ? [fact, ...knowledge.fact(fact).implies] : [],
  );
  const offered = choices.flatMap(({ id, facts }) => (evidence.statements[id] ? facts : []));
  return choices.filter(
    ({ part, facts, after }) =>
      (part ?? partOf(evidence)) === partOf(evidence) &&
      !facts.some((fact) => closed.has(fact) || evidence.asked.includes(fact)) &&
      facts.filter((fact) => offered.includes(fact)).length < facts.length / 2 &&
      (after.length === 0 || after.some((fact) => holding.includes(fact))),
  );
}

export function openQuestions(knowledge: Knowledge, evidence: Evidence): string[] {
  const closed = closedFacts(knowledge, evidence);
  // Field patterns and products are only ever asked as their choice.
  const onlyChosen = [...knowledge.choices.values()].flatMap(({ id, facts }) =>
    ['pattern', 'product'].includes(id) ? facts : [],
  );
  return [
    ...openChoices(knowledge, evidence, closed).map(({ id }) => id),
    ...[...knowledge.facts.keys()].filter(
      (fact) => !closed.has(fact) && !onlyChosen.includes(fact),
    ),
  ];
}

export const factsOf = (knowledge: Knowledge, question: string): FactId[] =>
  knowledge.choices.get(question)?.facts ?? [question];

/** How likely each answer to a question is, if this is the cause. */
function answerChances(
  knowledge: Knowledge,
  question: string,
  cause: Cause,
  evidence: Evidence,
): number[] {
  const yes = factsOf(knowledge, question).map((fact) =>
    chanceOfYes(cause, knowledge.fact(fact), partOf(evidence), knowledge.choices.has(question)),
  );
  const none = yes.reduce((chance, one) => chance * (1 - one), 1);
  const scale = (1 - none) / sum(yes);
  return [...yes.map((one) => one * scale), none];
}

/** The questions whose answer would change how urgent this cause is. */
function urgencyQuestions(cause: Cause, evidence: Evidence, open: string[]): string[] {
  const settled = settledFacts(evidence);
  const { urgency } = situationOf(cause, evidence, settled);
  const changes = (fact: FactId, holds: boolean) =>
    situationOf(cause, evidence, new Map(settled).set(fact, holds)).urgency !== urgency;
  return [
    ...new Set(cause.situations.flatMap(({ given, without }) => [...given, ...without])),
  ].filter((fact) => open.includes(fact) && (changes(fact, true) || changes(fact, false)));
}

/** The questions still worth asking, best first: blight's checks, then doubt about the cause, then its urgency. */
export function bestQuestions(knowledge: Knowledge, evidence: Evidence, odds: Odds): string[] {
  const open = openQuestions(knowledge, evidence);
  const settled = settledFacts(evidence);
  const ranked = likeliestFirst(knowledge, odds).slice(0, RIVALS);
  const rivals = ranked.map((cause) => ({
    cause,
    share: odds[cause.id],
    urgency: situationOf(cause, evidence, settled).urgency,
  }));
  const gainOf = (question: string) =>
    expectedGain(
      rivals.map(({ cause, share, urgency }) => ({
        share,
        urgency,
        chances: answerChances(knowledge, question, cause, evidence),
      })),
    );
  const [leader] = rivals;
  const lead = leader?.share ?? 0;
  const aboutCause = (lead >= SETTLED ? [] : open)
    .map((question) => ({ question, gain: gainOf(question) }))
    .filter(({ gain }) => gain >= WORTH_ASKING)
    .sort((one, other) => other.gain - one.gain)
    .map(({ question }) => question);
  const aboutUrgency =
    leader && lead >= LIKELY ? urgencyQuestions(leader.cause, evidence, open) : [];
  const checks = watchBlight(evidence, odds).openChecks.filter(
    (check) => evidence.statements[check]?.value !== 'unknown',
  );
  return [...new Set([...checks, ...aboutCause, ...aboutUrgency])];
}
