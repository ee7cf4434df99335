import AsyncStorage from '@react-native-async-storage/async-storage';
import { answerWith, sessionOf } from '../../testing/server.ts';
import { photoFiles } from '../photos/photoFiles';
import { currentSession, startSession } from '../session.store.ts';
import { signOut } from '../signOut.ts';
import { createPhotoQueue } from './photoQueue.ts';

jest.mock('../photos/photoFiles', () => ({
  photoFiles: { keep: jest.fn(), remove: jest.fn(), formPart: async () => new Blob(['jpeg']) },
}));

const asha = sessionOf('asha');
const shot = {
  uri: 'file:///a.jpg',
  scope: 'leaf',
  fieldId: null,
  takenAt: '2026-05-03T06:30:00Z',
} as const;
const accepted = { status: 200, data: { id: 'analysis' } };
const refused = (status: number, code: string) => ({ status, data: { code, message: '' } });

async function queueWithPhoto(details = {}) {
  const queue = createPhotoQueue(asha.user.id);
  const photo = await queue.add({ ...shot, ...details });
  return { queue, photo, waiting: () => queue.store.getState().photos };
}

beforeEach(async () => {
  await AsyncStorage.clear();
  startSession(asha);
});

it('sends a photo once, however many flushes overlap', async () => {
  const requests = answerWith(accepted);
  const { queue, photo, waiting } = await queueWithPhoto();
  const delivered = jest.fn();
  await Promise.all([queue.flush(delivered), queue.flush(delivered), queue.flush(delivered)]);

  expect(requests.map(({ headers }) => headers['Idempotency-Key'])).toEqual([photo.id]);
  expect(delivered).toHaveBeenCalledTimes(1);
  expect(waiting()).toEqual([]);
  expect(photoFiles.remove).toHaveBeenCalledWith(photo.id);
});

it('never sends a photo under another account', async () => {
  const requests = answerWith(accepted);
  const { queue, waiting } = await queueWithPhoto();
  const ben = sessionOf('ben');
  startSession(ben);
  await queue.flush(jest.fn());
  await createPhotoQueue(ben.user.id).flush(jest.fn());

  expect(requests).toEqual([]);
  expect(waiting()).toHaveLength(1);
});

it('keeps the photo and ends the session on a 401', async () => {
  answerWith(refused(401, 'unauthorized'));
  const { queue, photo, waiting } = await queueWithPhoto();
  await queue.flush(jest.fn());

  expect(currentSession()).toBeNull();
  expect(waiting()).toEqual([photo]);
});

it('holds a photo after a 402 until the grower has Pro', async () => {
  const requests = answerWith(refused(402, 'quota_exceeded'), accepted);
  const { queue, waiting } = await queueWithPhoto();
  await queue.flush(jest.fn());
  await queue.flush(jest.fn());
  expect(requests).toHaveLength(1);

  startSession({ ...asha, user: { ...asha.user, plan: 'pro' } });
  await queue.flush(jest.fn());
  expect(waiting()).toEqual([]);
});

it('sends a photo without its field when that was deleted meanwhile', async () => {
  const requests = answerWith(refused(404, 'not_found'), accepted);
  const { queue } = await queueWithPhoto({ fieldId: 'north' });
  await queue.flush(jest.fn());

  expect(requests.map(({ data }) => data.get('fieldId'))).toEqual(['north', null]);
});

it('erases the queue on signing out', async () => {
  answerWith(accepted);
  const { photo } = await queueWithPhoto();
  await signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(photoFiles.remove).toHaveBeenCalledWith(photo.id);
});
