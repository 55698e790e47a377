import { useRef, useState } from 'react';

import { useOverlays } from '../overlays/OverlayContext';
import { useDescribeError } from './useDescribeError';

function isThenable(value: unknown): value is PromiseLike<unknown> {
  return typeof value === 'object' && value !== null && 'then' in value;
}

/** Wraps `action` so that it cannot run twice at once and its rejection is shown as a toast. */
export function useAsyncAction(action: () => unknown): [runAction: () => Promise<void>, isRunning: boolean] {
  const { showToast } = useOverlays();
  const describeError = useDescribeError();
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to stop the second press of a double tap.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    const result = isRunningRef.current ? undefined : action();
    if (!isThenable(result)) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } catch (error) {
      showToast(describeError(error), { isError: true });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
