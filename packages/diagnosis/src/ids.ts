import { CAUSES, SUSPECTS } from '@potato/core';

/** Everything that competes to explain a case. Each has one file in the knowledge base. */
export const CAUSE_IDS = [...CAUSES, 'healthy', ...SUSPECTS] as const;
export type CauseId = (typeof CAUSE_IDS)[number];

/** A key of a file in `data/facts`; the knowledge base checks each use when it loads. */
export type FactId = string;

export type CauseShares = Partial<Record<CauseId, number>>;
