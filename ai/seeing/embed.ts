// Caches the features of every training view, made by the very code and graphs that ship.
// Usage: tsx ai/seeing/embed.ts [PART OF], to share the work among OF processes.
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { resolveModelDir } from '../../packages/diagnosis/src/models/modelDir.ts';
import { loadEncoder, toView } from '../../packages/diagnosis/src/seeing/encoder.ts';
import { readManifest } from './manifest.ts';
import { planViews, renderView } from './views.ts';

const CACHE = join(import.meta.dirname, '../../.cache/seeing');
const [part = 0, parts = 1] = process.argv.slice(2).map(Number);

async function save(name: string, content: string | Buffer): Promise<void> {
  const temporary = join(CACHE, `${process.pid}.part`);
  await writeFile(temporary, content);
  await rename(temporary, join(CACHE, name));
}

const photos = readManifest();
const views = planViews(photos);
const encode = await loadEncoder({ modelDir: resolveModelDir() }, parts > 1 ? 1 : undefined);
await mkdir(join(CACHE, 'siglip'), { recursive: true });
await save('views.json', JSON.stringify(views));

for (const view of views.filter((_, index) => index % parts === part)) {
  const name = join('siglip', view.id);
  if (existsSync(join(CACHE, name))) continue;
  const features = await encode(await toView(await renderView(view, photos)));
  const taps = Object.entries(features).sort(([one], [other]) => (one < other ? -1 : 1));
  const widths = Object.fromEntries(taps.map(([tap, values]) => [tap, values.length]));
  await save('siglip.json', JSON.stringify(widths));
  await save(name, Buffer.concat(taps.map(([, values]) => Buffer.from(values.buffer))));
}
