import { analysisSchema } from '@potato/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import phone from '../testing/phone-0.1.json';
import { createQueryClient, persistenceFor } from './queryCache.ts';
import { readQueuedPhotos } from './queue/queuedPhoto.ts';
import { secrets } from './secrets';
import { currentSession, restoreSession } from './session.store.ts';

// The fixture is what release 0.1 left on a phone. Never edit it: every later release must open it.
const { session, ...stored } = phone;
const userId = session.state.user.id;

beforeEach(async () => {
  await secrets.setItem('session', JSON.stringify(session));
  await AsyncStorage.multiSet(
    Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await restoreSession();
});

async function restoredCache() {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...persistenceFor(userId) });
  return queryClient;
}

it('opens the session, the queue and the cached results of release 0.1', async () => {
  expect(currentSession()).toEqual(session.state);
  expect(await readQueuedPhotos(userId)).toMatchObject([{ scope: 'tuber', refusal: null }]);

  const [[, cached] = []] = (await restoredCache()).getQueriesData({ queryKey: ['analysis'] });
  expect(analysisSchema.parse(cached).findings[0]!.recommendation).not.toBe('');
});

it('keeps the newest queries when the cache outgrows what Android can read back', async () => {
  const queryClient = createQueryClient();
  for (let age = 0; age < 40; age++) {
    queryClient.setQueryData(['big', age], 'आ'.repeat(50_000), { updatedAt: 1000 - age });
  }
  await persistQueryClientSave({ queryClient, ...persistenceFor(userId) });

  expect(Buffer.byteLength((await AsyncStorage.getItem(`cache:${userId}`))!)).toBeLessThan(2e6);
  expect((await restoredCache()).getQueryData(['big', 0])).toHaveLength(50_000);
});
