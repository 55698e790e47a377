export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screenGutter: 20,
  cardPadding: 16,
  cardGap: 12,
} as const;

export const radius = { small: 12, control: 16, card: 24, sheet: 32, header: 32, pill: 999 } as const;

export const size = {
  touchTargetMin: 44,
  button: 52,
  buttonSmall: 44,
  input: 52,
  inputCompact: 48,
  chip: 44,
  badge: 24,
  checkbox: 26,
  tabStrip: 48,
  tabBar: 64,
  tabBarInset: 14,
} as const;

export const borderWidth = { default: 1, emphasis: 1.5, focus: 2 } as const;

export const iconSize = { badge: 13, inline: 16, default: 20, tab: 22, navigation: 24 } as const;
