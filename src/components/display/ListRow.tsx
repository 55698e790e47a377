import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, size, spacing } from '@/theme';

import { IconButton } from '../controls/IconButton';
import { Switch } from '../controls/Switch';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { Icon } from '../primitives/Icon';
import { Column, Row, SplitRow } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { CheckMark } from './CheckMark';

/** These do not grow with the text, so they stay at the end of the row at every text size. */
const FIXED_SIZE_COMPONENTS = new Set<unknown>([CheckMark, Icon, IconButton, Switch]);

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
  const isTrailingFixed = isValidElement(trailing) && FIXED_SIZE_COMPONENTS.has(trailing.type);
  const row = (
    <Row style={styles.row}>
      {leading}
      <SplitRow fill isNarrow={useIsNarrowWindow() && Boolean(leading)}>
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
        {Boolean(trailing) && !isTrailingFixed && (
          <Column gap="xxs" align="flex-end" style={styles.trailing}>
            {trailing}
          </Column>
        )}
      </SplitRow>
      {isTrailingFixed && trailing}
      {hasChevron && <Icon icon={ChevronRight} size="inline" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: { minHeight: size.input, paddingVertical: spacing.md },
  trailing: { maxWidth: '55%' },
});
