import type { ChartDay, Label, Suspect, Urgency } from '@potato/core';
import type { CauseId, FactId } from '../ids.ts';

/** Advice that goes before a cause's own. */
export type Caution = 'mould_check' | 'flesh_check' | 'look_closer' | 'look_inside' | 'close_up';

export interface RankedCause {
  /** `uncertain` when nothing stands out enough to name. */
  cause: CauseId | 'uncertain';
  label: Label;
  suspect: Suspect | null;
  confidence: number;
  urgency: Urgency;
  /** The id of the cause's situation whose texts apply. */
  situation: string | null;
  caution: Caution | null;
}

export type WeatherNote =
  | { kind: 'cold_night' | 'mild_nights' | 'warmest_day'; celsius: number; daysAgo: number }
  | { kind: 'hot_days' | 'warm_nights'; celsius: number; days: number }
  | { kind: 'humid_spell' | 'dry_spell'; days: number }
  | { kind: 'gale'; kmh: number; daysAgo: number };

export type Reason =
  | { source: 'grower'; fact: FactId; holds: boolean }
  | { source: 'weather'; note: WeatherNote }
  | { source: 'stage' };

/** One revision of a diagnosis. Stored as JSON with ids only, so that it can be worded in any language. */
export interface Verdict {
  format: 1;
  /** One to three, best first. */
  findings: RankedCause[];
  seen: FactId[];
  inFavour: Reason[];
  against: Reason[];
  takenOn: string | null;
  chart: ChartDay[];
  questions: string[];
  extent: number | null;
}
