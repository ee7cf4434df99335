import { FolderInUseError } from '../db/lockFolder.ts';
import { createLog } from '../log.ts';
import { openBackend } from '../openBackend.ts';
import type { Settings } from '../settings.ts';
import { leaveErrand } from './errandDesk.ts';
import { doErrand, type Errand } from './errands.ts';

/** Works whether or not a server is running on the same data. */
export async function runErrand(settings: Settings, errand: Errand): Promise<string> {
  const backend = await openBackend(settings, createLog(settings.LOG_LEVEL)).catch(
    (error: unknown) => {
      if (error instanceof FolderInUseError) return null;
      throw error;
    },
  );
  if (!backend) return leaveErrand(settings, errand);
  return doErrand(backend, errand).finally(() => backend.close());
}
