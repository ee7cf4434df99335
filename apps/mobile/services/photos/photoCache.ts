import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { API_BASE_URL, bearer } from '../client.ts';
import { currentSession } from '../session.store.ts';

const FETCHED = 'fetched-photos';
/** Expo's picker and resizer leave copies here, the picker's with its location. */
const LEFT_BY_PICKING = ['ImagePicker', 'ImageManipulator'];

/** The phone's image loader has a cache of its own, but no way to empty it on signing out. */
export const photoCache = {
  /** Where a photo of the server can be shown from, offline too once it has been seen. */
  async uriOf(path: string): Promise<string> {
    const folder = new Directory(Paths.cache, FETCHED);
    const file = new File(folder, `${path.replace(/\W/g, '-')}.jpg`);
    if (file.exists) return file.uri;
    folder.create({ idempotent: true });
    // Android keeps what arrived of a broken download, so the file takes its name only when whole.
    const whole = await File.downloadFileAsync(
      API_BASE_URL + path,
      new File(folder, randomUUID()),
      { headers: bearer(currentSession()?.token ?? '') },
    );
    await whole.move(file);
    return file.uri;
  },

  clear(): void {
    for (const name of [FETCHED, ...LEFT_BY_PICKING]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
