import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { clientOf, outcomeOf, signIn } from '../../apps/api/testing/client.ts';
import { startMailbox } from '../../apps/api/testing/mailbox.ts';
import { BLIGHT_PHOTO_PATH, blightPhoto, sharedMissing } from '../../apps/api/testing/samples.ts';
import { seedField } from '../../apps/api/testing/seed.ts';
import { ROOT } from '../run.js';

const HEIC_PHOTO_PATH = join(ROOT, 'packages/diagnosis/src/photos/testing/quarters.heic');
const BUILD_TOOLS = ['python', 'python3', 'cc', 'gcc', 'c++', 'g++', 'make', 'cmake'];

const scratch = await mkdtemp(join(tmpdir(), 'potato-install-'));
afterAll(() => rm(scratch, { recursive: true }));

/** A user's shell: nothing of this checkout's npm settings or tools, and no working build tools. */
async function usersEnvironment() {
  const broken = join(scratch, 'broken-tools');
  await mkdir(broken);
  for (const tool of BUILD_TOOLS) {
    await writeFile(join(broken, tool), '#!/bin/sh\nexit 127\n', { mode: 0o755 });
  }
  const ours = /^(npm_(?!config_(registry|cafile|cache|userconfig)$)|NODE_(ENV|PATH)$|VITEST)/;
  const folders = process.env.PATH!.split(delimiter).filter((one) => !one.includes('node_modules'));
  return {
    ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !ours.test(name))),
    PATH: [broken, ...folders].join(delimiter),
  };
}
const env = await usersEnvironment();
const run = (cwd: string, file: string, ...args: string[]) =>
  promisify(execFile)(file, args, { cwd, env, maxBuffer: Infinity });

const SOURCES = {
  async 'npm pack'() {
    const { stdout } = await run(ROOT, 'npm', 'pack', '--json', `--pack-destination=${scratch}`);
    return join(scratch, JSON.parse(stdout)[0].filename);
  },
  // This installs the last commit, not the working tree.
  'a git URL': async () => `git+${pathToFileURL(ROOT)}`,
};

describe.skipIf(sharedMissing).each(Object.entries(SOURCES))('installed from %s', (_, source) => {
  let folder: string;
  let command: string;

  beforeAll(async () => {
    folder = await mkdtemp(join(scratch, 'empty-'));
    command = join(folder, 'node_modules/.bin/potato-diagnosis');
    await run(folder, 'npm', 'install', '--no-audit', `--prefix=${folder}`, await source());
  });

  it('has no install script that could compile or download, and no CUDA', async () => {
    const { packages } = JSON.parse(await readFile(join(folder, 'package-lock.json'), 'utf8'));
    expect(Object.keys(packages).filter((name) => packages[name].hasInstallScript)).toEqual([]);
    const files = await readdir(join(folder, 'node_modules'), { recursive: true });
    expect(files.filter((name) => name.endsWith('onnxruntime_binding.node'))).not.toEqual([]);
    expect(files.filter((name) => /cuda|tensorrt/i.test(name))).toEqual([]);
  });

  it('diagnoses a JPEG and reads a HEIC', async () => {
    const args = ['diagnose', BLIGHT_PHOTO_PATH, HEIC_PHOTO_PATH, '--json'];
    const lines = (await run(folder, command, ...args)).stdout.trimEnd().split('\n');
    const [blight, heic] = lines.map((line) => JSON.parse(line));
    expect(blight.findings[0]).toMatchObject({ label: 'late_blight', urgency: 'URGENT' });
    expect(heic).toHaveProperty('evaluable');
  });

  it('serves the web app and the API', async () => {
    const mailbox = await startMailbox();
    const settings = { PORT: '0', SMTP_URL: mailbox.url, WEATHER_URL: 'off', DATABASE_URL: '' };
    const server = spawn(command, ['serve'], { cwd: folder, env: { ...env, ...settings } });
    const ended = once(server, 'close');
    onTestFinished(async () => {
      server.kill('SIGKILL');
      await Promise.all([ended, mailbox.stop()]);
    });
    let log = '';
    server.stderr.on('data', (text) => (log += text));
    const url = await Promise.race([
      vi.waitUntil(() => /http:\/\/127\.0\.0\.1:\d+/.exec(log)?.[0], 240_000),
      ended.then(() => Promise.reject(new Error(log))),
    ]);

    const browser = clientOf(url);
    const scriptPath = /<script src="([^"]+)"/.exec(`${(await browser.get('/')).body}`)![1]!;
    const script = `${(await browser.get(scriptPath)).body}`;
    const fontPath = /"(\/assets\/[^"]+\.ttf)"/.exec(script)![1]!;
    expect((await browser.get(fontPath)).status).toBe(200);
    expect((await browser.get('/openapi.json')).body.paths).toHaveProperty(['/analyses']);

    const grower = await signIn(url, mailbox);
    expect((await grower.get('/geo/search?q=Agra')).body.items[0].label).toContain('Agra');
    const upload = await grower.upload(blightPhoto(), { fieldId: await seedField(grower) });
    const analysis = await outcomeOf(grower, upload);
    expect(analysis.findings[0].label).toBe('late_blight');
    const chat = (await grower.post(`/analyses/${analysis.id}/conversations`)).body;
    const message = await grower.post(`/conversations/${chat.id}/messages`, { text: 'It rained.' });
    expect(message.body.reply.text).toMatch(/\w/);

    server.kill('SIGTERM');
    expect((await ended)[0]).toBe(0);
    expect(log).not.toMatch(/"level":50/);
  });
});
