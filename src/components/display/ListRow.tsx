import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, size, spacing } from '@/theme';

import { useIsLargeText } from '../primitives/fontScale';
import { Icon } from '../primitives/Icon';
import { Column, Row, SplitRow } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  /** A small label above the title. */
  overline?: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Content below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
};

export function ListRow({
  title,
  titleColor,
  overline,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const row = (
    <Row style={styles.row}>
      {leading}
      <SplitRow fill>
        <Column gap="xxs" fill>
          {Boolean(overline) && (
            <Text variant="caption" color="textSecondary">
              {overline}
            </Text>
          )}
          <Text variant="title" color={titleColor}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {children}
        </Column>
        {Boolean(trailing) && (
          <Column
            gap="xxs"
            align={isLargeText ? 'flex-start' : 'flex-end'}
            style={{ maxWidth: isLargeText ? '100%' : '55%' }}
          >
            {trailing}
          </Column>
        )}
      </SplitRow>
      {hasChevron && <Icon icon={ChevronRight} size="inline" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: { minHeight: size.input, paddingVertical: spacing.md },
});
