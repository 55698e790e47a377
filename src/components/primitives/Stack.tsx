import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

export type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  fill?: boolean;
};

export function Column({ gap = 'md', align, justify, fill, style, ...props }: StackProps) {
  return (
    <View
      {...props}
      style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Column {...props} align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} />;
}
