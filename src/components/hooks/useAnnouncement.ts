import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` each time it changes. It replaces `aria-live`, which only Android supports. */
export function useAnnouncement(message: string | false | undefined): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessageRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [message]);
}
