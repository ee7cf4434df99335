import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { deleteAccount, fetchService, updateUser } from '../../services/account.api.ts';
import { setUser } from '../../services/session.store.ts';
import { signOut } from '../../services/signOut.ts';
import { queryKeys } from './queryKeys.ts';
import { useRefreshOnReturn } from './useRefresh.ts';

export const useService = () => useQuery({ queryKey: queryKeys.service, queryFn: fetchService });

/** For a screen that shows the plan, which may have run out or been granted meanwhile. */
export function useFreshPlan(): void {
  const queryClient = useQueryClient();
  useRefreshOnReturn(() => queryClient.invalidateQueries({ queryKey: queryKeys.user }));
}

/** The server words its texts in the user's language and units, so all of them are fetched anew. */
export function useUpdateUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateUser,
    scope: { id: 'user' },
    onSuccess: (user) => {
      setUser(user);
      void queryClient.invalidateQueries();
    },
  });
}

export const useDeleteAccount = () =>
  useMutation({ mutationFn: deleteAccount, onSuccess: signOut });
