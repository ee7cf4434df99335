import { once } from 'es-toolkit';
import { createDiagnoser } from './createDiagnoser.ts';
import type { Diagnoser } from './diagnoser.ts';
import { loadKnowledge } from './knowledge/knowledge.ts';
import type { ModelOptions } from './models/fetchModelFile.ts';
import { loadReader } from './reading/loadReader.ts';
import { loadSeer } from './seeing/loadSeer.ts';

export interface DiagnoserOptions extends ModelOptions {
  /** Leaves the chat's model unfetched until a message needs it. */
  photosOnly?: boolean;
}

export async function loadDiagnoser({
  photosOnly = false,
  ...options
}: DiagnoserOptions): Promise<Diagnoser> {
  const knowledge = loadKnowledge();
  const reader = once(() => loadReader(knowledge, options));
  const [seer] = await Promise.all([loadSeer(options), photosOnly || reader()]);
  return createDiagnoser(knowledge, seer, {
    read: async (text, pending) => (await reader()).read(text, pending),
  });
}
