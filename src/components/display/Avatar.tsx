import { View } from 'react-native';

import { radius, useTheme } from '@/theme';

import { Text } from '../primitives/Text';

export function Avatar({ name, size = 40, isOnHeader }: { name: string; size?: number; isOnHeader?: boolean }) {
  const words = name.split(/[\s&–]+/).filter(Boolean);
  const initials = words.slice(0, 2).map(([firstCharacter]) => firstCharacter);
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: useTheme().color[isOnHeader ? 'headerButton' : 'primarySubtle'],
      }}
    >
      <Text
        variant={size > 48 ? 'heading2' : 'buttonSmall'}
        color={isOnHeader ? 'textOnHeaderButton' : 'textLink'}
        allowFontScaling={false}
      >
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}
