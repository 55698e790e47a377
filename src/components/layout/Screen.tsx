import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { FontScaleLimit } from '../primitives/fontScale';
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
      <FontScaleLimit area="header">{header}</FontScaleLimit>
      <FontScaleLimit area="actionBar">
        <SyncBanner />
      </FontScaleLimit>
      <View style={{ flex: 1 }}>{children}</View>
      {footer}
    </View>
  );
}
