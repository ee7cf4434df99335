import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/**
 * Runs Node in the checkout and throws if it fails. Its output goes to standard error, because
 * callers of `npm pack` and of the command read standard output.
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} [env]
 */
export function runNode(args, env = {}) {
  const { status } = spawnSync(process.execPath, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (status !== 0) throw new Error(`This failed: node ${args.join(' ')}`);
}

/**
 * Runs the npm that started this script, which needs no shell on Windows.
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} [env]
 */
export function runNpm(args, env) {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Start this script with "npm run".');
  // Options given to the outer npm arrive in the environment, and are not meant for this one.
  runNode([npm, `--prefix=${ROOT}`, '--no-global', '--no-dry-run', '--no-json', ...args], env);
}
