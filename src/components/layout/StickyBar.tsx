import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, use } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/theme';

import { FontScaleLimit } from '../primitives/fontScale';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

/** The action bar at the bottom of a screen. Its children form a row, so give the main button `fill`. */
export function StickyBar({ children, note }: { children: ReactNode; note?: string }) {
  const { color, shadow, cardBorderWidth } = useTheme();
  const safeBottom = useSafeAreaInsets().bottom;
  const bottomInset = use(BottomTabBarHeightContext) ?? safeBottom;
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={{
        gap: spacing.sm,
        paddingHorizontal: spacing.screenGutter,
        paddingTop: spacing.md,
        paddingBottom: bottomInset + spacing.sm,
        backgroundColor: color.surface,
        boxShadow: shadow.stickyBar,
        borderTopWidth: cardBorderWidth,
        borderColor: color.border,
      }}
    >
      <FontScaleLimit area="actionBar">
        {Boolean(note) && (
          <Row gap="sm" justify="center">
            <Icon icon={ShieldCheck} color="textLink" size="inline" />
            <Text variant="label" color="textSecondary">
              {note}
            </Text>
          </Row>
        )}
        <Row gap="sm" wrap>
          {children}
        </Row>
      </FontScaleLimit>
    </KeyboardStickyView>
  );
}
