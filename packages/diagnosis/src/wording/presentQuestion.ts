import { FIELD_PATTERNS, type Question } from '@potato/core';
import { upperFirst } from 'es-toolkit';
import type { Speaker } from './speaker.ts';

export function presentQuestion(speaker: Speaker, id: string): Question {
  const plain = (value: string) => ({ value, text: speaker.say(`option.${value}`), pattern: null });
  const choice = speaker.knowledge.choices.get(id);
  if (!choice) {
    return {
      id,
      text: speaker.text(speaker.knowledge.fact(id).question),
      options: ['yes', 'no', 'unknown'].map(plain),
    };
  }
  const facts = choice.facts.map((fact) => ({
    value: fact,
    text: upperFirst(speaker.fact(fact, true)),
    pattern: FIELD_PATTERNS.find((pattern) => pattern === fact) ?? null,
  }));
  return {
    id,
    text: speaker.text(choice.question),
    options: [...facts, ...(choice.deniable ? ['none', 'unknown'] : ['unknown']).map(plain)],
  };
}
