import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '@/theme';

import { Icon, type LucideIcon } from '../primitives/Icon';
import { Row, SplitRow } from '../primitives/Stack';
import { Text } from '../primitives/Text';

type NoticeProps = { message: string; tone: Tone; icon: LucideIcon; action?: ReactNode };

export function Notice({ message, tone, icon, action }: NoticeProps) {
  return (
    <Row gap="sm" style={[styles.notice, { backgroundColor: useTheme().tone[tone].background }]}>
      <Icon icon={icon} color={tone} size="inline" />
      <SplitRow gap="sm" fill style={{ rowGap: 0 }}>
        <Text variant="label" color={tone} fill style={styles.message}>
          {message}
        </Text>
        {action}
      </SplitRow>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radius.small },
  message: { paddingVertical: spacing.sm },
});
