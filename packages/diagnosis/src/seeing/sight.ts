import type { RejectReason, Scope } from '@potato/core';
import type { CauseShares, FactId } from '../ids.ts';

/** What one photo shows, before weather, stage or words are weighed. Stored as JSON. */
export interface Sight {
  /** The scope that the photo really has, whichever tile the grower chose. */
  scope: Scope;
  /** Calibrated probabilities that sum to 1; negligible causes are left out. */
  causes: CauseShares;
  /** The probability that each visible sign shows. */
  signs: Record<FactId, number>;
  /** The share of a wide view that is damaged; null for a close-up. */
  extent: number | null;
}

export type Look =
  { evaluable: true; sight: Sight } | { evaluable: false; rejectReason: RejectReason };

export interface Seer {
  /** Throws a `PhotoError` for a file that is no usable image. */
  see(photo: Buffer, scope: Scope): Promise<Look>;
}
