import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { BarFontScaleLimit } from '../primitives/fontScale';
import { SyncBanner } from './SyncBanner';

type ScreenProps = {
  header: ReactNode;
  /** A `ScrollBody`, `QueryView` or `QueryList`. */
  children: ReactNode;
  /** A `StickyBar`. */
  footer?: ReactNode;
};

export function Screen({ header, children, footer }: ScreenProps) {
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().color.background }}>
      <BarFontScaleLimit>
        {header}
        <SyncBanner />
      </BarFontScaleLimit>
      <View style={{ flex: 1 }}>{children}</View>
      <BarFontScaleLimit>{footer}</BarFontScaleLimit>
    </View>
  );
}
