export type { Theme } from './lightTheme';
export * from './metrics';
export * from './ThemeContext';
export * from './typography';
