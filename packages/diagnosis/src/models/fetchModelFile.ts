import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { appendFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { ensureFile } from './ensureFile.ts';

/** A run of bytes in a file on the model hub; for a whole file, `offset` is 0. */
export const hubFileSchema = z.object({
  repo: z.string(),
  revision: z.string().length(40),
  file: z.string(),
  offset: z.int().nonnegative(),
  bytes: z.int().positive(),
  sha256: z.string().length(64),
  /** Its name in the model folder. New bytes need a new name. */
  saveAs: z.string(),
});
export type HubFile = z.infer<typeof hubFileSchema>;

export interface DownloadProgress {
  file: string;
  received: number;
  total: number;
}

export interface ModelOptions {
  modelDir: string;
  onProgress?: (progress: DownloadProgress) => void;
}

const FRUITLESS_TRIES = 4;
const FIRST_PAUSE_MS = 250;

const sizeOf = async (path: string): Promise<number> => (await stat(path)).size;

function hubUrl({ repo, revision, file }: HubFile): string {
  const endpoint = (process.env.HF_ENDPOINT || 'https://huggingface.co').replace(/\/+$/, '');
  return `${endpoint}/${repo}/resolve/${revision}/${file}`;
}

async function appendRest(wanted: HubFile, path: string, { onProgress }: ModelOptions) {
  let received = await sizeOf(path);
  const [start, end] = [wanted.offset + received, wanted.offset + wanted.bytes];
  const response = await fetch(hubUrl(wanted), { headers: { range: `bytes=${start}-${end - 1}` } });
  const body: AsyncIterable<Uint8Array> | null = response.body;
  if (!response.ok || !body) throw new Error(`the server answered ${response.status}`);

  async function* wantedPart(chunks: AsyncIterable<Uint8Array>) {
    // A mirror may ignore the range and send the whole file.
    let position = response.status === 206 ? start : 0;
    for await (const chunk of chunks) {
      const part = chunk.subarray(Math.max(start - position, 0), end - position);
      position += chunk.length;
      received += part.length;
      yield part;
      onProgress?.({ file: wanted.saveAs, received, total: wanted.bytes });
      if (position >= end) return;
    }
    throw new Error('the download was cut off');
  }
  await writeFile(path, wantedPart(body), { flag: 'a' });
}

async function download(wanted: HubFile, path: string, options: ModelOptions): Promise<void> {
  await appendFile(path, '');
  let fruitless = 0;
  for (let size = await sizeOf(path); size < wanted.bytes; size = await sizeOf(path)) {
    await appendRest(wanted, path, options).catch(async (error: unknown) => {
      fruitless = (await sizeOf(path)) > size ? 0 : fruitless + 1;
      if (fruitless >= FRUITLESS_TRIES) throw error;
      await sleep(FIRST_PAUSE_MS * 2 ** fruitless);
    });
  }
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  if (hash.digest('hex') === wanted.sha256) return;
  await rm(path);
  throw new Error('its SHA-256 is not the expected one');
}

/** The file's path in the model folder. Needs no network once the file is there. */
export function fetchModelFile(wanted: HubFile, options: ModelOptions): Promise<string> {
  return ensureFile(join(options.modelDir, wanted.saveAs), (temporary) =>
    download(wanted, temporary, options).catch((cause: unknown) => {
      const reason = cause instanceof Error ? cause.message : String(cause);
      throw new Error(
        `Could not download ${hubUrl(wanted)}: ${reason}. Check the connection, set HF_ENDPOINT ` +
          'to a mirror, or set MODEL_DIR to a filled folder.',
        { cause },
      );
    }),
  );
}
