import { createContext, use } from 'react';

import { lightTheme, type Theme } from './lightTheme';

export type Tone = keyof Theme['tone'];
export type ColorName = keyof Theme['color'] | Tone;
export type ColorPair = { text: string; background: string };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Resolves a colour token. The name of a tone gives that tone's text colour. */
export function useColor(name: ColorName): string {
  const theme = useTheme();
  return name in theme.tone ? theme.tone[name as Tone].text : theme.color[name as keyof Theme['color']];
}
