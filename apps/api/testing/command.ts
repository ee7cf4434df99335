import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { pathToFileURL } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import { apiPath } from '../src/paths.ts';

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
const UNSET = { DATABASE_URL: '', SMTP_URL: '', WEATHER_URL: '', HOST: '', LOG_LEVEL: '' };

type Env = Record<string, string>;

/** Starts the real command as a process of its own, which ends with the test at the latest. */
export function startCommand(args: string[], env: Env = {}) {
  const child = spawn(process.execPath, ['--import', TSX, apiPath('src/cli/main.ts'), ...args], {
    cwd: tmpdir(),
    env: { ...process.env, ...UNSET, ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  const signal = (name: NodeJS.Signals) => (child.kill(name), ended);
  onTestFinished(async () => void (await signal('SIGKILL')));
  return { output, ended, signal };
}

export const runCommand = (args: string[], env?: Env) => startCommand(args, env).ended;

export async function startServerProcess(env: Env, command = 'serve') {
  const started = startCommand([command], { PORT: '0', WEATHER_URL: 'off', ...env });
  const url = await Promise.race([
    vi.waitUntil(() => /http:\/\/127\.0\.0\.1:\d+/.exec(started.output.stderr)?.[0], 120_000),
    started.ended.then(({ stderr }) => Promise.reject(new Error(stderr))),
  ]);
  return { ...started, url };
}
