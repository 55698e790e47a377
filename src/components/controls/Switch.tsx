import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { radius, size, useTheme } from '@/theme';

import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

type SwitchProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Switch({ label, value, onChange }: SwitchProps) {
  const { color } = useTheme();
  const track = value
    ? { backgroundColor: color.primary, alignItems: 'flex-end' as const }
    : { backgroundColor: color.borderControl };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, track]}>
        <View style={[styles.thumb, { backgroundColor: color.textOnPrimary }]}>
          {value && <Icon icon={Check} color="primary" size="inline" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touchTargetMin, justifyContent: 'center' },
  track: { width: 52, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
