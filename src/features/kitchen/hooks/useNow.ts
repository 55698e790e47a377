import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 60_000;

/** The current instant, updated each minute, because a kitchen screen can stay open past midnight. */
export function useNow(): string {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const updateNow = () => setNow(new Date().toISOString());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
