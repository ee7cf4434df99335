import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** A tab stays mounted while it is hidden, so it refreshes when the grower comes back to it. */
export function useRefreshOnReturn(refresh: () => unknown): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => void refresh()), [navigation, refresh]);
}

/** The props of a `RefreshControl`, whose spinner shows only for a pull. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
