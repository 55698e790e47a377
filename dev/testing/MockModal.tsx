import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Like React Native's Jest mock, but it also calls `onDismiss` on iOS, as the native modal does. */
export default function MockModal({ visible, onDismiss, ...props }) {
  const wasVisibleRef = useRef(false);
  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === 'ios') {
      onDismiss?.();
    }
    wasVisibleRef.current = visible;
  });
  return visible ? <View {...props} /> : null;
}
