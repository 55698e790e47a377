import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { borderWidth, radius, spacing, type Tone, useTheme } from '@/theme';

import { Column, type StackProps } from '../primitives/Stack';
import { Touchable } from '../primitives/Touchable';

type CardProps = StackProps & { tone?: Tone; onPress?: () => void };

export function Card({ tone, onPress, style, ...props }: CardProps) {
  const theme = useTheme();
  const surface: ViewStyle = tone
    ? { backgroundColor: theme.tone[tone].background }
    : {
        backgroundColor: theme.color.surface,
        boxShadow: theme.shadow.card,
        borderColor: theme.color.border,
        borderWidth: theme.cardBorderWidth,
      };
  const card = (
    <Column {...props} style={[{ padding: spacing.cardPadding, borderRadius: radius.card }, surface, style]} />
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

export function Divider() {
  return <View style={{ height: borderWidth.default, backgroundColor: useTheme().color.divider }} />;
}

/** A card of a few rows with dividers between them. Use `QueryList` when the rows can be many. */
export function ListCard({ children, tone }: { children: ReactNode; tone?: Tone }) {
  return (
    <Card gap="none" tone={tone} style={{ paddingVertical: spacing.xs }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
