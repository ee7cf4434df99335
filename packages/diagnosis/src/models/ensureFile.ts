import { existsSync } from 'node:fs';
import { access, constants, mkdir, open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { lock } from 'proper-lockfile';

const LOCK_OPTIONS = {
  realpath: false,
  // Long enough for a holder whose thread is busy building a model.
  stale: 30_000,
  update: 2_000,
  retries: { forever: true, factor: 1, minTimeout: 250 },
  // After a laptop's sleep the lock looks lost; the default would end the process.
  onCompromised: () => undefined,
};

/**
 * Makes `path` once, however many processes ask. `write` fills a temporary name, which may still
 * hold what a killed process left, so the real name only ever holds a whole file.
 */
export async function ensureFile(
  path: string,
  write: (temporary: string) => Promise<void>,
): Promise<string> {
  if (existsSync(path)) return path;
  const temporary = `${path}.part`;
  await mkdir(dirname(path), { recursive: true });
  // Fails at once in a read-only folder, where waiting for the lock would never end.
  await access(dirname(path), constants.W_OK);
  const release = await lock(path, LOCK_OPTIONS);
  try {
    if (existsSync(path)) return path;
    await write(temporary);
    const file = await open(temporary, 'r+');
    await file.sync().finally(() => file.close());
    await rename(temporary, path);
    return path;
  } finally {
    await release().catch(() => undefined);
  }
}
