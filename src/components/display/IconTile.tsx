import { View } from 'react-native';

import { type ColorPair, type Tone, useTheme } from '@/theme';

import type { LucideIcon } from '../primitives/Icon';

type IconTileProps = { icon: LucideIcon; tone?: Tone; colors?: ColorPair; size?: number };

export function IconTile({ icon: Glyph, tone = 'success', colors, size = 40 }: IconTileProps) {
  const theme = useTheme();
  const { text, background } = colors ?? theme.tone[tone];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.32,
        backgroundColor: background,
      }}
    >
      <Glyph color={text} size={size / 2} />
    </View>
  );
}
