import Beef from 'lucide-react-native/icons/beef';
import Flame from 'lucide-react-native/icons/flame';
import Martini from 'lucide-react-native/icons/martini';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import type { PackageSummary } from '@/api';
import { RemoteImage } from '@/components';
import { useTheme } from '@/theme';

export type PackageIcon = PackageSummary['icon'];

const APPEARANCES = {
  utensils: { Glyph: Utensils, station: null },
  martini: { Glyph: Martini, station: 'pastry' },
  sandwich: { Glyph: Sandwich, station: 'bakery' },
  salad: { Glyph: Salad, station: 'cold' },
  flame: { Glyph: Flame, station: 'hot' },
  beef: { Glyph: Beef, station: 'butchery' },
} as const satisfies Record<PackageIcon, unknown>;

export const PACKAGE_ICONS = Object.keys(APPEARANCES) as PackageIcon[];

const STRIPE_WIDTH = 10;
const STRIPE_OFFSETS = [5, 25, 45, 65, 85];

type PackageTileProps = { icon?: PackageIcon; photo?: { url: string } | null; size?: number };

/** A package's photo, or its icon on a plate on a gingham tile. */
export function PackageTile({ icon = 'utensils', photo, size = 68 }: PackageTileProps) {
  const theme = useTheme();
  const frame = { width: size, height: size, borderRadius: size / 4 };
  if (photo) {
    return <RemoteImage url={photo.url} alt="" contentFit="cover" style={frame} />;
  }
  const { Glyph, station } = APPEARANCES[icon];
  const { text, background } = station ? theme.station[station] : theme.tone.success;
  return (
    <View aria-hidden style={[frame, styles.tile, { backgroundColor: background }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {STRIPE_OFFSETS.map((offset) => (
          <G key={offset} fill={text} fillOpacity={0.09}>
            <Rect x={offset} width={STRIPE_WIDTH} height={100} />
            <Rect y={offset} width={100} height={STRIPE_WIDTH} />
          </G>
        ))}
        <Circle cx={50} cy={52} r={36} fill={text} fillOpacity={0.12} />
        <Circle cx={50} cy={50} r={35} fill={theme.color.surface} />
        <Circle cx={50} cy={50} r={27} fill="none" stroke={text} strokeOpacity={0.15} strokeWidth={1.5} />
      </Svg>
      <View style={styles.glyph}>
        <Glyph color={text} size={size * 0.32} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  glyph: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
