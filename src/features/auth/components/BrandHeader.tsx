import Carrot from 'lucide-react-native/icons/carrot';
import Cherry from 'lucide-react-native/icons/cherry';
import Croissant from 'lucide-react-native/icons/croissant';
import Fish from 'lucide-react-native/icons/fish';
import Leaf from 'lucide-react-native/icons/leaf';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';

import { Column, Gradient, Text } from '@/components';
import { radius, spacing, useTheme } from '@/theme';

const PRODUCT_NAME = 'Tureen';
const DECORATIONS = [
  { Glyph: Wheat, size: 42, position: { top: '26%', start: '7%' } },
  { Glyph: Leaf, size: 22, position: { top: '44%', start: '23%' } },
  { Glyph: Croissant, size: 40, position: { top: '61%', start: '6%' } },
  { Glyph: Carrot, size: 42, position: { top: '34%', end: '8%' } },
  { Glyph: Cherry, size: 22, position: { top: '44%', end: '24%' } },
  { Glyph: Fish, size: 40, position: { top: '60%', end: '7%' } },
] as const;

function LogoMark() {
  const { color } = useTheme();
  return (
    <Svg width={112} height={94} viewBox="160 210 704 594" fill={color.textOnHeader}>
      <Circle cx={512} cy={264} r={48} fill={color.accent} />
      <Path d="M264 488c-15 0-24-15-17-28 44-78 145-128 265-128s221 50 265 128c7 13-2 28-17 28z" />
      <Path d="M264 520h496c12 0 21 10 20 22-8 100-76 172-180 196l26 36c8 12 0 26-14 26H412c-14 0-22-14-14-26l26-36c-104-24-172-96-180-196-1-12 8-22 20-22z" />
      <Path
        d="M270 568h-48c-56 0-56 84 0 84h90M754 568h48c56 0 56 84 0 84h-90"
        fill="none"
        stroke={color.textOnHeader}
        strokeWidth={34}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function BrandHeader({ action }: { action: ReactNode }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  return (
    <Column gap="xs" align="center" style={[styles.header, { paddingTop: useSafeAreaInsets().top + spacing.md }]}>
      <StatusBar barStyle="light-content" />
      <Gradient name="header" />
      {DECORATIONS.map(({ Glyph, size, position }, index) => (
        <View key={index} aria-hidden style={[styles.decoration, position]}>
          <Glyph color={color.textOnHeader} size={size} strokeWidth={1.2} />
        </View>
      ))}
      <View style={styles.action}>{action}</View>
      <View aria-hidden style={styles.logo}>
        <LogoMark />
      </View>
      <Text variant="display" color="textOnHeader">
        {PRODUCT_NAME}
      </Text>
      <Text variant="bodyLarge" color="textOnHeader" isCentered>
        {t('auth.tagline')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.screenGutter,
    paddingBottom: spacing.xxxl + spacing.xl,
    borderBottomStartRadius: radius.header,
    borderBottomEndRadius: radius.header,
    overflow: 'hidden',
  },
  decoration: { position: 'absolute', opacity: 0.18 },
  action: { alignSelf: 'flex-end' },
  logo: { paddingVertical: spacing.md },
});
