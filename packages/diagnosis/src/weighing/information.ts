import { URGENCIES, type Urgency } from '@potato/core';

/** Doubt about how urgent it is costs more than doubt about its name. */
const URGENCY_WEIGHT = 0.5;

export interface Rival {
  share: number;
  urgency: Urgency;
  /** How likely each answer is, if this is the cause. */
  chances: number[];
}

const surprise = (chance: number): number => (chance > 0 ? -chance * Math.log2(chance) : 0);

/** The doubt about the answer if the cause is one of these, times how likely that is. */
function doubtWithin(rivals: Rival[]): number {
  const total = rivals.reduce((sum, { share }) => sum + share, 0);
  const chanceOf = (answer: number) =>
    rivals.reduce((sum, { share, chances }) => sum + share * (chances[answer] ?? 0), 0) / total;
  return (
    total *
    (rivals[0]?.chances ?? []).reduce((doubt, _, answer) => doubt + surprise(chanceOf(answer)), 0)
  );
}

/** What a question is expected to tell about the cause and about its urgency, in bits. */
export function expectedGain(rivals: Rival[]): number {
  const doubt = doubtWithin(rivals);
  const removedBy = (groups: Rival[][]) =>
    groups.reduce((left, group) => left - doubtWithin(group), doubt);
  const byUrgency = URGENCIES.map((level) => rivals.filter(({ urgency }) => urgency === level));
  return removedBy(rivals.map((rival) => [rival])) + URGENCY_WEIGHT * removedBy(byUrgency);
}
