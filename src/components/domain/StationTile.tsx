import Beef from 'lucide-react-native/icons/beef';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Croissant from 'lucide-react-native/icons/croissant';
import Flame from 'lucide-react-native/icons/flame';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Utensils from 'lucide-react-native/icons/utensils';

import { useTheme } from '@/theme';

import { IconTile } from '../display/IconTile';

export const stationIcons = {
  cold: Snowflake,
  hot: Flame,
  pastry: CakeSlice,
  bakery: Croissant,
  butchery: Beef,
  other: Utensils,
};

export type Station = keyof typeof stationIcons;

export const STATIONS = Object.keys(stationIcons) as Station[];

export function StationTile({ station, size }: { station: Station; size?: number }) {
  return <IconTile icon={stationIcons[station]} colors={useTheme().station[station]} size={size} />;
}
