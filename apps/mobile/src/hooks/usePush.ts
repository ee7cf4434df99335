import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { updateUser } from '../../services/account.api.ts';
import { localPushGateway } from '../../services/push/localPushGateway.ts';
import { notifier } from '../../services/push/notifier';
import type { PushGateway } from '../../services/push/pushGateway.ts';
import { currentSession, setUser } from '../../services/session.store.ts';
import { queryKeys } from './queryKeys.ts';
import { useOpenAlert } from './useAlerts.ts';
import { refreshFields, useFields } from './useFields.ts';
import { useUser } from './useUser.ts';

const gateway: PushGateway = localPushGateway;

async function register(): Promise<string | null> {
  const pushToken = await gateway.register();
  const isNew = pushToken !== null && pushToken !== currentSession()?.user.pushToken;
  if (isNew) setUser(await updateUser({ pushToken }));
  return pushToken;
}

/** The phone asks for permission only once there is a field to warn about. */
export function usePushStatus(): 'off' | 'on' | 'blocked' {
  const { alertsEnabled } = useUser();
  const hasFields = Boolean(useFields().data?.length);
  const enabled = alertsEnabled && (hasFields || !notifier.asksPermission);
  const { data: token } = useQuery({
    queryKey: queryKeys.pushToken,
    queryFn: register,
    enabled,
    meta: { persist: false },
  });
  if (!enabled || token === undefined) return 'off';
  return token === null ? 'blocked' : 'on';
}

export function usePushDelivery(): void {
  const queryClient = useQueryClient();
  const openAlert = useOpenAlert();
  const listening = usePushStatus() === 'on';

  useEffect(() => {
    if (!listening) return;
    const stopReceiving = gateway.onReceive((push) => {
      void notifier.show(push);
      refreshFields(queryClient);
    });
    const stopOpening = notifier.onOpen(openAlert);
    return () => {
      stopReceiving();
      stopOpening();
    };
  }, [listening, queryClient, openAlert]);

  // One account's notifications must not outlast its session.
  useEffect(() => () => void (currentSession() ?? notifier.dismissAll()), []);
}
