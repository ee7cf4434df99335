import { LABELS, type Locale } from '@potato/core';
import { isEqual } from 'es-toolkit';
import { converse, openConversation } from './conversation/converse.ts';
import { withStatements } from './conversation/listen.ts';
import { statementsOf } from './conversation/takeAnswer.ts';
import type { Diagnoser } from './diagnoser.ts';
import type { Knowledge } from './knowledge/knowledge.ts';
import type { Reader } from './reading/reading.ts';
import type { Seer } from './seeing/sight.ts';
import { conclude } from './weighing/conclude.ts';
import { startCase } from './weighing/evidence.ts';
import { damageRecord } from './wording/damageRecord.ts';
import { presentQuestion } from './wording/presentQuestion.ts';
import { presentVerdict } from './wording/presentVerdict.ts';
import { Speaker } from './wording/speaker.ts';
import { takenFacts } from './wording/takenFacts.ts';
import type { Voice } from './wording/voice.ts';

export function createDiagnoser(knowledge: Knowledge, seer: Seer, reader: Reader): Diagnoser {
  const speak = (voice: Voice) => new Speaker(knowledge, voice);
  const speakIn = (locale: Locale) => speak({ locale, units: 'C' });
  return {
    see: (photo, scope) => seer.see(photo, scope),
    startCase,
    conclude: (evidence) => conclude(knowledge, evidence),

    answer(before, answer) {
      const pending = before.pending === answer.questionId ? null : before.pending;
      const evidence = {
        ...withStatements(before, statementsOf(knowledge, before, answer)),
        pending,
      };
      const verdict = conclude(knowledge, evidence);
      return { evidence, verdict, revised: !isEqual(verdict, conclude(knowledge, before)) };
    },
    openChat: (evidence, voice) => ({
      ...openConversation(speak(voice), evidence),
      revised: false,
    }),
    async chat(before, message, voice) {
      const earlier = conclude(knowledge, before);
      const spoken = await converse(speak(voice), reader, before, earlier, message);
      return { ...spoken, revised: !isEqual(spoken.verdict, earlier) };
    },

    present: (verdict, voice) => presentVerdict(speak(voice), verdict),
    presentRejection: (reason, locale) => ({
      message: speakIn(locale).say(`rejected.${reason}.message`),
      tips: speakIn(locale).sayAll(`rejected.${reason}.tips`),
    }),
    presentChat: (evidence, voice) => ({
      question: evidence.pending ? presentQuestion(speak(voice), evidence.pending) : null,
      facts: takenFacts(speak(voice), evidence),
    }),
    damageRecord: (evidence, verdict, details, voice) =>
      damageRecord(speak(voice), evidence, verdict, details),
    catalogue: (locale) =>
      LABELS.map((label) => {
        const cause = label === 'uncertain' ? null : knowledge.cause(label);
        return {
          label,
          name: speakIn(locale).name(label),
          category: cause?.category ?? null,
          aliases: cause?.aliases[locale] ?? [],
        };
      }),
    nameOf: (cause, locale) => speakIn(locale).name(cause),
  };
}
