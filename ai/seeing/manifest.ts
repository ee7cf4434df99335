import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SCOPES } from '@potato/core';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { sharedPath } from '../../testing/shared.ts';

const rowSchema = z.object({
  file: z.string(),
  label: z.string(),
  accept: z.string().transform((labels) => labels.split('|')),
  scope: z.enum(SCOPES),
  host: z.string(),
  source: z.string(),
  group: z.string(),
  use: z.enum(['train', 'check']),
  labelled_by: z.enum(['source', 'model']),
});
type Row = z.infer<typeof rowSchema>;

/** `test` photos are only ever reported on; `tune` photos choose prompts but train nothing. */
export type Split = 'train' | 'tune' | 'test';
export type Photo = Row & { split: Split };

/** A number from 0 to 1 that depends only on the text. */
export const draw = (text: string): number =>
  createHash('sha256').update(text).digest().readUInt32BE() / 2 ** 32;

function splitOf({ source, group, use }: Row): Split {
  if (use === 'check') return draw(source) < 0.5 ? 'test' : 'tune';
  if (source === 'holeta') return 'test';
  // PlantDoc was gathered from the web, so each of its photos is from another farm.
  return draw(group) < (source === 'plantdoc' ? 0.4 : 0.2) ? 'test' : 'train';
}

export const readManifest = (): Photo[] =>
  z
    .array(rowSchema)
    .parse(parse(readFileSync(sharedPath('photos/manifest.csv')), { columns: true }))
    .map((row) => ({ ...row, split: splitOf(row) }));

export const photoBytes = ({ file }: Pick<Photo, 'file'>): Buffer =>
  readFileSync(sharedPath('photos', file));
