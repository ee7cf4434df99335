import { readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { Tokenizer } from '@huggingface/tokenizers';
import { range } from 'es-toolkit';

/** What the two halves of the reader take in. Training reads these too, so it is made in one place. */
export interface EncodedText {
  /** Word pieces, for the pretrained half. */
  pieces: number[];
  /** For each word, `GRAMS_PER_WORD` hashed runs of letters, padded with 0, for the half that survives typos. */
  grams: number[][];
}

export const GRAMS_PER_WORD = 24;
const GRAM_BUCKETS = 32_768;

/** Letters of any script but Latin and Devanagari. Without their pieces the tokenizer loads in a third of the time. */
const OTHER_SCRIPT = /[^\P{L}a-z\p{Script=Devanagari}]/u;

interface TokenizerFile {
  model: { vocab: [piece: string, score: number][] };
  added_tokens: { id: number }[];
}

function gramsOf(word: string): number[] {
  const marked = `<${word}>`;
  const runs = [4, 3, 5].flatMap((size) =>
    range(Math.max(0, marked.length - size + 1)).map((at) => marked.slice(at, at + size)),
  );
  const hashes = [marked, ...runs].map((run) => 1 + (crc32(run) % (GRAM_BUCKETS - 1)));
  return range(GRAMS_PER_WORD).map((index) => hashes[index] ?? 0);
}

export async function loadTextEncoder(
  tokenizerPath: string,
): Promise<(glossed: string) => EncodedText> {
  const file = JSON.parse(await readFile(tokenizerPath, 'utf8')) as TokenizerFile;
  const specials = 4;
  const kept = file.model.vocab.flatMap((entry, id) =>
    id < specials || !OTHER_SCRIPT.test(entry[0]) ? [{ entry, id }] : [],
  );
  const tokenizer = new Tokenizer(
    {
      ...file,
      added_tokens: file.added_tokens.filter(({ id }) => id < specials),
      model: { ...file.model, vocab: kept.map(({ entry }) => entry) },
    },
    {},
  );
  const originalIds = Int32Array.from(kept, ({ id }) => id);
  return (glossed) => ({
    pieces: tokenizer.encode(glossed).ids.map((id) => originalIds[id] ?? 0),
    grams: (glossed.match(/[\p{L}\p{M}\d]+|[?,.।]/gu) ?? ['']).map(gramsOf),
  });
}
