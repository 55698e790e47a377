import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { borderWidth, radius, size, useTheme } from '@/theme';

import { Icon } from '../primitives/Icon';

/** The round indicator of a checkbox or radio row. The row itself carries the role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const { color } = useTheme();
  const surface = isChecked
    ? { backgroundColor: color.primary, borderColor: color.primary }
    : { borderColor: color.borderControl };
  return (
    <View style={[styles.mark, surface]}>{isChecked && <Icon icon={Check} color="textOnPrimary" size="inline" />}</View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: size.checkbox,
    height: size.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: borderWidth.emphasis,
  },
});
