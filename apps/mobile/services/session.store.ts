import { sessionSchema, type Session, type User } from '@potato/core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secrets } from './secrets';

interface SessionState {
  session: Session | null;
  /** False for a session that was restored when the app started. */
  justSignedIn: boolean;
}

const storedSchema = sessionSchema.nullable().catch(null);

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, justSignedIn: false }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => secrets),
    partialize: ({ session }) => session,
    merge: (stored, state) => ({ ...state, session: storedSchema.parse(stored) }),
    skipHydration: true,
  }),
);

export const restoreSession = async (): Promise<void> => useSessionStore.persist.rehydrate();

export const currentSession = (): Session | null => useSessionStore.getState().session;

export function startSession(session: Session): void {
  useSessionStore.setState({ session, justSignedIn: true });
}

export function endSession(): void {
  useSessionStore.setState({ session: null, justSignedIn: false });
}

/** Takes a fresher copy of the user, unless somebody else has signed in meanwhile. */
export function setUser(user: User): void {
  const session = currentSession();
  if (session?.user.id === user.id) useSessionStore.setState({ session: { ...session, user } });
}
