import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use, useEffect, useId, useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, useTheme } from '@/theme';

import { IconButton } from '../controls/IconButton';
import { Divider } from '../display/Card';
import { ErrorScroller } from '../form/ErrorScroller';
import { FontScaleLimit } from '../primitives/fontScale';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { runAfterDismissal } from './dismissal';
import { ChildModalContext, Modal } from './Modal';
import { OverlayStateContext, useOverlays } from './OverlayContext';
import { OverlayHost } from './OverlayHost';
import { SheetScrollView } from './SheetScrollView';

export type SheetProps = {
  title: string;
  message?: string;
  onClose: () => void;
  /** Resolving to false keeps the sheet open. */
  shouldClose?: () => Promise<boolean>;
  /** Starts the closing animation, after which `onClose` is called. */
  isDismissed?: boolean;
  footer?: ReactNode;
  /** For a child that scrolls by itself, such as a `QueryList`. The sheet then takes the full height. */
  hasList?: boolean;
  children?: ReactNode;
};

const SheetDepthContext = createContext(0);

/** Set while the navigator waits for its sheets to close, so that it can unmount. */
export const IsNavigatorClosingContext = createContext(false);

/** A bottom sheet, open while it is mounted. To open a sheet over another, render it among that one's children. */
export function Sheet(props: SheetProps) {
  const [childModalCount, reportChildModal] = useReducer((count: number, change: number) => count + change, 0);
  // A modal covers every screen, so the sheet is withdrawn while another screen is on top of its own.
  // Its child modals go first, because iOS cannot dismiss a modal that is presenting another.
  const isFocused = useIsFocused();
  const isWithdrawn = use(IsNavigatorClosingContext) || !isFocused;
  return (!isWithdrawn || childModalCount > 0) && <SheetModal {...props} reportChildModal={reportChildModal} />;
}

function SheetModal({
  title,
  message,
  onClose,
  shouldClose,
  isDismissed,
  footer,
  hasList,
  children,
  reportChildModal,
}: SheetProps & { reportChildModal: (countChange: number) => void }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const scrollRef = useRef<ScrollView>(null);
  const depth = use(SheetDepthContext);
  const { sheetIds } = use(OverlayStateContext);
  const { setSheetIds } = useOverlays();
  const [isClosing, setIsClosing] = useState(false);
  // iOS cannot present two sibling modals, so a second sheet at the same depth waits for the first to unmount.
  const canPresent = sheetIds[depth] === sheetId;

  useEffect(() => {
    Keyboard.dismiss();
    setSheetIds((ids) => [...ids, sheetId]);
    // Only one occurrence is removed, because Fast Refresh reruns this effect before the delayed removal.
    return () =>
      runAfterDismissal(() => setSheetIds((ids) => ids.filter((_id, index) => index !== ids.lastIndexOf(sheetId))));
  }, [setSheetIds, sheetId]);

  async function closeSheet(): Promise<void> {
    setIsClosing(!shouldClose || (await shouldClose()));
  }

  const surface = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: hasList && !footer ? 0 : insets.bottom + spacing.sm,
    backgroundColor: hasList ? color.background : color.surface,
  };
  return (
    <Modal
      position="bottom"
      isVisible={canPresent && !isClosing && !isDismissed}
      onDismiss={closeSheet}
      onHidden={onClose}
    >
      <SheetDepthContext value={depth + 1}>
        <ChildModalContext value={reportChildModal}>
          <KeyboardAvoidingView behavior="padding" style={styles.frame}>
            <View
              aria-modal
              aria-label={title}
              onAccessibilityEscape={closeSheet}
              style={[styles.sheet, hasList && styles.fill, surface]}
            >
              <View style={[styles.handle, { backgroundColor: color.border }]} />
              <Row style={styles.gutters}>
                <FontScaleLimit area="header">
                  <Text variant="heading2" role="heading" fill>
                    {title}
                  </Text>
                </FontScaleLimit>
                <IconButton icon={X} variant="neutral" label={t('common.close')} onPress={() => void closeSheet()} />
              </Row>
              {hasList ? (
                <View style={styles.fill}>
                  {children}
                  {Boolean(footer) && <Divider />}
                </View>
              ) : (
                <SheetScrollView scrollRef={scrollRef} isTopmost={sheetIds[sheetIds.length - 1] === sheetId}>
                  {Boolean(message) && (
                    <Text variant="bodyLarge" color="textSecondary">
                      {message}
                    </Text>
                  )}
                  <ErrorScroller scrollRef={scrollRef}>{children}</ErrorScroller>
                </SheetScrollView>
              )}
              {Boolean(footer) && (
                <Column gap="sm" style={[styles.gutters, styles.footer]}>
                  <FontScaleLimit area="actionBar">{footer}</FontScaleLimit>
                </Column>
              )}
            </View>
          </KeyboardAvoidingView>
          <OverlayHost sheetId={sheetId} />
        </ChildModalContext>
      </SheetDepthContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet },
  fill: { flex: 1 },
  handle: { alignSelf: 'center', width: 48, height: 5, marginVertical: spacing.md, borderRadius: radius.pill },
  gutters: { paddingHorizontal: spacing.screenGutter },
  footer: { paddingTop: spacing.md },
});
