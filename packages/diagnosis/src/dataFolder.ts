import { join } from 'node:path';

/** The bundled command lies as deep in the package as this file, so one path serves both. */
export const dataPath = (...parts: string[]): string =>
  join(import.meta.dirname, '../../../data', ...parts);
