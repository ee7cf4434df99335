import type { Scope, Stage } from '@potato/core';
import type { CauseId, CauseShares, FactId } from '../ids.ts';
import type { Part } from '../knowledge/knowledge.schema.ts';
import type { Sight } from '../seeing/sight.ts';

/** One day of the field's weather. A reading that is null or left out is unknown. */
export interface PastDay {
  /** 0 is the day of the photo. */
  daysAgo: number;
  tMin?: number | null;
  tMax?: number | null;
  humidityAvg?: number | null;
  precipMm?: number | null;
  windMaxKmh?: number | null;
  /** Where the wind came from, in degrees. */
  windDirection?: number | null;
}

export interface CaseStart {
  scope: Scope;
  /** Null when there is no photo. */
  sight: Sight | null;
  stage?: Stage | null;
  /** The day of the photo in the field's time zone, as YYYY-MM-DD. */
  takenOn?: string | null;
  /** Up to 45 days, in any order. */
  weather?: PastDay[];
  /** The weather is that of the centre of a whole state. */
  coarseLocation?: boolean;
}

export interface Statement {
  value: 'yes' | 'no' | 'unknown';
  /** 1 for a tap; less for words that were doubtful or hard to read. */
  certainty: number;
  /** The grower brought it up or picked it from a list, rather than agreeing to it. */
  volunteered?: boolean;
  /** For a choice question, whose own value stays unknown: the option that was picked. */
  chosen?: string;
  /** The temperature and the day, where the grower gave them. */
  celsius?: number;
  daysAgo?: number;
}

/** What one message suggests as a whole, beyond the facts read from it. */
export interface Impression {
  /** The same words give the same key, and so count once. */
  key: string;
  causes: CauseShares;
  /** The facts read from the message. Correcting one weakens the impression. */
  facts: Record<FactId, 'yes' | 'no'>;
}

/** All that is known about a case. Stored as JSON, so a change of shape needs a new `format`. */
export interface Evidence extends Required<CaseStart> {
  format: 1;
  statements: Record<FactId, Statement>;
  impressions: Impression[];
  /** The cause that the grower suspects. */
  guess: CauseId | null;
  /** The questions that the chat has put, oldest first. */
  asked: string[];
  pending: string | null;
  /** Questions that a chip asked for, to be put before any other. */
  followUps: string[];
}

export function startCase(start: CaseStart): Evidence {
  return {
    format: 1,
    scope: start.sight?.scope ?? start.scope,
    sight: start.sight,
    stage: start.stage ?? null,
    takenOn: start.takenOn ?? null,
    weather: start.weather ?? [],
    coarseLocation: start.coarseLocation ?? false,
    statements: {},
    impressions: [],
    guess: null,
    asked: [],
    pending: null,
    followUps: [],
  };
}

export const partOf = ({ scope }: Evidence): Part => (scope === 'tuber' ? 'tuber' : 'foliage');

/** Below this a statement still counts a little, but the fact stays open and may be asked. */
export const FIRM = 0.6;

export function firmAnswer({ statements }: Evidence, fact: FactId): 'yes' | 'no' | null {
  const statement = statements[fact];
  return statement && statement.value !== 'unknown' && statement.certainty >= FIRM
    ? statement.value
    : null;
}

const CLEARLY_SEEN = 0.7;

/** The signs that the photo clearly shows, clearest first. */
export function seenSigns({ sight }: Evidence): FactId[] {
  return Object.entries(sight?.signs ?? {})
    .filter(([, chance]) => chance >= CLEARLY_SEEN)
    .sort(([, one], [, other]) => other - one)
    .map(([sign]) => sign);
}
