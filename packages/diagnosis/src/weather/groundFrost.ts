/** A logistic curve fitted by `ai/evaluation/frost.ts` to De Bilt, April to October, 2010 to 2014. */
export const GROUND_FROST_CURVE = { midpoint: 2.5, steepness: 1.9 };

/** The chance that it froze at leaf height, from the air minimum in °C. */
export function groundFrostChance(tMin: number, curve = GROUND_FROST_CURVE): number {
  return 1 / (1 + Math.exp(curve.steepness * (tMin - curve.midpoint)));
}
