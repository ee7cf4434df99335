import type { User } from '@potato/core';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { createQueryClient, persistenceFor } from '../../services/queryCache.ts';
import { createPhotoQueue } from '../../services/queue/photoQueue.ts';
import { PhotoQueueContext } from '../hooks/usePhotoQueue.ts';
import { UserContext } from '../hooks/useUser.ts';
import { RootStack } from './RootStack.tsx';

/** Mounted once for each user, so that nothing of one account reaches the next. */
export function SignedIn({ user }: { user: User }) {
  const [queryClient] = useState(createQueryClient);
  const [persistence] = useState(() => persistenceFor(user.id));
  const [photoQueue] = useState(() => createPhotoQueue(user.id));

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistence}>
      <UserContext value={user}>
        <PhotoQueueContext value={photoQueue}>
          <RootStack />
        </PhotoQueueContext>
      </UserContext>
    </PersistQueryClientProvider>
  );
}
