import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

import type { LucideIcon } from '../primitives/Icon';

const WIDTH = 240;
const HEIGHT = 210;

/** An open tureen with a card that shows `icon`. */
export function Illustration({ icon: Glyph }: { icon: LucideIcon }) {
  const { color, chart } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={120} cy={104} r={100} fill={color.primarySubtle} />
        <Ellipse cx={120} cy={194} rx={84} ry={7} fill={chart.profit} opacity={0.3} />
        <G stroke={color.selected} strokeWidth={3} strokeLinejoin="round" strokeLinecap="round">
          <Circle cx={45} cy={31} r={8} fill={color.accent} />
          <Path d="M26 100C16 48 70 4 118 24Z" fill={color.surface} />
          <Rect x={86} y={54} width={68} height={86} rx={10} fill={color.surface} transform="rotate(8 120 89)" />
          <Path d="M58 132H44a12 12 0 0 0 0 24h24M182 132h14a12 12 0 0 1 0 24h-24" fill="none" strokeWidth={4} />
          <Path d="M100 178l-8 14h56l-8-14Z" fill={color.primary} />
          <Path d="M56 126c0 34 28 55 64 55s64-21 64-55Z" fill={chart.profit} />
          <Rect x={48} y={116} width={144} height={11} rx={5.5} fill={color.surface} />
        </G>
        <G fill="none" strokeWidth={3} strokeLinecap="round">
          <Path d="M81 147q6.5-8 13 0t13 0t13 0t13 0t13 0t13 0" stroke={color.textOnPrimary} />
          <Path d="M204 52v16M196 60h16" stroke={color.accent} />
          <Path d="M10 118v10M5 123h10" stroke={chart.profit} />
        </G>
        <Circle cx={176} cy={26} r={3} fill={chart.profit} />
        <Circle cx={228} cy={98} r={4} fill={chart.profit} opacity={0.6} />
      </Svg>
      <View style={styles.glyph}>
        <Glyph color={color.textLink} size={36} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT },
  glyph: { position: 'absolute', top: 67, start: 0, end: 0, alignItems: 'center', transform: [{ rotate: '8deg' }] },
});
