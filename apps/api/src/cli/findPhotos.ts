import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

const PHOTO_NAME = /\.(jpe?g|jfif|png|webp|hei[cf]|avif|tiff?|gif)$/i;
const CLUTTER = /^(\.|__MACOSX$)/;
const byName = new Intl.Collator('en', { numeric: true }).compare;

export interface Candidate {
  path: string;
  /** Named on the command line, or named like a photo. Any other file may be passed over. */
  expected: boolean;
}

async function walk(folder: string): Promise<Candidate[]> {
  const entries = await readdir(folder, { withFileTypes: true }).catch(() => null);
  // Trying it as a photo reports the trouble in its place among the results.
  if (!entries) return [{ path: folder, expected: true }];
  const nested = entries
    .filter(({ name }) => !CLUTTER.test(name))
    .sort((one, other) => byName(one.name, other.name))
    .map(async (entry) => {
      const path = join(folder, entry.name);
      if (entry.isDirectory()) return walk(path);
      const isFile = entry.isFile() || entry.isSymbolicLink();
      return isFile ? [{ path, expected: PHOTO_NAME.test(entry.name) }] : [];
    });
  return (await Promise.all(nested)).flat();
}

/** Every file in a folder is a candidate, since a photo may have the wrong extension or none. */
export async function findPhotos(paths: string[]): Promise<Candidate[]> {
  const lists = paths.map(async (path) => {
    const file = await stat(path).catch(() => null);
    return file?.isDirectory() ? walk(path) : [{ path, expected: true }];
  });
  return (await Promise.all(lists)).flat();
}
