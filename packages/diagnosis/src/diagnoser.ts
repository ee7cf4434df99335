import type {
  Answer,
  CatalogueEntry,
  DamageRecord,
  Diagnosis,
  Locale,
  MessageInput,
  Question,
  RejectReason,
  TakenFact,
} from '@potato/core';
import type { Seer } from './seeing/sight.ts';
import type { CaseStart, Evidence } from './weighing/evidence.ts';
import type { Verdict } from './weighing/verdict.ts';
import type { CauseId } from './ids.ts';
import type { RecordDetails } from './wording/damageRecord.ts';
import type { Voice } from './wording/voice.ts';

export interface Turn {
  evidence: Evidence;
  verdict: Verdict;
  /** Whether the verdict differs from the one before, and so is a new revision. */
  revised: boolean;
}

export interface ChatTurn extends Turn {
  reply: string;
}

/** Everything that the API and the command need. Only `see` and `chat` run a model; the rest is pure. */
export interface Diagnoser extends Seer {
  startCase(start: CaseStart): Evidence;
  conclude(evidence: Evidence): Verdict;
  /** Takes a tapped answer on Result. Throws an `UnknownAnswerError` for an unknown question or value. */
  answer(evidence: Evidence, answer: Answer): Turn;
  /** The assistant's opening. Store the evidence that it returns: it holds the pending question. */
  openChat(evidence: Evidence, voice: Voice): ChatTurn;
  chat(evidence: Evidence, message: MessageInput, voice: Voice): Promise<ChatTurn>;

  present(verdict: Verdict, voice: Voice): Diagnosis;
  presentRejection(reason: RejectReason, locale: Locale): { message: string; tips: string[] };
  presentChat(evidence: Evidence, voice: Voice): { question: Question | null; facts: TakenFact[] };
  damageRecord(
    evidence: Evidence,
    verdict: Verdict,
    details: RecordDetails,
    voice: Voice,
  ): DamageRecord;
  catalogue(locale: Locale): CatalogueEntry[];
  /** The name that users see for a cause or a suspect. */
  nameOf(cause: CauseId | 'uncertain', locale: Locale): string;
}
