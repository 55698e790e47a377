import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';

export const fontAssets = {
  Figtree400: Figtree_400Regular,
  Figtree500: Figtree_500Medium,
  Figtree600: Figtree_600SemiBold,
  Figtree700: Figtree_700Bold,
  Figtree800: Figtree_800ExtraBold,
};

export const typeScale = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.8 },
  heading1: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.5 },
  heading2: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.4 },
  heading3: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  title: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: -0.1 },
  bodyLarge: { fontSize: 16, lineHeight: 24, fontWeight: '400', letterSpacing: 0 },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: 0 },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600', letterSpacing: 0 },
  bodySmall: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: 0 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600', letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500', letterSpacing: 0 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0 },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700', letterSpacing: 0 },
  buttonSmall: { fontSize: 14, lineHeight: 20, fontWeight: '700', letterSpacing: 0 },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof typeScale;
