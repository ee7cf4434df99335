import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { RejectReason, Scope } from '@potato/core';
import { z } from 'zod';
import { dataPath } from '../../packages/diagnosis/src/dataFolder.ts';
import { loadKnowledge } from '../../packages/diagnosis/src/knowledge/knowledge.ts';
import { ensureFile } from '../../packages/diagnosis/src/models/ensureFile.ts';
import { resolveModelDir } from '../../packages/diagnosis/src/models/modelDir.ts';
import { openModel, type ModelOutputs } from '../../packages/diagnosis/src/models/openModel.ts';
import { decodePhoto } from '../../packages/diagnosis/src/photos/decodePhoto.ts';
import { createSeer } from '../../packages/diagnosis/src/seeing/createSeer.ts';
import {
  ENCODER_GRAPH,
  loadEncoder,
  toView,
  VIEW_SIDE,
  type Encoder,
} from '../../packages/diagnosis/src/seeing/encoder.ts';
import { loadHead } from '../../packages/diagnosis/src/seeing/head.ts';
import type { Sight } from '../../packages/diagnosis/src/seeing/sight.ts';
import { conclude } from '../../packages/diagnosis/src/weighing/conclude.ts';
import { startCase } from '../../packages/diagnosis/src/weighing/evidence.ts';
import type { Photo } from '../seeing/manifest.ts';

export interface Answer {
  /** The findings, best first, or the one reason for a refusal. */
  labels: string[];
  refused: RejectReason | null;
  confidence: number;
  sight?: Sight;
}
export type Judge = (photo: Buffer, scope: Scope) => Promise<Answer>;

export const EVALUATION_CACHE = join(import.meta.dirname, '../../.cache/seeing/evaluation');
const evaluated = (name: string) => dataPath('models/seeing/evaluation', name);

/** The shipped encoder, remembering each view, so that only the first evaluation is slow. */
export async function rememberingEncoder(): Promise<Encoder> {
  const encode = await loadEncoder({ modelDir: resolveModelDir() });
  const graph = await readFile(ENCODER_GRAPH);
  return async (view) => {
    const name = createHash('sha256').update(graph).update(view.data).digest('hex');
    const path = await ensureFile(join(EVALUATION_CACHE, name), async (temporary) =>
      writeFile(temporary, serialize(await encode(view))),
    );
    return deserialize(await readFile(path)) as ModelOutputs;
  };
}

/** The shipped gate, views and engine, around the twin head that never saw the test photos. */
export async function productJudge(encode: Encoder): Promise<Judge> {
  const seer = createSeer(encode, await loadHead(evaluated('twin')));
  const knowledge = loadKnowledge();
  return async (photo, scope) => {
    const look = await seer.see(photo, scope);
    if (!look.evaluable)
      return { labels: [look.rejectReason], refused: look.rejectReason, confidence: 0 };
    const { findings } = conclude(knowledge, startCase({ scope, sight: look.sight }));
    const confidence = (findings[0]?.confidence ?? 0) / 100;
    return {
      labels: findings.map(({ label }) => label),
      refused: null,
      confidence,
      sight: look.sight,
    };
  };
}

/** One linear layer on the embedding. A vague label is read as the first answer that it accepts. */
export async function baselineJudge(encode: Encoder, photos: Photo[]): Promise<Judge> {
  const names: unknown = JSON.parse(await readFile(evaluated('baseline.json'), 'utf8'));
  const answers = z
    .object({ labels: z.array(z.string()) })
    .parse(names)
    .labels.map((label) => photos.find((photo) => photo.label === label)?.accept[0] ?? label);
  const run = await openModel(evaluated('baseline.onnx'), 1);
  return async (photo) => {
    const { pooled = new Float32Array() } = await encode(
      await toView(await decodePhoto(photo, 2 * VIEW_SIDE)),
    );
    const { labels: shares } = await run({
      features: { type: 'float32', data: pooled, dims: [1, pooled.length] },
    });
    const ranked = answers
      .map((label, at) => ({ label, share: shares?.[at] ?? 0 }))
      .sort((one, other) => other.share - one.share);
    const labels = [...new Set(ranked.map(({ label }) => label))].slice(0, 3);
    const refused = labels[0] === 'not_potato' ? 'not_potato' : null;
    return { labels: refused ? [refused] : labels, refused, confidence: ranked[0]?.share ?? 0 };
  };
}
