import type { Answer } from '@potato/core';
import { mapValues } from 'es-toolkit';
import type { FactId } from '../ids.ts';
import type { Choice, Knowledge } from '../knowledge/knowledge.ts';
import type { Evidence, Statement } from '../weighing/evidence.ts';

export class UnknownAnswerError extends Error {
  constructor({ questionId, value }: Answer) {
    super(`"${value}" is no answer to a question "${questionId}"`);
    this.name = 'UnknownAnswerError';
  }
}

const tapped = (value: Statement['value']): Statement => ({ value, certainty: 1 });

function chosenFacts(choice: Choice, value: string): Record<FactId, Statement> {
  if (choice.facts.includes(value)) return { [value]: { ...tapped('yes'), volunteered: true } };
  if (choice.deniable && value === 'none')
    return Object.fromEntries(choice.facts.map((fact) => [fact, tapped('no')]));
  if (value === 'unknown') return {};
  throw new UnknownAnswerError({ questionId: choice.id, value });
}

/** What a tapped answer states. A second answer to a choice takes the first one back. */
export function statementsOf(
  knowledge: Knowledge,
  { statements }: Evidence,
  answer: Answer,
): Record<FactId, Statement> {
  const { questionId, value } = answer;
  if (
    knowledge.facts.has(questionId) &&
    (value === 'yes' || value === 'no' || value === 'unknown')
  ) {
    return { [questionId]: tapped(value) };
  }
  const choice = knowledge.choices.get(questionId);
  if (!choice) throw new UnknownAnswerError(answer);
  const earlier = chosenFacts(choice, statements[questionId]?.chosen ?? 'unknown');
  return {
    ...mapValues(earlier, () => tapped('unknown')),
    ...chosenFacts(choice, value),
    [questionId]: { ...tapped('unknown'), chosen: value },
  };
}
