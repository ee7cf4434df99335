import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { runCommand } from '../../testing/command.ts';
import { blackPhoto, BLIGHT_PHOTO_PATH, sharedMissing } from '../../testing/samples.ts';

vi.setConfig({ testTimeout: 240_000 });

let folder: string;
beforeEach(async () => void (folder = await mkdtemp(join(tmpdir(), 'potato-test-'))));
afterEach(() => rm(folder, { recursive: true }));

const jsonLines = (text: string) =>
  text
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

it.skipIf(sharedMissing)(
  'diagnoses a folder in order, past a bad file and other files',
  async () => {
    await mkdir(join(folder, 'खेत'));
    await writeFile(join(folder, '2.jpg'), 'not a photo');
    await writeFile(join(folder, '10.jpg'), await blackPhoto());
    await writeFile(join(folder, 'notes.txt'), 'sprayed on Monday');
    await writeFile(join(folder, '._10.jpg'), 'a copy made by macOS');
    await copyFile(BLIGHT_PHOTO_PATH, join(folder, 'खेत', 'पत्ती.dat'));

    const { exitCode, stdout } = await runCommand([
      'diagnose',
      folder,
      join(folder, 'gone.jpg'),
      '--json',
    ]);
    const results = jsonLines(stdout);
    expect(results.map(({ id }) => relative(folder, id))).toEqual([
      '2.jpg',
      '10.jpg',
      'खेत/पत्ती.dat',
      'gone.jpg',
    ]);
    expect(results).toMatchObject([
      { error: expect.stringContaining('not an image') },
      { evaluable: false, rejectReason: 'too_dark', findings: [] },
      { evaluable: true, rejectReason: null, replies: [] },
      { error: expect.stringContaining('no file') },
    ]);
    expect(results[2].findings[0]).toMatchObject({ label: 'late_blight', urgency: 'URGENT' });
    expect(exitCode).toBe(1);
  },
);

it.skipIf(sharedMissing)('words a result for people in the chosen language', async () => {
  const { exitCode, stdout } = await runCommand(['diagnose', BLIGHT_PHOTO_PATH, '--lang', 'es']);
  expect(stdout).toMatch(/^ {2}Tizón tardío.* \d+% · URGENTE$/m);
  expect(exitCode).toBe(0);
});

it('replays cases as people save them, and goes on past bad ones', async () => {
  await writeFile(join(folder, 'dark.jpg'), await blackPhoto());
  const weather = [{ daysAgo: 1, tMin: -3, tMax: 12, humidityAvg: null }];
  const messages = ['amaneció todo negro en el bajo', { contextTags: ['frost'] }];
  const lines = [
    JSON.stringify({
      id: 'a',
      scope: 'leaf',
      stage: 'vegetative',
      lang: 'es',
      weather,
      messages,
      extra: 1,
    }),
    '',
    '{"id":"b",',
    JSON.stringify({ id: 'c', scope: 'root' }),
    JSON.stringify({ id: 'd', scope: 'leaf', photo: 'gone.jpg' }),
    JSON.stringify({ id: 5, scope: ' Leaf', photo: 'dark.jpg', stage: null, messages: null }),
  ];
  await writeFile(join(folder, 'cases.jsonl'), `\ufeff${lines.join('\r\n')}\r\n \r\n`);

  const { stdout, stderr } = await runCommand(['replay', join(folder, 'cases.jsonl')]);
  const results = jsonLines(stdout);
  expect(results).toMatchObject([
    {
      id: 'a',
      evaluable: true,
      ms: expect.any(Number),
      replies: [expect.any(String), expect.any(String)],
    },
    { id: null, error: expect.stringContaining('Line 3 is not JSON') },
    { id: 'c', error: expect.stringContaining('scope') },
    { id: 'd', error: expect.stringContaining('gone.jpg') },
    { id: 5, evaluable: false, rejectReason: 'too_dark' },
  ]);
  expect(results[0].findings[0]).toMatchObject({ label: 'frost', category: 'environmental' });
  expect(stderr).toContain('3 of 5 cases failed');
});
