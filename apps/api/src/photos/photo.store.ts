import { mkdir, open, readFile, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { errorCode, notFound, storageFull } from '../errors.ts';

/** Photos stop short of filling the disk, so that a database beside them keeps working. */
const RESERVED_BYTES = 64 * 1024 * 1024;

export interface PhotoRef {
  userId: string;
  analysisId: string;
}

/** One folder for each user, so that erasing an account leaves nothing behind. */
export class PhotoStore {
  readonly #folder: string;

  constructor(folder: string) {
    this.#folder = folder;
  }

  /** Resolves once the photo would survive a power cut. */
  async save(photo: PhotoRef, jpeg: Buffer): Promise<void> {
    const path = this.#pathOf(photo);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    const { bavail, bsize } = await statfs(this.#folder);
    if (bavail * bsize < RESERVED_BYTES) throw storageFull();
    await writeFile(path, jpeg, { flush: true });
    if (process.platform === 'win32') return;
    const folder = await open(dirname(path));
    await folder.sync().finally(() => folder.close());
  }

  read(photo: PhotoRef): Promise<Buffer> {
    return readFile(this.#pathOf(photo)).catch((error: unknown) => {
      throw errorCode(error) === 'ENOENT' ? notFound('photo') : error;
    });
  }

  remove(photo: PhotoRef): Promise<void> {
    return rm(this.#pathOf(photo), { force: true });
  }

  removeAllOf(userId: string): Promise<void> {
    return rm(join(this.#folder, userId), { force: true, recursive: true });
  }

  #pathOf({ userId, analysisId }: PhotoRef): string {
    return join(this.#folder, userId, `${analysisId}.jpg`);
  }
}
