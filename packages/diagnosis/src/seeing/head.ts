import { readFile } from 'node:fs/promises';
import { meanBy } from 'es-toolkit';
import { z } from 'zod';
import { CAUSE_IDS, type CauseShares, type FactId } from '../ids.ts';
import { openModel, type ModelOutputs } from '../models/openModel.ts';

const FRAMING = ['not_potato', 'subject_too_small', 'tuber', 'leaf', 'plant', 'field'] as const;

/** What one view shows. Every number is a probability. */
export interface Glance {
  causes: CauseShares;
  signs: Record<FactId, number>;
  framing: Record<(typeof FRAMING)[number], number>;
}

export type Head = (features: ModelOutputs) => Promise<Glance>;

const namesSchema = z.object({
  taps: z.array(z.string()),
  causes: z.array(z.enum(CAUSE_IDS)),
  signs: z.array(z.string()),
  framing: z.array(z.enum(FRAMING)).length(FRAMING.length),
});

const named = <Name extends string>(names: Name[], values: Float32Array | undefined) =>
  Object.fromEntries(names.map((name, at) => [name, values?.[at] ?? 0])) as Record<Name, number>;

/** `stem` names the graph (.onnx) and the names of its inputs and outputs (.json). */
export async function loadHead(stem: string): Promise<Head> {
  const names = namesSchema.parse(JSON.parse(await readFile(`${stem}.json`, 'utf8')));
  const run = await openModel(`${stem}.onnx`, 1);
  return async (features) => {
    const data = new Float32Array(names.taps.flatMap((tap) => [...(features[tap] ?? [])]));
    const outputs = await run({ features: { type: 'float32', data, dims: [1, data.length] } });
    return {
      causes: named(names.causes, outputs.causes),
      signs: named(names.signs, outputs.signs),
      framing: named(names.framing, outputs.framing),
    };
  };
}

export function averageGlances(glances: [Glance, ...Glance[]]): Glance {
  const average = <Part extends keyof Glance>(part: Part) => {
    const shares: Partial<Record<string, number>>[] = glances.map((glance) => glance[part]);
    const names = Object.keys(glances[0][part]);
    const means = names.map((name) => [name, meanBy(shares, (share) => share[name] ?? 0)]);
    return Object.fromEntries(means) as Glance[Part];
  };
  return { causes: average('causes'), signs: average('signs'), framing: average('framing') };
}

export const bestShare = ({ causes }: Glance): number => Math.max(...Object.values(causes));
