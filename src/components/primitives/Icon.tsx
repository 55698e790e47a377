import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';

import { useDeviceServices } from '@/device/DeviceServices';
import { type ColorName, iconSize, useColor } from '@/theme';

export type { LucideIcon };

const DIRECTIONAL_ICONS = new Set([ArrowRight, ArrowUpRight, ChevronLeft, ChevronRight, LogOut, Send]);

type IconProps = { icon: LucideIcon; color?: ColorName; size?: keyof typeof iconSize };

/** A decorative icon. Directional icons are mirrored in right-to-left layouts. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = 'default' }: IconProps) {
  const isMirrored = useDeviceServices().direction === 'rtl' && DIRECTIONAL_ICONS.has(Glyph);
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph color={useColor(color)} size={iconSize[size]} />
    </View>
  );
}
