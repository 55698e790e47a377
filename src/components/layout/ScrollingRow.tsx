import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

type ScrollingRowProps = { role: 'radiogroup' | 'tablist'; gap: keyof typeof spacing; children: ReactNode };

/** A row of controls that scrolls sideways, through the gutters of its parent, when they do not fit. */
export function ScrollingRow({ role, gap, children }: ScrollingRowProps) {
  return (
    <ScrollView
      horizontal
      role={role}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screenGutter },
  content: { flexGrow: 1, paddingHorizontal: spacing.screenGutter },
});
