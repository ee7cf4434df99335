import type { TakenFact } from '@potato/core';
import { upperFirst } from 'es-toolkit';
import { firmAnswer, type Evidence } from '../weighing/evidence.ts';
import { presentQuestion } from './presentQuestion.ts';
import type { Speaker } from './speaker.ts';

export function takenFacts(speaker: Speaker, evidence: Evidence): TakenFact[] {
  return Object.entries(evidence.statements).flatMap(([id, statement]) => {
    const value = firmAnswer(evidence, id);
    if (!value) return [];
    return [
      {
        id,
        value,
        text: upperFirst(speaker.statement(id, statement)),
        question: presentQuestion(speaker, id),
      },
    ];
  });
}
