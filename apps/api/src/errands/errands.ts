import { checkAllFields } from '../alerts/checkAllFields.ts';
import type { Backend } from '../context.ts';
import { grantOperator, grantPro } from '../users/grants.ts';

/** What commands can do to the stored data. Each takes plain JSON, and resolves to a line to print. */
const ERRANDS = { checkAllFields, grantOperator, grantPro };

type ErrandName = keyof typeof ERRANDS;
type ErrandInput<Name extends ErrandName> = Parameters<(typeof ERRANDS)[Name]>[1];

export interface Errand<Name extends ErrandName = ErrandName> {
  name: Name;
  input: ErrandInput<Name>;
}

export function doErrand(backend: Backend, { name, input }: Errand): Promise<string> {
  const errand: (backend: Backend, input: never) => Promise<string> = ERRANDS[name];
  return errand(backend, input as never);
}
