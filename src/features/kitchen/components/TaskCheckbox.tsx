import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { CheckMark, Icon, Touchable } from '@/components';
import { borderWidth, radius, size, spacing, useTheme } from '@/theme';

import type { Tick } from '../hooks/useTicks';

/** Its target takes the row's full height and the card's padding, for hands that are busy. */
export function TaskCheckbox({ label, tick }: { label: string; tick: Tick }) {
  const { text, background } = useTheme().tone.warning;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={tick.isDone}
      onPress={() => tick.setDone(!tick.isDone)}
      style={styles.target}
    >
      {tick.isPending ? (
        <View style={[styles.pendingMark, { borderColor: text, backgroundColor: background }]}>
          {tick.isDone && <Icon icon={Check} color="warning" size="inline" />}
        </View>
      ) : (
        <CheckMark isChecked={tick.isDone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    marginStart: -spacing.cardPadding,
    paddingStart: spacing.cardPadding,
    paddingEnd: spacing.md,
  },
  pendingMark: {
    width: size.checkbox,
    height: size.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: borderWidth.focus,
    borderStyle: 'dashed',
  },
});
