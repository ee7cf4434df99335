import { Directory, File, Paths } from 'expo-file-system';
import { answerWith, sessionOf } from '../../testing/server.ts';
import { startSession } from '../session.store.ts';
import { signOut } from '../signOut.ts';
import { photoCache } from './photoCache.ts';

const PATH = '/analyses/1/photo?size=small';
const download = jest.spyOn(File, 'downloadFileAsync');

const arriving = (content: string, isCut = false) =>
  download.mockImplementationOnce(async (_url, file) => {
    (file as File).write(content);
    if (isCut) throw new Error('The connection was lost');
    return file as File;
  });

beforeEach(() => {
  download.mockReset();
  photoCache.clear();
  startSession(sessionOf('asha'));
});

it('fetches a photo with the token, once, and never shows half of one', async () => {
  arriving('half', true);
  await expect(photoCache.uriOf(PATH)).rejects.toThrow('lost');
  arriving('whole');
  await photoCache.uriOf(PATH);

  expect(await new File(await photoCache.uriOf(PATH)).text()).toBe('whole');
  expect(download).toHaveBeenCalledTimes(2);
  expect(download.mock.lastCall?.[2]?.headers).toEqual({ Authorization: 'Bearer token-of-asha' });
});

it('keeps no fetched or picked photo after signing out', async () => {
  arriving('whole');
  const fetched = new File(await photoCache.uriOf(PATH));
  new Directory(Paths.cache, 'ImagePicker').create();
  const picked = new File(Paths.cache, 'ImagePicker', 'original.jpg');
  picked.write('with its location');
  answerWith({ status: 200, data: {} });

  await signOut();

  expect([fetched.exists, picked.exists]).toEqual([false, false]);
});
