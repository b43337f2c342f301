import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Keyboard, Platform } from 'react-native';
import { canVerifyOwner, hideFromAppSwitcher, verifyOwner } from '../../services/biometrics';
import { useUser } from '../data';
import { useAppStateChange } from './useAppStateChange';

/** `shaded` is for a passing interruption, such as the app switcher, which needs no unlocking. */
type LockState = 'open' | 'shaded' | 'locked';

export function useAppLock(): { state: LockState; unlock: () => Promise<void> } {
  const enabled = Boolean(useUser()?.biometricLock) && Platform.OS !== 'web';
  const [locked, setLocked] = useState(enabled);
  const [inFront, setInFront] = useState(!['background', 'inactive'].includes(AppState.currentState));
  const asking = useRef(false);
  const promptDue = useRef(enabled);

  if (locked && !enabled) setLocked(false);

  const unlock = useCallback(async () => {
    if (asking.current) return;
    asking.current = true;
    try {
      // The setting follows the user, also to a phone that has no screen lock to ask for.
      if (!(await canVerifyOwner()) || (await verifyOwner())) setLocked(false);
    } finally {
      asking.current = false;
    }
  }, []);

  useAppStateChange((appState) => {
    setInFront(appState === 'active');
    // Android's passcode screen itself sends the app to the background.
    if (!enabled || appState !== 'background' || asking.current) return;
    Keyboard.dismiss();
    promptDue.current = true;
    setLocked(true);
  });

  useEffect(() => {
    if (!locked || !inFront || !promptDue.current) return;
    promptDue.current = false;
    void unlock();
  }, [locked, inFront, unlock]);

  useEffect(() => (enabled ? hideFromAppSwitcher() : undefined), [enabled]);

  return { state: locked ? 'locked' : enabled && !inFront ? 'shaded' : 'open', unlock };
}
