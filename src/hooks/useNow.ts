import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed every `everyMs` and whenever the app comes back from the background. */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const renew = () => setNow(Date.now());
    const timer = setInterval(renew, everyMs);
    const appState = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [everyMs]);
  return now;
}
