import { Platform } from 'react-native';

const IOS_DISMISSAL_MS = 100;

/**
 * Runs `callback` once a modal that is being unmounted has left the screen.
 *
 * iOS dismisses it asynchronously and sends no event to an unmounted view. Until then, another modal can fail to
 * present, and dismissing the modal below it leaves an invisible view that blocks every touch.
 */
export function runAfterDismissal(callback: () => void): void {
  if (Platform.OS === 'ios') {
    setTimeout(callback, IOS_DISMISSAL_MS);
  } else {
    callback();
  }
}
