import { degreesIn, type Field } from '@potato/core';
import { useFormat } from '../../hooks/useFormat.ts';
import { useUser } from '../../hooks/useUser.ts';

/** A field's total in the user's units. Null when no day has counted: that is unknown, not 0. */
export function useDegreeDays({ gddTotal, gddMissingDays }: Field) {
  const { units } = useUser();
  const { number } = useFormat();
  if (gddTotal === 0 && gddMissingDays > 0) return null;
  // A sum of temperature differences takes the scale of °F, but not its offset.
  return { total: number(degreesIn(units, gddTotal) - degreesIn(units, 0), 1), units };
}
