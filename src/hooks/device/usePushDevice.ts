import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { push } from '../../services/push';
import { useAccountIds, useServices, useSignedIn, useUser } from '../data';
import { useAppStateChange } from './useAppStateChange';

/** Whether this phone may show alerts. While it may, the server is given its token. */
export function usePushDevice() {
  const services = useServices();
  const userId = useUser()?.id;

  const { data, isError, refetch } = useQuery({
    queryKey: ['push-device', userId],
    enabled: userId !== undefined,
    async queryFn() {
      if (!push) return null;
      const permission = await push.permission();
      if (permission === 'granted') await services.user.registerPushDevice(await push.token());
      return permission;
    },
  });

  const askPermission = useCallback(async () => {
    await push?.askPermission();
    await refetch();
  }, [refetch]);

  return { status: isError ? ('failed' as const) : data, askPermission, retry: refetch };
}

/** Mounted once, at the root. */
export function usePushUpkeep() {
  const signedIn = useSignedIn();
  const wantsPush = useUser()?.pushAlerts;
  const hasAccounts = useAccountIds().length > 0;
  const { status, askPermission, retry } = usePushDevice();

  // The system asks only once, so the question waits until there is something to be alerted about.
  const shouldAsk = status === 'undetermined' && wantsPush && hasAccounts;
  useEffect(() => {
    if (shouldAsk) void askPermission();
  }, [shouldAsk, askPermission]);

  useEffect(() => {
    if (!signedIn) void push?.leave();
  }, [signedIn]);

  // The permission may have been changed in the phone's settings, or the token renewed.
  useAppStateChange((state) => {
    if (state === 'active' && signedIn) void retry();
  });
}
