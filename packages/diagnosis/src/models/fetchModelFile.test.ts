import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { fetchModelFile } from './fetchModelFile.ts';

const whole = randomBytes(300_000);
const part = whole.subarray(1000, 201_000);
const wanted = {
  repo: 'maker/model',
  revision: 'a'.repeat(40),
  file: 'model.safetensors',
  offset: 1000,
  bytes: part.length,
  sha256: createHash('sha256').update(part).digest('hex'),
  saveAs: 'weights.bin',
};

let modelDir: string;
let requests: string[];
let answer: (response: ServerResponse, range: Buffer) => void;

const hub = createServer((request, response) => {
  requests.push(`${request.url} ${request.headers.range}`);
  const [first, last] = request.headers.range.slice('bytes='.length).split('-').map(Number);
  answer(response, whole.subarray(first, last + 1));
});

beforeEach(async () => {
  modelDir = await mkdtemp(join(tmpdir(), 'models-'));
  requests = [];
  answer = (response, range) => response.writeHead(206).end(range);
  await once(hub.listen(0, '127.0.0.1'), 'listening');
  vi.stubEnv('HF_ENDPOINT', `http://127.0.0.1:${(hub.address() as AddressInfo).port}/`);
});

afterEach(async () => {
  hub.close().closeAllConnections();
  vi.unstubAllEnvs();
  await rm(modelDir, { recursive: true });
});

async function expectDownload(onProgress?: () => void) {
  const path = await fetchModelFile(wanted, { modelDir, onProgress });
  expect(part.equals(await readFile(path))).toBe(true);
}

it('fetches the pinned range once, and reports progress', async () => {
  const onProgress = vi.fn();
  await expectDownload(onProgress);
  await expectDownload();
  expect(requests).toEqual([
    `/maker/model/resolve/${wanted.revision}/model.safetensors bytes=1000-200999`,
  ]);
  const total = part.length;
  expect(onProgress).toHaveBeenLastCalledWith({ file: 'weights.bin', received: total, total });
  expect(await readdir(modelDir)).toEqual(['weights.bin']);
});

it('goes on from where a download was cut off', async () => {
  answer = (response, range) => {
    response.writeHead(206, { 'content-length': range.length });
    if (requests.length > 1) response.end(range);
    else response.write(range.subarray(0, 50_000));
    onProgress.mockImplementationOnce(() => requests.length === 1 && response.destroy());
  };
  const onProgress = vi.fn();
  await expectDownload(onProgress);
  expect(requests).toHaveLength(2);
  expect(requests[1]).not.toContain('bytes=1000-');
});

it('goes on from what a killed process left', async () => {
  await writeFile(join(modelDir, 'weights.bin.part'), part.subarray(0, 500));
  await expectDownload();
  expect(requests[0]).toContain('bytes=1500-');
});

it('copes with a mirror that ignores the range', async () => {
  answer = (response) => response.end(whole);
  await expectDownload();
});

it('downloads once for two callers', async () => {
  await Promise.all([expectDownload(), expectDownload()]);
  expect(requests).toHaveLength(1);
});

it('keeps nothing of wrong bytes', async () => {
  answer = (response, range) => response.writeHead(206).end(Buffer.alloc(range.length));
  await expect(fetchModelFile(wanted, { modelDir })).rejects.toThrow(/SHA-256/);
  expect(await readdir(modelDir)).toEqual([]);
});

it('says what to do when the hub keeps failing', { timeout: 20_000 }, async () => {
  answer = (response) => response.writeHead(503).end();
  await expect(fetchModelFile(wanted, { modelDir })).rejects.toThrow(/503.*HF_ENDPOINT.*MODEL_DIR/);
});
