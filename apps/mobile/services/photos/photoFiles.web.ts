import { del, get, set } from 'idb-keyval';
import { ServiceError } from '../serviceError.ts';
import type { photoFiles as phoneFiles } from './photoFiles.ts';

const keyOf = (id: string) => `queued-photo:${id}`;

async function read(id: string): Promise<Blob> {
  const blob = await get<Blob>(keyOf(id));
  if (!blob) throw new ServiceError('empty_file', 400);
  return blob;
}

export const photoFiles: typeof phoneFiles = {
  keep: async (id, uri) => set(keyOf(id), await (await fetch(uri)).blob()),
  previewUri: async (id) => URL.createObjectURL(await read(id)),
  formPart: read,
  remove: (id) => del(keyOf(id)),
};
