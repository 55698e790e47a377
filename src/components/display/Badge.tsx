import { StyleSheet } from 'react-native';

import { radius, size, spacing, type Tone, useTheme } from '@/theme';

import { Icon, type LucideIcon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

type BadgeProps = { label: string; tone?: Tone | 'accent'; icon?: LucideIcon };

/** Put it in a `Row`, or in a `Column` with `align`, so that it does not stretch. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const theme = useTheme();
  const color = tone === 'accent' ? 'textOnAccent' : tone;
  const backgroundColor = tone === 'accent' ? theme.color.accent : theme.tone[tone].background;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size="badge" />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    minHeight: size.badge,
    paddingHorizontal: 9,
    paddingVertical: spacing.xxs,
    borderRadius: radius.small,
  },
});
