import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '@/device/DeviceServices';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { selectPendingCount } from './actionQueueSlice';
import { selectIsOffline, setHasNetwork } from './connectionSlice';
import { syncWithServer } from './replay';

const RETRY_INTERVAL_MS = 15_000;

/** Syncs on reconnection, on return to the foreground, and periodically while anything is unsent or unreachable. */
export function useServerSync(): void {
  const dispatch = useAppDispatch();
  const deviceServices = useDeviceServices();
  const shouldRetry = useAppSelector((state) => selectIsOffline(state) || selectPendingCount(state) > 0);

  useEffect(
    () =>
      deviceServices.subscribeToConnection((isConnected) => {
        dispatch(setHasNetwork(isConnected));
        dispatch(syncWithServer());
      }),
    [deviceServices, dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        dispatch(syncWithServer());
      } else if (appState === 'background') {
        // Timers stop in the background, so a throttled cache write would not run.
        dispatch((_dispatch, _getState, { flushStorage }) => flushStorage());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!shouldRetry) {
      return;
    }
    const timer = setInterval(() => dispatch(syncWithServer()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, shouldRetry]);
}
