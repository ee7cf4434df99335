import type { Alert, Push } from '@potato/core';
import { useQueryClient } from '@tanstack/react-query';
import { endOfDay, isPast, parseISO } from 'date-fns';
import { useCallback, useMemo } from 'react';
import { fetchAlerts, markAlertRead } from '../../services/alerts.api.ts';
import { navigationRef } from '../navigation/routes.ts';
import { queryKeys } from './queryKeys.ts';
import { useIsKept } from './useDeletions.ts';
import { changeItems, usePages, type Pages } from './usePages.ts';

export const hasPassed = ({ validTo }: Alert): boolean => isPast(endOfDay(parseISO(validTo)));

export function useAlerts() {
  const paged = usePages(queryKeys.alerts, fetchAlerts);
  const isKept = useIsKept();
  const items = useMemo(() => paged.items?.filter(({ id }) => isKept(id)), [paged.items, isKept]);
  return { ...paged, items };
}

/** The unread alerts that can still be acted on. */
export const useUnreadCount = (): number =>
  useAlerts().items?.filter((alert) => !alert.readAt && !hasPassed(alert)).length ?? 0;

/** Opens the field of an alert or a push, and marks the alert as read. */
export function useOpenAlert() {
  const queryClient = useQueryClient();
  return useCallback(
    ({ alertId, fieldId }: Pick<Push, 'alertId' | 'fieldId'>) => {
      navigationRef.navigate('FieldDetail', { fieldId });
      markAlertRead(alertId).then(
        (read) =>
          queryClient.setQueryData<Pages<Alert>>(
            queryKeys.alerts,
            changeItems((alerts) => alerts.map((alert) => (alert.id === read.id ? read : alert))),
          ),
        // Offline, the alert stays unread.
        () => undefined,
      );
    },
    [queryClient],
  );
}
