import { type ColorName, type Theme } from '@/theme';

export type ButtonVariant =
  'primary' | 'secondary' | 'neutral' | 'surface' | 'outline' | 'danger' | 'plain' | 'header' | 'headerSubtle';
type Appearance = { content: ColorName; backgroundColor?: string; borderColor?: string; boxShadow?: string };

export function getButtonAppearance({ color, shadow, tone }: Theme, variant: ButtonVariant): Appearance {
  const appearances: Record<ButtonVariant, Appearance> = {
    primary: { content: 'textOnPrimary', backgroundColor: color.primary, boxShadow: shadow.buttonPrimary },
    secondary: { content: 'textLink', backgroundColor: color.primarySubtle },
    neutral: { content: 'neutral', backgroundColor: tone.neutral.background },
    surface: { content: 'textPrimary', backgroundColor: color.surfaceRaised, boxShadow: shadow.card },
    outline: { content: 'textPrimary', backgroundColor: color.surface, borderColor: color.border },
    danger: { content: 'danger', backgroundColor: color.surface, borderColor: color.border },
    plain: { content: 'textLink' },
    header: { content: 'textOnHeaderButton', backgroundColor: color.headerButton },
    headerSubtle: { content: 'textOnHeader', backgroundColor: color.headerControl },
  };
  return appearances[variant];
}
