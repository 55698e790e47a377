import type { ReactNode } from 'react';
import NativeModal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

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
  return (
    <NativeModal
      isVisible={isVisible}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      onModalHide={() => onHidden?.()}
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
      {children}
    </NativeModal>
  );
}
