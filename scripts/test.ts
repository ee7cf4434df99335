// Runs every test suite that this machine can, and says what it left out. With --complete it also
// tries the installed package, and leaving anything out is a failure.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, sep } from 'node:path';
import { parseArgs } from 'node:util';
import { findChromium } from '../e2e/support/chromium.ts';
import { sharedMissing } from '../testing/shared.ts';
import { ROOT, runNode } from './run.js';
import { reportSchema, tally, type SuiteRun } from './tally.ts';

interface Suite {
  title: string;
  command: string[];
  env?: NodeJS.ProcessEnv;
  isLeftOut?: boolean;
}

const { complete } = parseArgs({ options: { complete: { type: 'boolean' } } }).values;
const { TEST_DATABASE_URL } = process.env;
const chromiumMissing = !findChromium();

const vitest = (...args: string[]) => [
  'node_modules/vitest/vitest.mjs',
  'run',
  '--reporter=default',
  '--reporter=json',
  ...args,
];

const SUITES: Suite[] = [
  { title: 'The engine and the API', command: vitest() },
  {
    title: 'The API on PostgreSQL',
    command: vitest('apps/api/'),
    env: { TEST_DATABASE_URL },
    isLeftOut: !TEST_DATABASE_URL,
  },
  {
    title: 'The app',
    command: ['node_modules/jest/bin/jest.js', '--projects=apps/mobile', '--json'],
  },
  {
    title: 'The app in a browser',
    command: vitest('--config=e2e/vitest.config.ts'),
    isLeftOut: chromiumMissing,
  },
  {
    title: 'The installed package',
    command: vitest('--config=scripts/install/vitest.config.ts'),
    isLeftOut: !complete,
  },
];

const gaps = [
  sharedMissing && 'The tests on research photos and weather were skipped: ../shared is missing.',
  chromiumMissing && 'The browser tests were skipped: Chromium or Chrome is not on PATH.',
  !TEST_DATABASE_URL && 'The tests on PostgreSQL were skipped: TEST_DATABASE_URL is not set.',
].filter((gap) => gap !== false);

function runSuite({ title, command, env }: Suite): SuiteRun {
  console.log(`\n=== ${title}`);
  const folder = mkdtempSync(join(tmpdir(), 'potato-report-'));
  const path = join(folder, 'report.json');
  const { status } = spawnSync(process.execPath, [...command, `--outputFile=${path}`], {
    cwd: ROOT,
    env: { ...process.env, TEST_DATABASE_URL: '', ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const report = existsSync(path)
    ? reportSchema.parse(JSON.parse(readFileSync(path, 'utf8')))
    : undefined;
  rmSync(folder, { recursive: true });
  return { title, succeeded: status === 0, report };
}

function list(heading: string, ids: string[]): void {
  for (const id of ids) console.log(`${heading} ${id.replace(ROOT + sep, '')}`);
}

if (!chromiumMissing) runNode(['scripts/prepare.js', 'web']);
runNode(['--import=tsx', 'scripts/fetchModels.ts']);
const { passed, failed, skipped } = tally(SUITES.filter((one) => !one.isLeftOut).map(runSuite));

console.log();
list('FAILED', failed);
if (complete) list('NOT RUN', skipped);
for (const gap of gaps) console.log(gap);
const skips = skipped.length > 0 ? `, ${skipped.length} skipped` : '';
console.log(`${passed.length} passed, ${failed.length} failed${skips}`);
if (failed.length > 0 || (complete && skipped.length + gaps.length > 0)) process.exitCode = 1;
