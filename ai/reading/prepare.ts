// Encodes the corpus with the code that ships, for train.py.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { LOCALES } from '@potato/core';
import { z } from 'zod';
import { loadKnowledge } from '../../packages/diagnosis/src/knowledge/knowledge.ts';
import { readData } from '../../packages/diagnosis/src/knowledge/readData.ts';
import {
  fetchModelFile,
  hubFileSchema,
} from '../../packages/diagnosis/src/models/fetchModelFile.ts';
import { resolveModelDir } from '../../packages/diagnosis/src/models/modelDir.ts';
import { loadTextEncoder } from '../../packages/diagnosis/src/reading/encodeText.ts';
import { gloss } from '../../packages/diagnosis/src/reading/gloss.ts';
import { normalise } from '../../packages/diagnosis/src/reading/normalise.ts';
import { INTENTS } from '../../packages/diagnosis/src/reading/reading.ts';
import { readCorpus, type CorpusLine } from './corpus.ts';

const HELD_OUT_ONE_IN = 25;
const WORDS_PER_TYPO = 9;

const knowledge = loadKnowledge();
const { tokenizer } = readData(
  'models/reading/reader.json',
  z.object({ tokenizer: hubFileSchema }),
);
const encode = await loadTextEncoder(
  await fetchModelFile(tokenizer, { modelDir: resolveModelDir() }),
);

/** Growers echo the app's own words, and those also show each fact in every language. */
const knowledgeLines = LOCALES.flatMap((locale): CorpusLine[] =>
  [...knowledge.facts.values()].flatMap(({ id, present, absent }) => [
    { causes: [], labels: [id], text: present[locale] },
    { causes: [], labels: [`-${id}`], text: absent[locale] },
  ]),
).map((line) => ({ ...line, text: line.text.replace(/[{}]/g, '') }));

/** The line as if dictated or thumbed in: no punctuation, and a letter lost here and there. */
const careless = (text: string): string =>
  text.replace(/[.,!?।]( |$)/g, '$1').replace(/\p{L}{5,}/gu, (word, at: number) => {
    const dice = crc32(`${at}${text}`);
    const lost = 1 + ((dice >>> 8) % (word.length - 1));
    return dice % WORDS_PER_TYPO === 0 ? word.slice(0, lost) + word.slice(lost + 1) : word;
  });

const encodeLine = ({ causes, labels, text }: CorpusLine, heldOut: boolean) => ({
  causes,
  labels,
  heldOut,
  versions: [text, careless(text)].map((version) => encode(gloss(normalise(version)))),
});

const folder = join(import.meta.dirname, '../../.cache/reading');
mkdirSync(folder, { recursive: true });
writeFileSync(
  join(folder, 'corpus.json'),
  JSON.stringify({
    facts: [...knowledge.facts.keys()],
    implies: Object.fromEntries(
      [...knowledge.facts.values()].map(({ id, implies }) => [id, implies]),
    ),
    intents: INTENTS,
    causes: knowledge.causes.map(({ id }) => id),
    lines: [
      ...readCorpus().map((line) => encodeLine(line, crc32(line.text) % HELD_OUT_ONE_IN === 0)),
      ...knowledgeLines.map((line) => encodeLine(line, false)),
    ],
  }),
);
