import { createContext, type ReactNode, use, useEffect } from 'react';
import { Platform } from 'react-native';
import NativeModal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

import { MaxFontScaleContext } from '../primitives/fontScale';
import { runAfterDismissal } from './dismissal';

/** Tells the enclosing sheet that a modal has opened (1) or closed (-1) over it. */
export const ChildModalContext = createContext<((countChange: number) => void) | null>(null);

type ModalProps = {
  position: 'bottom' | 'center';
  isVisible: boolean;
  onDismiss: () => void;
  onHidden?: () => void;
  children: ReactNode;
};

export function Modal({ position, isVisible, onDismiss, onHidden, children }: ModalProps) {
  const frame = useSafeAreaFrame();
  const durationMs = useReducedMotion() ? 1 : 220;
  const reportChildModal = use(ChildModalContext);

  useEffect(() => {
    reportChildModal?.(1);
    return () => runAfterDismissal(() => reportChildModal?.(-1));
  }, [reportChildModal]);

  return (
    <NativeModal
      isVisible={isVisible}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      // On iOS, `onModalHide` precedes the native dismissal, which would close a picker that `onHidden` opens.
      onModalHide={() => Platform.OS !== 'ios' && onHidden?.()}
      onDismiss={Platform.OS === 'ios' ? onHidden : undefined}
      animationIn={position === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={position === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={useTheme().color.scrim}
      backdropOpacity={1}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={{ margin: 0, justifyContent: position === 'bottom' ? 'flex-end' : 'center' }}
    >
      {/* A modal that is opened from a header or bar does not inherit its limit. */}
      <MaxFontScaleContext value={Infinity}>{children}</MaxFontScaleContext>
    </NativeModal>
  );
}
