import type { Answer } from '@potato/core';
import type { FactId } from '../ids.ts';
import type { Knowledge } from '../knowledge/knowledge.ts';
import type { Statement } from '../weighing/evidence.ts';

export class UnknownAnswerError extends Error {
  constructor({ questionId, value }: Answer) {
    super(`"${value}" is no answer to a question "${questionId}"`);
    this.name = 'UnknownAnswerError';
  }
}

const tapped = (value: Statement['value']): Statement => ({ value, certainty: 1 });

/** What a tapped answer states. A choice itself is kept as "unknown", which marks it as answered. */
export function statementsOf(knowledge: Knowledge, answer: Answer): Record<FactId, Statement> {
  const { questionId, value } = answer;
  if (
    knowledge.facts.has(questionId) &&
    (value === 'yes' || value === 'no' || value === 'unknown')
  ) {
    return { [questionId]: tapped(value) };
  }
  const choice = knowledge.choices.get(questionId);
  const answered = { [questionId]: tapped('unknown') };
  if (choice?.facts.includes(value)) return { ...answered, [value]: tapped('yes') };
  if (choice?.deniable && value === 'none') {
    return { ...answered, ...Object.fromEntries(choice.facts.map((fact) => [fact, tapped('no')])) };
  }
  if (choice && value === 'unknown') return answered;
  throw new UnknownAnswerError(answer);
}
