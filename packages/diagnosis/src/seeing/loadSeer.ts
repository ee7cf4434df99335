import { dataPath } from '../dataFolder.ts';
import type { ModelOptions } from '../models/fetchModelFile.ts';
import { createSeer } from './createSeer.ts';
import { loadEncoder } from './encoder.ts';
import { loadHead } from './head.ts';
import type { Seer } from './sight.ts';

/** Fetches the encoder's weights first if `modelDir` lacks them. */
export async function loadSeer(options: ModelOptions): Promise<Seer> {
  const [encode, head] = await Promise.all([
    loadEncoder(options),
    loadHead(dataPath('models/seeing/head')),
  ]);
  return createSeer(encode, head);
}
