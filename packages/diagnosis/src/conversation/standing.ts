import { LOW_CONFIDENCE, type Finding } from '@potato/core';
import { presentFinding, inSentence } from '../wording/presentFinding.ts';
import type { Speaker } from '../wording/speaker.ts';
import type { RankedCause, Verdict } from '../weighing/verdict.ts';

export function leaderOf({ findings: [first] }: Verdict): RankedCause {
  if (!first) throw new Error('A verdict has at least one finding');
  return first;
}

export const leadingFinding = (speaker: Speaker, verdict: Verdict): Finding =>
  presentFinding(speaker, leaderOf(verdict), verdict.findings);

export const mention = (speaker: Speaker, cause: RankedCause['cause']): string =>
  cause === 'healthy' ? speaker.say('chat.healthy') : inSentence(speaker.name(cause));

/** Such as "late blight (62%)". */
export const mentionWithConfidence = (
  speaker: Speaker,
  { cause, confidence }: RankedCause,
): string => `${mention(speaker, cause)} (${confidence}%)`;

export const isGuess = ({ confidence }: RankedCause): boolean => confidence < LOW_CONFIDENCE;
