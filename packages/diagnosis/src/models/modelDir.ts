import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

function userCacheFolder(env: NodeJS.ProcessEnv): string {
  if (process.platform === 'darwin') return join(homedir(), 'Library', 'Caches');
  return env.XDG_CACHE_HOME || env.LOCALAPPDATA || join(homedir(), '.cache');
}

/** `MODEL_DIR`, or else a folder in the user's cache. */
export const resolveModelDir = (env: NodeJS.ProcessEnv = process.env): string =>
  resolve(env.MODEL_DIR || join(userCacheFolder(env), 'potato-diagnosis', 'models'));
