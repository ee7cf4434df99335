import type { User } from '@potato/core';
import { useQuery } from '@tanstack/react-query';
import i18next from 'i18next';
import { createContext, use, useEffect, useLayoutEffect } from 'react';
import { fetchUser } from '../../services/auth.api.ts';
import { onQuotaExceeded } from '../../services/client.ts';
import { setUser } from '../../services/session.store.ts';
import { queryKeys } from './queryKeys.ts';

export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser needs a signed-in user');
  return user;
}

/** Keeps the stored user fresh, and the app in that user's language. */
export function useUserSync(): void {
  const { locale } = useUser();
  const { refetch } = useQuery({
    queryKey: queryKeys.user,
    queryFn: async () => {
      const user = await fetchUser();
      setUser(user);
      return user;
    },
    meta: { persist: false },
  });
  // A 402 means that the stored plan or quota is out of date.
  useEffect(() => onQuotaExceeded(() => void refetch()), [refetch]);
  useLayoutEffect(() => void i18next.changeLanguage(locale), [locale]);
}
