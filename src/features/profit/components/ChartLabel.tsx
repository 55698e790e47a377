import { StyleSheet } from 'react-native';

import { Column, Text, type TextProps } from '@/components';

const MAX_FONT_SCALE = 1.2;

/** A label centred on one column of a chart. It may be wider than the column, so `onLayout` reports its full width. */
export function ChartLabel(props: TextProps) {
  return (
    <Column align="center" fill>
      <Column align="center" style={styles.track}>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ track: { width: '200%' } });
