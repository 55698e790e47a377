import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppSelector } from '@/state/hooks';
import { ThemeContext } from '@/theme';
import { darkTheme } from '@/theme/darkTheme';
import { lightTheme } from '@/theme/lightTheme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const themeMode = useAppSelector((state) => state.preferences.themeMode);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  return <ThemeContext value={isDark ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
