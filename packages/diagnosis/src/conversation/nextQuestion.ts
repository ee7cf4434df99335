import type { Knowledge } from '../knowledge/knowledge.ts';
import type { Evidence } from '../weighing/evidence.ts';
import { bestQuestions, openQuestions } from '../weighing/questions.ts';
import { weigh } from '../weighing/weigh.ts';

/** A grower standing in a field will not answer more than this, unless they ask for it with a chip. */
const MOST_QUESTIONS = 9;

/** Puts the best question that has not been put before, or leaves none pending. */
export function askNext(knowledge: Knowledge, evidence: Evidence): Evidence {
  const open = openQuestions(knowledge, evidence);
  const isNew = (question: string) => !evidence.asked.includes(question);
  const [followUp, ...followUps] = evidence.followUps.filter(
    (question) => isNew(question) && open.includes(question),
  );
  const best = () =>
    evidence.asked.length < MOST_QUESTIONS
      ? bestQuestions(knowledge, evidence, weigh(knowledge, evidence)).find(isNew)
      : undefined;
  const pending = followUp ?? best() ?? null;
  return {
    ...evidence,
    pending,
    followUps,
    asked: pending ? [...evidence.asked, pending] : evidence.asked,
  };
}
