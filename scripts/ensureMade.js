import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

const STAMPS = join(ROOT, 'node_modules/.cache/potato-diagnosis');
const NOT_SOURCE = /^(\..*|node_modules|dist|testing)$|\.(test\.tsx?|md|tsbuildinfo)$/;

/**
 * @typedef {object} Step
 * @property {string} doing What to tell the user while it runs.
 * @property {string[]} sources Files and folders, from the root of the checkout.
 * @property {string} result A file that it makes.
 * @property {() => void} make
 */

/**
 * @param {string} path
 * @returns {string[]}
 */
function sourceFiles(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(join(path, name)));
}

/** @param {string[]} sources */
function fingerprintOf(sources) {
  const hash = createHash('sha256');
  for (const path of sources.flatMap(sourceFiles)) {
    hash.update(path).update(readFileSync(join(ROOT, path)));
  }
  return hash.digest('hex');
}

/**
 * Runs a step unless it has already run to its end on these very sources.
 * @param {string} name
 * @param {Step} step
 */
export function ensureMade(name, { doing, sources, result, make }) {
  const stamp = join(STAMPS, name);
  const fingerprint = fingerprintOf(sources);
  const madeFrom = existsSync(stamp) && readFileSync(stamp, 'utf8');
  if (madeFrom === fingerprint && existsSync(join(ROOT, result))) return;
  console.error(`${doing}…`);
  rmSync(stamp, { force: true });
  make();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, fingerprint);
}
