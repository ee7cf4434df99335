import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { dataPath } from '../dataFolder.ts';
import { CAUSE_IDS } from '../ids.ts';
import type { Knowledge } from '../knowledge/knowledge.ts';
import { readData } from '../knowledge/readData.ts';
import { ensureFile } from '../models/ensureFile.ts';
import { fetchModelFile, hubFileSchema, type ModelOptions } from '../models/fetchModelFile.ts';
import { openModel, type ModelInput } from '../models/openModel.ts';
import { loadTextEncoder } from './encodeText.ts';
import { gloss } from './gloss.ts';
import { interpret, type Scores } from './interpret.ts';
import { withMeasures } from './measure.ts';
import { causeFinder } from './namedCause.ts';
import { normalise } from './normalise.ts';
import { doubtPala } from './pala.ts';
import { passagesOf } from './passages.ts';
import { INTENTS, type Reader } from './reading.ts';

const manifestSchema = z.object({
  weights: hubFileSchema,
  tokenizer: hubFileSchema,
  facts: z.array(z.string()),
  intents: z.array(z.enum(INTENTS)),
  causes: z.array(z.enum(CAUSE_IDS)),
});

const integers = (values: number[], dims: number[]): ModelInput => ({
  type: 'int64',
  data: BigInt64Array.from(values, BigInt),
  dims,
});

/** A graph finds the hub's weights only in its own folder. */
async function placeGraph(modelDir: string): Promise<string> {
  const graph = await readFile(dataPath('models/reading/reader.onnx'));
  const version = createHash('sha256').update(graph).digest('hex').slice(0, 12);
  return ensureFile(join(modelDir, `reader-${version}.onnx`), (temporary) =>
    writeFile(temporary, graph),
  );
}

export async function loadReader(knowledge: Knowledge, options: ModelOptions): Promise<Reader> {
  const { weights, tokenizer, ...labels } = readData('models/reading/reader.json', manifestSchema);
  const [run, encode] = await Promise.all([
    fetchModelFile(weights, options).then(async () =>
      openModel(await placeGraph(options.modelDir)),
    ),
    fetchModelFile(tokenizer, options).then(loadTextEncoder),
  ]);
  const findCause = causeFinder(knowledge);

  async function score(passage: string): Promise<Scores> {
    const { pieces, grams } = encode(gloss(passage));
    const {
      mentioned = [],
      polarity = [],
      intents = [],
      causes = [],
    } = await run({
      pieces: integers(pieces, [1, pieces.length]),
      grams: integers(grams.flat(), [1, grams.length, grams.flat().length / grams.length]),
    });
    return { mentioned, polarity, intents, causes };
  }

  return {
    async read(text, pendingQuestion) {
      const normalised = normalise(text);
      const scores = await Promise.all(passagesOf(normalised).map(score));
      const { facts, ...reading } = interpret(labels, scores, pendingQuestion);
      return doubtPala(
        { ...reading, facts: withMeasures(facts, normalised), named: findCause(normalised) },
        normalised,
      );
    },
  };
}
