import { Directory, File, Paths } from 'expo-file-system';

// The app's documents, since the system may empty the cache while a photo waits.
const folder = () => new Directory(Paths.document, 'queued-photos');
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

export const photoFiles = {
  async keep(id: string, uri: string): Promise<void> {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileOf(id));
  },

  previewUri: async (id: string): Promise<string> => fileOf(id).uri,

  /** React Native's FormData streams a file that is described like this. */
  formPart: async (id: string): Promise<Blob> =>
    ({ uri: fileOf(id).uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,

  async remove(id: string): Promise<void> {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
};
