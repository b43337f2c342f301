import { getStateFromPath, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { linking, SIGNED_OUT_PATHS } from './linking';
import type { StackParams } from './routes';

/** Props for the navigation container: a link opened while signed out is followed after signing in. */
export function useLinksAcrossSignIn(signedIn: boolean) {
  const container = useNavigationContainerRef<StackParams>();
  const waiting = useRef<ReturnType<typeof getStateFromPath>>(undefined);

  const readPath: typeof getStateFromPath = (path, config) => {
    const state = getStateFromPath(path, config);
    const screen = state?.routes.at(-1)?.name ?? 'NotFound';
    if (signedIn || screen in SIGNED_OUT_PATHS) return state;
    if (screen !== 'NotFound') waiting.current = state;
    return { routes: [{ name: 'SignIn' }] };
  };

  useEffect(() => {
    if (!signedIn || !waiting.current) return;
    container.resetRoot(waiting.current);
    waiting.current = undefined;
  }, [signedIn, container]);

  return { ref: container, linking: { ...linking, getStateFromPath: readPath } };
}
